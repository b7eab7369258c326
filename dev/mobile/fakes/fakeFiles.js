// SLOT
export function createFakeFiles() {
  return {};
}
