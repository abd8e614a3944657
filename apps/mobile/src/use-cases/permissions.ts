import { autorun } from 'mobx';
import { PERMISSION_NAMES, type PermissionName } from '../storage/permission-store.ts';
import type { Dependencies } from './dependencies.ts';

/** Shows the system's prompt if the user has not decided yet. Resolves to whether the permission is granted. */
export async function requestPermission({ services, stores }: Dependencies, name: PermissionName): Promise<boolean> {
  const status = await services[name].requestPermission();
  stores.permissions.setStatus(name, status);
  return status === 'granted';
}

/** Reads the permissions at start-up and on each return from the system settings. Returns the function that stops it. */
export function watchPermissions({ services, stores }: Dependencies): () => void {
  async function refreshPermission(name: PermissionName): Promise<void> {
    stores.permissions.setStatus(name, await services[name].getPermission());
  }

  return autorun(() => {
    if (stores.deviceStatus.isForeground) {
      // A failed read keeps the previous status.
      void Promise.allSettled(PERMISSION_NAMES.map(refreshPermission));
    }
  });
}
