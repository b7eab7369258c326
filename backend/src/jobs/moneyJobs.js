import { SYNC_CONNECTION_JOB, syncConnection } from "../services/money/bankSyncService.js";
import { refreshExchangeRates } from "../services/money/exchangeRateService.js";

export const MONEY_JOBS = [
  { name: "refresh_exchange_rates", schedule: "20 */3 * * *", run: refreshExchangeRates },
  { name: SYNC_CONNECTION_JOB, run: syncConnection },
];
