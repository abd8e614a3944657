/** The key, in secure storage, of the secret for the device-local sign-in. */
export const DEVICE_SECRET_KEY = 'device-secret';

/** The key, in secure storage, of the id of the account that the device secret opens. */
export const DEVICE_ACCOUNT_ID_KEY = 'device-account-id';
