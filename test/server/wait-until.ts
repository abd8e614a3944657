import { vi } from 'vitest';

/** The timeout is long because it only bounds a failing test on a busy machine. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  await vi.waitUntil(condition, { timeout: 45_000, interval: 10 });
}
