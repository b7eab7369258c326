// SLOT
export const planPanel = { addRoutes() {} };
