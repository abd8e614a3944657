/**
 * Small secrets that never leave this device. A key matches `[A-Za-z0-9._-]+`.
 * On iOS the entries outlive an uninstall.
 */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
