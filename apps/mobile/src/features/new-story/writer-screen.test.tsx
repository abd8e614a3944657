import { createOutline } from '@social-story/core/drafts/create-outline.ts';
import { renderAnsweredForm } from '@social-story/test/app/render-answered-form.ts';
import { launchApp } from '@social-story/test/app/render-app.tsx';
import { completeSignIn, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { screen } from '@testing-library/react-native';
import { createEmptyForm } from '../../storage/new-story-form.ts';

const WRITER_URL = '/new-story/writer';
const validOutput = createOutline({ situation: 'Riding a ferry' });

async function createStoryWith(writerName: RegExp): Promise<void> {
  await pressControl('radio', writerName);
  await pressButton('Create my story');
}

async function runDeviceWriter(...outputs: unknown[]): Promise<void> {
  const services = createFakeServices();
  services.network.setOnline(false);
  services.languageModel.availability = 'available';
  services.languageModel.outputs.push(...outputs);
  await renderAnsweredForm(WRITER_URL, { services });
  await createStoryWith(/^On-device writer/);
}

test('"Write by hand" creates blank pages', async () => {
  await renderAnsweredForm(WRITER_URL);

  await createStoryWith(/^Write by hand/);

  expect(await screen.findAllByRole('button', { name: 'Write a sentence' })).toHaveLength(6);
});

test('"Start from my answers" needs no account and no request', async () => {
  const { services } = await renderAnsweredForm(WRITER_URL);

  await createStoryWith(/^Start from my answers/);

  expect(await screen.findByText(/I sit in the big chair/)).toBeOnTheScreen();
  expect(services.requests).toEqual([]);
});

test('creating the story clears the form', async () => {
  const { stores } = await renderAnsweredForm(WRITER_URL);

  await createStoryWith(/^Write by hand/);

  await screen.findByRole('button', { name: 'Read' });
  expect(stores.newStoryForm.get()).toEqual(createEmptyForm());
});

test('the on-device writer is disabled, with the reason, where there is no model', async () => {
  await renderAnsweredForm(WRITER_URL);

  expect(
    await screen.findByRole('radio', { name: /^On-device writer.*no suitable built-in language model/ }),
  ).toBeDisabled();
});

test('the on-device writer works offline', async () => {
  await runDeviceWriter(validOutput);

  expect(await screen.findByText(/^AI draft/)).toBeOnTheScreen();
});

test('invalid on-device output offers a retry', async () => {
  await runDeviceWriter({ pages: [] }, validOutput);

  await pressButton('Try again');

  expect(await screen.findByText(/^AI draft/)).toBeOnTheScreen();
});

test('invalid on-device output offers a blank draft', async () => {
  await runDeviceWriter({ pages: [] });

  await pressButton('Start with blank pages');

  expect(await screen.findAllByRole('button', { name: 'Write a sentence' })).toHaveLength(6);
});

test('the consent sheet names the AI provider', async () => {
  await renderAnsweredForm(WRITER_URL, { account: {} });

  await pressControl('radio', /^Cloud writer/);

  expect(screen.getByText(/through our server to Example AI/)).toBeOnTheScreen();
});

test('the answers survive signing in', async () => {
  await renderAnsweredForm(WRITER_URL);
  await pressControl('radio', /^Cloud writer/);
  await pressButton('Sign in to continue');

  await completeSignIn();
  await pressButton('See what will be sent');
  await pressButton('Allow');

  expect(await screen.findByText('1. I sit in the big chair')).toBeOnTheScreen();
});

test('the default writer from Settings is preselected', async () => {
  const { services } = await renderAnsweredForm('/settings');
  await pressButton(/^Default writer/);
  await pressControl('radio', 'Write by hand');

  await launchApp(services, WRITER_URL);

  expect(await screen.findByRole('radio', { name: /^Write by hand/ })).toBeChecked();
});
