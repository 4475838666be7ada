import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceLock } from './interfaces/DeviceLock';

export const lock: DeviceLock = {
  // isEnrolledAsync would miss a phone that has a passcode but no biometrics.
  security: async () => ((await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'none' : 'secured'),
  authenticate: async () => (await authenticateAsync({ promptMessage: 'Unlock your plan', disableDeviceFallback: false })).success,
};
