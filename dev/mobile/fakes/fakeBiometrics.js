// SLOT
export function createFakeBiometrics() {
  return {};
}
