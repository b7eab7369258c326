// SLOT
export async function seedVault(_dependencies, _context) {}
