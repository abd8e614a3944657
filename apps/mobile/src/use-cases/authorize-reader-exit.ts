import type { Dependencies } from './dependencies.ts';

/** Asks for the device's passcode if the settings require it. Resolves to whether the user may leave the Reader. */
export async function authorizeReaderExit({ services, stores }: Dependencies): Promise<boolean> {
  if (!stores.readerSettings.get().isExitPasscodeRequired) {
    return true;
  }
  const result = await services.deviceAuthentication.authenticate('Unlock to leave the story');
  // `unavailable`: the screen lock was removed after the setting was enabled, so no passcode could succeed.
  return result === 'authenticated' || result === 'unavailable';
}
