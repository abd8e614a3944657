import { createNativeDeviceAuthentication } from './device-authentication.ts';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = jest.requireMock('expo-local-authentication');
const authentication = createNativeDeviceAuthentication();

test.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
])('on a device with only a passcode, maps %j to %s', async (result, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue(result);

  expect(await authentication.authenticate('Leave the story')).toBe(expected);
});

test('is unavailable without a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authentication.authenticate('Leave the story')).toBe('unavailable');
});
