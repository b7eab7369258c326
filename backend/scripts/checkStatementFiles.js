// Usage: node backend/scripts/checkStatementFiles.js <directory>
// Compares each statement in the directory with its expected values in index.json:
// [{ file, expected: { transactionCount, sum, currency, firstDate, lastDate, accounts, ... } }]
import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseStatement } from "../src/statements/parseStatement.js";
import { formatAmount, sumAmounts } from "../src/statements/statementValues.js";

function summarizeAccount({ identifier, transactions, ...account }) {
  const bookedTransactions = transactions.filter(({ status }) => status === "booked");
  return {
    ...account,
    account: identifier,
    transactionCount: bookedTransactions.length,
    pendingCount: transactions.length - bookedTransactions.length,
    sum: formatAmount(sumAmounts(bookedTransactions)),
    balancesReconcile: account.calculatedBalance === account.closingBalance,
  };
}

function listDifferences(bytes, expected) {
  const { accounts } = parseStatement(bytes, { dateOrder: "day_first" });
  const expectedAccounts = expected.accounts ?? [expected];
  if (accounts.length !== expectedAccounts.length) {
    return [`accountCount is ${accounts.length}, expected ${expectedAccounts.length}`];
  }
  return accounts.map(summarizeAccount).flatMap((actual, index) =>
    Object.entries(expectedAccounts[index])
      // The user chooses a currency that the file does not state.
      .filter(([key]) => key !== "currency" || actual.currency !== null)
      .filter(([key, value]) => actual[key] !== value)
      .map(([key, value]) => `${key} is ${actual[key]}, expected ${value}`),
  );
}

const [directory] = process.argv.slice(2);
const entries = JSON.parse(await readFile(path.join(directory, "index.json"), "utf8"));
let matchCount = 0;
for (const { file, expected } of entries) {
  const differences = await readFile(path.join(directory, file))
    .then((bytes) => listDifferences(bytes, expected))
    .catch((error) => [error.message]);
  if (differences.length === 0) matchCount += 1;
  else console.log(`${file}: ${differences.join("; ")}`);
}
console.log(`${matchCount} of ${entries.length} files match`);
process.exitCode = matchCount === entries.length ? 0 : 1;
