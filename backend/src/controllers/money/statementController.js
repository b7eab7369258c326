// SLOT
export function addStatementRoutes() {}
