// SLOT
export function createFakePush() {
  return {};
}
