/** `isEnrolled` is whether the phone has a face or fingerprint; `isRecognized` scripts the prompt. */
export function createFakeBiometrics() {
  const biometrics = {
    isEnrolled: true,
    isRecognized: true,
    promptCount: 0,
    isAvailable: async () => biometrics.isEnrolled,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.isEnrolled && biometrics.isRecognized;
    },
  };
  return biometrics;
}
