import { expect, test, type Page } from '@playwright/test';
import { createUniqueEmail, readSignInCode } from '../app/mail-inbox.ts';
import { openPreview } from './open-preview.ts';
import { fillField, pressButton, pressControl } from './user-actions.ts';

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`), animations: 'disabled' });
}

async function signIn(page: Page): Promise<void> {
  const email = createUniqueEmail();
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send me a code');
  await page.getByText('Check your email').waitFor();
  await fillField(page, 'Sign-in code', await readSignInCode(email));
  await saveScreenshot(page, 'sign-in');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue');
}

async function answerQuestions(page: Page): Promise<void> {
  await pressButton(page, 'Write your first story');
  await fillField(page, 'Situation', 'Going to the dentist');
  await fillField(page, 'Who is it for?', 'Sam');
  await saveScreenshot(page, 'new-story');
  await pressButton(page, 'Next');
  await fillField(page, 'Who will be there?', 'mom and dr. lee');
  await fillField(page, 'Step 1', 'sit in the big chair');
  await pressButton(page, 'Next');
  await pressButton(page, 'Loud noises');
  await pressButton(page, 'Headphones');
  await pressButton(page, 'Next');
}

async function requestCloudDraft(page: Page): Promise<void> {
  await pressControl(page, /^Cloud writer/);
  await saveScreenshot(page, 'consent');
  await pressButton(page, 'Allow');
  await pressButton(page, 'Send and write');
}

async function finishReading(page: Page): Promise<void> {
  const progressText = await page.getByText(/^Page 1 of/).innerText();
  const pageCount = Number(progressText.split(' ').at(-1));
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber++) {
    await pressButton(page, 'Next page');
    await page.getByText(`Page ${pageNumber} of`).waitFor();
  }
  await pressButton(page, 'Finish');
}

test('a parent signs in, gets a draft, edits it and reads it to the end', async ({ page }) => {
  await openPreview(page);
  await signIn(page);
  await answerQuestions(page);
  await requestCloudDraft(page);

  await pressButton(page, 'Add pictures');
  await pressButton(page, /^This story is about/);
  await fillField(page, 'Sentence', 'Tomorrow I will visit the dentist.');
  await saveScreenshot(page, 'studio');
  await pressButton(page, 'Done');
  await pressButton(page, 'Read');
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await expect(page.getByText('Tomorrow I will visit the dentist.').filter({ visible: true })).toHaveCount(1);
  await saveScreenshot(page, 'reader');
  await finishReading(page);

  await expect(page.getByText('The end')).toBeVisible();
});
