/** `unavailable`: the device has no screen lock. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'unavailable';

/** The device's face, fingerprint or passcode check. It proves nothing to a server. */
export interface DeviceAuthentication {
  isAvailable(): Promise<boolean>;
  /** `promptMessage` is shown to the user. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
