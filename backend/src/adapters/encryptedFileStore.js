// SLOT
export function createEncryptedFileStore(_config) {
  return {};
}
