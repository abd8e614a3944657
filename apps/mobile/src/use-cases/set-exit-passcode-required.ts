import type { AuthenticationResult } from '../platform/device-authentication.ts';
import type { Dependencies } from './dependencies.ts';

/** Asks for the passcode first: only someone who knows it may lock the Reader or remove the lock. */
export async function setExitPasscodeRequired(
  { services, stores }: Dependencies,
  isRequired: boolean,
): Promise<AuthenticationResult> {
  const result = await services.deviceAuthentication.authenticate('Unlock to change this setting');
  if (result === 'authenticated' || (result === 'unavailable' && !isRequired)) {
    stores.readerSettings.update({ isExitPasscodeRequired: isRequired });
  }
  return result;
}
