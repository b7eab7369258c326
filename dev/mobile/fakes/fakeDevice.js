// SLOT
export function createFakeDevice() {
  return {};
}
