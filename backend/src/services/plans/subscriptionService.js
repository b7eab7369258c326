// SLOT
export async function startTrial(_dependencies, _parameters) {}
