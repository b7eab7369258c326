import { isPlausibleRateChange } from "@bideworth/domain/money";
import { runInTransaction } from "../../database/queries.js";
import {
  insertLatestRate,
  listLatestRates,
  upsertCustomRate,
} from "../../repositories/money/exchangeRateRepository.js";

/** Stores the source's rates. An older or implausible rate leaves the stored one in place. */
export async function refreshExchangeRates({ database, logger, exchangeRateSource }) {
  const fetchedRates = await exchangeRateSource.fetchLatestRates();
  await runInTransaction(database, async (transaction) => {
    const storedRates = await listLatestRates(transaction);
    for (const rate of fetchedRates) {
      const storedRate = storedRates.find(({ currency }) => currency === rate.currency);
      if (
        !storedRate ||
        (rate.rateDate >= storedRate.rateDate && isPlausibleRateChange(storedRate, rate))
      ) {
        await insertLatestRate(transaction, rate);
      } else {
        logger.warn({ rate, storedRate }, "exchange rate ignored");
      }
    }
  });
}

export async function saveCustomRate({ database }, { userId, customRate, today }) {
  await upsertCustomRate(database, { ...customRate, userId, rateDate: today });
}
