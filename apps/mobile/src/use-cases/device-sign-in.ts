import { verifyDeviceSecret } from '../api/auth.ts';
import type { AuthenticationResult } from '../platform/device-authentication.ts';
import type { Services } from '../platform/services.ts';
import { DEVICE_ACCOUNT_ID_KEY, DEVICE_SECRET_KEY } from '../storage/device-secret.ts';
import type { Dependencies } from './dependencies.ts';
import { startSession } from './start-session.ts';

async function getOrCreateDeviceSecret({ secureStorage, createUuid }: Services): Promise<string> {
  const storedSecret = await secureStorage.getItem(DEVICE_SECRET_KEY);
  if (storedSecret !== null) {
    return storedSecret;
  }
  const secret = createUuid() + createUuid();
  // Stored before it is sent, so that no account exists without its credential.
  await secureStorage.setItem(DEVICE_SECRET_KEY, secret);
  return secret;
}

/** Starts a session only if the result is `authenticated`. The first use creates an account. */
export async function signInWithDevice(dependencies: Dependencies): Promise<AuthenticationResult> {
  const { api, services } = dependencies;
  const result = await services.deviceAuthentication.authenticate('Sign in to Social Story Creator');
  if (result === 'authenticated') {
    const session = await verifyDeviceSecret(api, await getOrCreateDeviceSecret(services));
    await services.secureStorage.setItem(DEVICE_ACCOUNT_ID_KEY, session.account.id);
    await startSession(dependencies, session);
  }
  return result;
}

/** Keeps a secret that opens an account other than `accountId`: it may be that account's only credential. */
export async function eraseDeviceSecret({ services }: Dependencies, accountId: string): Promise<void> {
  if ((await services.secureStorage.getItem(DEVICE_ACCOUNT_ID_KEY)) === accountId) {
    await services.secureStorage.removeItem(DEVICE_SECRET_KEY);
    await services.secureStorage.removeItem(DEVICE_ACCOUNT_ID_KEY);
  }
}
