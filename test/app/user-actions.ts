import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createUniqueEmail, readSignInCode } from './mail-inbox.ts';

type AccessibleName = string | RegExp;

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of an input, as a paste would. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** By label, because Testing Library does not find Android's switch by its role. */
export async function setSwitch(label: string, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function openTab(label: string): Promise<void> {
  await userEvent.press(await screen.findByLabelText(label));
}

/** The native header's back button, which jest does not render. */
export async function navigateBack(): Promise<void> {
  await act(() => router.back());
}

/** Completes the open Sign in screen. */
export async function completeSignIn(email = createUniqueEmail()): Promise<void> {
  await fillField('Email', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your email');
  await fillField('Sign-in code', await readSignInCode(email));
  await pressButton('Sign in');
  await pressButton('Continue');
}

/** Answers the open New Story form, and ends on the writer choice. */
export async function answerQuestions(): Promise<void> {
  await fillField('Situation', 'Going to the dentist');
  await fillField('Who is it for?', 'Sam');
  await pressButton('Next');
  await fillField('Where is it?', 'Park Road Dental');
  await fillField('Who will be there?', 'Mom');
  await fillField('Step 1', 'I sit in the big chair');
  await pressButton('Next');
  await fillField('What may feel hard?', 'bright light');
  await fillField('What helps?', "Sam's teddy");
  await pressButton('Next');
  await screen.findByText('Choose a writer');
}
