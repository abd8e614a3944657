import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { launchApp } from '@social-story/test/app/render-app.tsx';
import { publishFromNewAccount } from '@social-story/test/app/publish-template.ts';
import { fillField, pressButton } from '@social-story/test/app/user-actions.ts';
import { createTestPage } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';
import { sendTemplateReport } from '../../api/reports.ts';
import { loadDependencies } from '../../use-cases/dependencies.ts';

async function openOwnTemplates(sentence = 'I wait.'): Promise<void> {
  const { authorDevice } = await publishFromNewAccount({ pages: [createTestPage([sentence])] });
  await launchApp(authorDevice, '/my-templates');
}

test('withdraws a published template after a confirmation', async () => {
  await openOwnTemplates();
  await screen.findByText('Published');

  await pressButton('Options for Going to the dentist');
  await pressButton('Withdraw');
  await pressButton('Withdraw template');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('lists a rejected template with its reason', async () => {
  await openOwnTemplates('I visit www.example.com today.');

  expect(await screen.findByText('Not published')).toBeOnTheScreen();
  expect(screen.getByText('Remove the link or website.')).toBeOnTheScreen();
});

test('lists a template with three reports as hidden', async () => {
  const { authorDevice, template } = await publishFromNewAccount();
  for (const reason of ['unsafe', 'spam', 'other'] as const) {
    const { api } = await loadDependencies(await createTestDevice({ account: {} }));
    await sendTemplateReport(api, template.id, reason);
  }

  await launchApp(authorDevice, '/my-templates');

  expect(await screen.findByText('Hidden for review')).toBeOnTheScreen();
});

test('publishing again replaces the template', async () => {
  await openOwnTemplates();
  await pressButton('Publish again');
  await pressButton("It doesn't name the child");
  await screen.findByText(/^This replaces the template/);

  await pressButton(/^Edit title/);
  await fillField('Title', 'A new title');
  await pressButton('Save');
  await pressButton('Publish');
  await pressButton('Done');

  expect(await screen.findByText('A new title')).toBeOnTheScreen();
  expect(screen.queryByText('Going to the dentist')).toBeNull();
});
