import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** For random secrets, which are too long to guess. The hash survives a change of SECRET_KEY. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** For guessable values and for signatures. `purpose` keeps a hash made for one use from being valid in another. */
export function createKeyedHash(secretKey: string, purpose: string, value: unknown): string {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify([purpose, value]))
    .digest('base64url');
}

export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}
