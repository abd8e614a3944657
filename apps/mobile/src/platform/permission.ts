/** `undetermined`: a request would show the system's prompt. `denied`: offer `systemLinks.openSettings`. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionRequester {
  /** Shows no prompt. The user can change the status in the system settings, so read it again on foreground. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt if the status is `undetermined`. */
  requestPermission(): Promise<'granted' | 'denied'>;
}
