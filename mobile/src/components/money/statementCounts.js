export function sumAddedCounts(accounts) {
  return accounts.reduce((sum, { addedCount }) => sum + addedCount, 0);
}
