/** The key, in secure storage, of the secret for the device-local sign-in. */
export const DEVICE_SECRET_KEY = 'device-secret';
