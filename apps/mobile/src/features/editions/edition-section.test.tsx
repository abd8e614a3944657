import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { createInvitation, createSharedStory } from '@social-story/test/app/shared-story.ts';
import { pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen, waitFor } from '@testing-library/react-native';

test('the owner changes a role', async () => {
  const { story, ownerDevice } = await createSharedStory('viewer');
  await launchApp(ownerDevice, `/story/${story.id}/share`);

  await pressButton('Grandma, Viewer');
  await pressControl('radio', /^Editor/);

  expect(await screen.findByRole('button', { name: 'Grandma, Editor', disabled: false })).toBeOnTheScreen();
});

test.each([
  ['removes a member', ['Grandma, Viewer', 'Remove from story', 'Remove']],
  ['stops sharing', ['Stop sharing', 'Stop sharing with everyone']],
])('when the owner %s, the member is told', async (_name, buttonNames) => {
  const { story, ownerDevice, memberDevice } = await createSharedStory('viewer');
  await launchApp(ownerDevice, `/story/${story.id}/share`);

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  await waitFor(() => expect(screen.queryByText('Grandma')).toBeNull());
  await launchApp(memberDevice);

  expect(await screen.findByText('“Going to the dentist” is no longer shared with you.')).toBeOnTheScreen();
});

test('the owner deletes a pending invitation', async () => {
  const { story, ownerDevice, code } = await createInvitation('editor');
  await launchApp(ownerDevice, `/story/${story.id}/share`);

  await pressButton('Grandma, Not joined yet, Editor');
  await pressButton('Delete invitation');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText(/Grandma/)).toBeNull());
  await renderApp({ url: `/invite/${code}`, account: {} });
  await pressButton('Join story');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn't right/);
});

test('an invitation made offline says so', async () => {
  const story = createTestStory();
  const { services } = await renderApp({ url: `/story/${story.id}/new-invite`, stories: [story], account: {} });
  await act(() => services.network.setOnline(false));

  await pressButton('Create invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});

test('a member cannot invite', async () => {
  const { story, memberDevice } = await createSharedStory('editor');

  await launchApp(memberDevice, `/story/${story.id}/share`);

  expect(await screen.findByText('Only its owner can invite others')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Invite/ })).toBeNull();
});

test('a member leaves from the Share screen', async () => {
  const { story, memberDevice } = await createSharedStory('editor');
  await launchApp(memberDevice, `/story/${story.id}/share`);

  await pressButton('Leave');
  await pressButton('Leave story');
  await pressControl('radio', 'Shared with me');

  expect(screen.getByText('Nothing shared yet')).toBeOnTheScreen();
});

test("a member's Library menu offers leaving, and no copy or deletion", async () => {
  await launchApp((await createSharedStory('editor')).memberDevice);

  await pressControl('radio', 'Shared with me');
  await pressButton('Options for Going to the dentist');

  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Duplicate|Copy|Delete/ })).toBeNull();
});

test('a signed-out user is offered sign-in', async () => {
  const story = createTestStory();
  await renderApp({ url: `/story/${story.id}/share`, stories: [story] });

  await pressButton(/^Sign in to share/);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a starter story says how to make a copy to share', async () => {
  await renderApp({ url: `/story/${STARTER_STORIES[0]?.id}/share` });

  expect(await screen.findByText(/make your own copy, then invite others/)).toBeOnTheScreen();
});
