// SLOT
export async function seedAdvisor(_dependencies, _context) {}
