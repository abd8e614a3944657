import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '@social-story/mobile/platform/device-authentication.ts';

export class FakeDeviceAuthentication implements DeviceAuthentication {
  result: AuthenticationResult = 'authenticated';
  readonly promptMessages: string[] = [];

  async isAvailable(): Promise<boolean> {
    return this.result !== 'unavailable';
  }

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    return this.result;
  }
}
