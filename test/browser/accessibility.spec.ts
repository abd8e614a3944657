import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '@social-story/mobile/components/theme.ts';
import { openPreview } from './open-preview.ts';
import { openScreenState } from './open-screen-state.ts';
import { SCREEN_STATES } from './screen-states.ts';

/** Switches, pickers and the header's back button are the platform's own controls on a phone. */
const APP_CONTROLS = 'button, [role=radio], [role=checkbox], [role=tab], textarea, input[dir]';

async function listSeriousAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(APP_CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `target-size: ${control.ariaLabel} is ${control.offsetWidth}×${control.offsetHeight}`),
      MIN_TARGET_SIZE,
    );
}

async function listViolations(page: Page): Promise<string[]> {
  return [...(await listSeriousAxeViolations(page)), ...(await listSmallTargets(page))];
}

// The smallest supported phone, where targets are most likely to shrink.
test.use({ viewport: { width: 320, height: 568 } });

test('Onboarding has no accessibility violation', async ({ page }) => {
  await openPreview(page);
  await page.getByText('Continue without account').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);

    // Polled, because a sheet has less contrast while it fades in.
    await expect.poll(() => listViolations(page)).toEqual([]);
  });
}
