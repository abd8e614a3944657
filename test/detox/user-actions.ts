import { by, element, waitFor } from 'detox';

const TIMEOUT_MS = 20_000;

/** Detox matches a regular expression against the whole label. */
type Label = string | RegExp;

export function getElement(label: Label): Detox.NativeElement {
  return element(by.label(label)).atIndex(0);
}

/** Fails the test if no element gets `label` in time. */
export async function expectLabel(label: Label): Promise<void> {
  await waitFor(getElement(label)).toExist().withTimeout(TIMEOUT_MS);
}

export async function expectNoLabel(label: Label): Promise<void> {
  await waitFor(getElement(label)).not.toExist().withTimeout(TIMEOUT_MS);
}

export async function tapControls(...labels: Label[]): Promise<void> {
  for (const label of labels) {
    await expectLabel(label);
    await getElement(label).tap();
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  await element(by.type('UITextField').and(by.label(label))).replaceText(text);
}

export async function fillMultilineField(label: string, text: string): Promise<void> {
  // iOS appends the placeholder to the label of an empty multiline field.
  await element(by.type('UITextView').and(by.label(new RegExp(`${label}.*`)))).replaceText(text);
}

/** Answers the open New Story form, and ends on the writer choice. */
export function answerQuestions(): Promise<void> {
  return tapControls('Dentist', 'Next', 'Skip', 'Skip');
}
