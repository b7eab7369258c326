// SLOT
export function createFakeAudio() {
  return {};
}
