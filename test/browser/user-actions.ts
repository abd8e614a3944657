import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses the first button or radio option that matches `name`. */
export function pressControl(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first().click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
