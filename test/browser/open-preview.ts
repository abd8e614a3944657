import type { Page } from '@playwright/test';
import type { FakeServices } from '../fakes/create-fake-services.ts';

/** The bundle is built with a constant address, because Metro caches it and the test server's port varies. */
export const PLACEHOLDER_API_URL = 'http://api.localhost';

/** Opens the preview on a first launch, or with the records and the session of `device`. */
export async function openPreview(
  page: Page,
  { url = '/', device }: { url?: string; device?: FakeServices } = {},
): Promise<void> {
  await page.route(`${PLACEHOLDER_API_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(PLACEHOLDER_API_URL, String(process.env.TEST_API_URL)) }),
  );
  const itemsByPrefix = {
    'app:': [...(device?.keyValueStorage.items ?? [])],
    'secure:': [...(device?.secureStorage.items ?? [])],
  };
  await page.addInitScript((initialItems) => {
    // The script runs again on a reload, which must keep what the app has stored.
    if (localStorage.length === 0) {
      for (const [prefix, items] of Object.entries(initialItems)) {
        items.forEach(([key, value]) => localStorage.setItem(prefix + key, value));
      }
    }
  }, itemsByPrefix);
  await page.goto(`${process.env.TEST_PREVIEW_URL}${url}`);
}
