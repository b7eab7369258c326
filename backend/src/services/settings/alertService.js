// SLOT
export async function sendAlert(_dependencies, _parameters) {}
