import type { PermissionStatus } from '../permission.ts';

/** Android reports `denied` also when it would still prompt, so `canAskAgain` decides. */
export function getPermissionStatus(response: { status: string; canAskAgain: boolean }): PermissionStatus {
  if (response.status === 'granted') {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
