import { accountSchema, type Account } from '@social-story/core/api/account.ts';
import type { CodeVerification } from '@social-story/core/api/auth.ts';
import { createUniqueEmail, readSignInCode } from '@social-story/test/app/mail-inbox.ts';
import { createFakeServices, type FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { addEmailAddress } from '../api/account.ts';
import { requestSignInCode, verifySignInCode } from '../api/auth.ts';
import { DEVICE_SECRET_KEY } from '../storage/device-secret.ts';
import { storeAccount } from './account.ts';
import { deleteAccount } from './delete-account.ts';
import { loadDependencies, type Dependencies } from './dependencies.ts';
import { signInWithDevice } from './device-sign-in.ts';
import { signOut } from './sign-out.ts';
import { startSession } from './start-session.ts';

let services: FakeServices;
let dependencies: Dependencies;

async function signIn(): Promise<Account> {
  await signInWithDevice(dependencies);
  return accountSchema.parse(dependencies.stores.session.account);
}

async function requestVerification(): Promise<CodeVerification> {
  const email = createUniqueEmail();
  await requestSignInCode(dependencies.api, email);
  return { email, code: await readSignInCode(email) };
}

beforeEach(async () => {
  services = createFakeServices();
  dependencies = await loadDependencies(services);
});

test.each(['cancelled', 'failed', 'unavailable'] as const)('sends nothing when the check is %s', async (result) => {
  services.deviceAuthentication.result = result;

  await signInWithDevice(dependencies);

  expect(services.requests).toEqual([]);
});

test('creates no account when the secret cannot be stored', async () => {
  services.secureStorage.isFailingWrites = true;

  await expect(signInWithDevice(dependencies)).rejects.toThrow('isFailingWrites');
  expect(services.requests).toEqual([]);
});

test('opens the same account after a sign-out', async () => {
  const { id } = await signIn();
  await signOut(dependencies);

  expect(await signIn()).toMatchObject({ id, signInMethod: 'device' });
});

test('sign-out erases the secret once the account has an address', async () => {
  await signIn();
  await storeAccount(dependencies, await addEmailAddress(dependencies.api, await requestVerification()));

  await signOut(dependencies);

  expect(await services.secureStorage.getItem(DEVICE_SECRET_KEY)).toBeNull();
});

test('deleting the account erases its secret', async () => {
  await deleteAccount(dependencies, (await signIn()).id);

  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

test('deleting another account keeps the secret', async () => {
  const { id } = await signIn();
  await signOut(dependencies);
  const emailSession = await verifySignInCode(dependencies.api, await requestVerification());
  await startSession(dependencies, emailSession);

  await deleteAccount(dependencies, emailSession.account.id);

  expect(await signIn()).toMatchObject({ id });
});
