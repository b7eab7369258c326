// SLOT
export function createFakeBilling() {
  return {};
}
