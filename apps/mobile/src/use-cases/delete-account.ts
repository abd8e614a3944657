import { requestAccountDeletion } from '../api/account.ts';
import type { Dependencies } from './dependencies.ts';
import { detachAccount } from './detach-account.ts';
import { eraseDeviceSecret } from './device-sign-in.ts';

/** Deletes the signed-in account, `accountId`, on the server. Its own stories stay on the device as local ones. */
export async function deleteAccount(dependencies: Dependencies, accountId: string): Promise<void> {
  await requestAccountDeletion(dependencies.api);
  await detachAccount(dependencies);
  await eraseDeviceSecret(dependencies, accountId);
}
