import StatementImportScreen from "../../screens/money/StatementImportScreen";

export const STATEMENT_ROUTES = { StatementImport: StatementImportScreen };
