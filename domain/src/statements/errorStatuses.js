export const STATEMENT_ERROR_STATUSES = {
  statement_too_large: 413,
  statement_too_many_rows: 413,
  statement_too_many_accounts: 413,
  statement_unrecognized: 422,
  statement_is_investment: 422,
  statement_is_pdf: 422,
  statement_is_workbook: 422,
  statement_empty: 422,
  statement_truncated: 422,
  statement_row_unreadable: 422,
  statement_ambiguous: 422,
};
