// SLOT
export function createFakeClipboard() {
  return {};
}
