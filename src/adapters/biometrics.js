import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  /** True when the device has a passcode or biometrics. isEnrolledAsync() ignores passcodes. */
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },
  /** The system prompt falls back to the device passcode. */
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    return result.success;
  },
};
