// SLOT
export const advisorPanel = { addRoutes() {} };
