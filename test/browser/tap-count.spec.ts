import { expect, test } from '@playwright/test';
import { openPreview } from './open-preview.ts';
import { pressControl } from './user-actions.ts';

const JOURNEYS = [
  { goal: 'a starter story', controlNames: [/^Continue without account/, /^Going to the dentist/, /^Read$/] },
  {
    goal: "one's own illustrated story",
    controlNames: [
      /^Continue without account/,
      /^Write your first story/,
      /^Haircut/,
      /^Next/,
      /^Skip/,
      /^Skip/,
      /^Start from my answers/,
      /^Create my story/,
      /^Add pictures/,
      /^Read$/,
    ],
  },
];

for (const { goal, controlNames } of JOURNEYS) {
  test(`offline and with no account, ${controlNames.length} taps from the first launch open ${goal}`, async ({
    page,
    context,
  }) => {
    await openPreview(page);
    // The preview downloads its code and symbols; on a phone they are installed.
    await page.locator('svg[viewBox="0 0 32 32"]').first().waitFor();
    await context.setOffline(true);

    for (const name of controlNames) {
      await pressControl(page, name);
    }

    await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  });
}
