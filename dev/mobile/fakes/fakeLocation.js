// SLOT
export function createFakeLocation() {
  return {};
}
