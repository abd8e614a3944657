import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { DeviceAuthentication } from '../device-authentication.ts';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'app_cancel', 'system_cancel'];

/** `isEnrolledAsync` would exclude a device that has a passcode but no biometrics. */
async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export function createNativeDeviceAuthentication(): DeviceAuthentication {
  return {
    isAvailable,

    async authenticate(promptMessage) {
      if (!(await isAvailable())) {
        return 'unavailable';
      }
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      if (result.success) {
        return 'authenticated';
      }
      return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}
