import { action, makeObservable, observable } from 'mobx';
import type { PermissionStatus } from '../platform/permission.ts';

/** The services that need a permission, by their name in `Services`. */
export const PERMISSION_NAMES = ['audioRecorder', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** What the system allows the app to do, as last reported. */
export class PermissionStore {
  audioRecorder: PermissionStatus = 'undetermined';
  notifications: PermissionStatus = 'undetermined';
  /** Whether the system rejected the latest attempt to schedule notifications. */
  isSchedulingRejected = false;

  constructor() {
    makeObservable(this, {
      audioRecorder: observable,
      notifications: observable,
      isSchedulingRejected: observable,
      setStatus: action,
      setSchedulingRejected: action,
    });
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this[name] = status;
  }

  setSchedulingRejected(isRejected: boolean): void {
    this.isSchedulingRejected = isRejected;
  }
}
