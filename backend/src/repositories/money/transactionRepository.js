import { queryPreparedRows } from "../../database/preparedQueries.js";

const FIRST_PAGE_CURSOR = { date: "infinity", id: "00000000-0000-0000-0000-000000000000" };

// The lateral join reads only the recency index, and stops at rowCount matches per account however
// long its history is. The table is then read for the rows of the page alone.
function createPageStatement(name, condition) {
  const text = `
    SELECT id, account_id, page.date, amount, currency, description, merchant, status, review,
           flag_reason, previous_amount
    FROM (
      SELECT match.* FROM unnest($1::uuid[]) AS account (id)
      CROSS JOIN LATERAL (
        SELECT date, id FROM transactions
        WHERE account_id = account.id AND (date, id) < ($2::date, $3::uuid) AND ${condition}
          AND (search_text LIKE ALL ($4::text[])
               OR abs(amount) BETWEEN $5 AND $6 AND search_text LIKE ALL ($8::text[]))
        ORDER BY date DESC, id DESC LIMIT $7
      ) AS match
      ORDER BY date DESC, id DESC LIMIT $7
    ) AS page
    JOIN transactions USING (id) ORDER BY page.date DESC, id DESC`;
  return { name, text };
}

const PAGE_STATEMENT = createPageStatement("list_transactions", "NOT is_duplicate");
const FLAGGED_PAGE_STATEMENT = createPageStatement(
  "list_flagged_transactions",
  "NOT is_duplicate AND review = 'pending'",
);

function createContainsPattern(word) {
  return `%${word.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Returns the newest rows before `cursor` that match `search`, a parseTransactionSearch result. */
export async function listTransactions(
  database,
  { accountIds, rowCount, cursor = FIRST_PAGE_CURSOR, search, isFlaggedOnly },
) {
  return queryPreparedRows(database, isFlaggedOnly ? FLAGGED_PAGE_STATEMENT : PAGE_STATEMENT, [
    accountIds,
    cursor.date,
    cursor.id,
    search.words.map(createContainsPattern),
    search.amountRange?.minAmount,
    search.amountRange?.maxAmount,
    rowCount,
    search.nameWords.map(createContainsPattern),
  ]);
}
