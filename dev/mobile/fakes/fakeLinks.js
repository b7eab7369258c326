// SLOT
export function createFakeLinks() {
  return {};
}
