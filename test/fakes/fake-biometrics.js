/** A device without a passcode, until a test sets `isEnrolled`. */
export function createFakeBiometrics() {
  const biometrics = {
    isEnrolled: false,
    shouldSucceed: true,
    promptMessages: [],
    isAvailable: async () => biometrics.isEnrolled,
    async authenticate(promptMessage) {
      biometrics.promptMessages.push(promptMessage);
      return biometrics.shouldSucceed;
    },
  };
  return biometrics;
}
