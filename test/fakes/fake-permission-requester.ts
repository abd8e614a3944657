import type { PermissionRequester, PermissionStatus } from '@social-story/mobile/platform/permission.ts';

export class FakePermissionRequester implements PermissionRequester {
  permission: PermissionStatus = 'undetermined';
  /** What the user chooses in the system's prompt. */
  promptResponse: 'granted' | 'denied' = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResponse;
    }
    return this.permission;
  }
}
