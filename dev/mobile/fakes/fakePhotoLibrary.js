// SLOT
export function createFakePhotoLibrary() {
  return {};
}
