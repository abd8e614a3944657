import { expect, test } from '@playwright/test';
import { openPreview } from './open-preview.ts';
import { pressButton, pressControl } from './user-actions.ts';

test.beforeEach(async ({ page, context }) => {
  await openPreview(page);
  // The preview downloads its code and then its symbols; on a phone they are installed.
  await page.locator('svg[viewBox="0 0 32 32"]').first().waitFor();
  await context.setOffline(true);
});

test('offline, 3 taps from the first launch open a starter story', async ({ page }) => {
  await pressButton(page, 'Continue without account');
  await pressButton(page, /^Going to the dentist/);
  await pressButton(page, 'Read');

  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
});

test("offline, 10 taps from the first launch open one's own illustrated story", async ({ page }) => {
  await pressButton(page, 'Continue without account');
  await pressButton(page, 'Write your first story');
  await pressButton(page, 'Haircut');
  await pressButton(page, 'Next');
  await pressButton(page, 'Skip');
  await page.getByText('How might it feel?').waitFor();
  await pressButton(page, 'Skip');
  await pressControl(page, /^Start from my answers/);
  await pressButton(page, 'Create my story');
  await pressButton(page, 'Add pictures');
  await pressButton(page, 'Read');

  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
});
