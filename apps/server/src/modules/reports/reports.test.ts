import {
  createTemplateFixture,
  listOwnTemplateStates,
  listTemplateTitles,
  publishTemplate,
  reportFromNewAccounts,
  reportTemplate,
} from '@social-story/test/server/template-requests.ts';
import { countStatuses, runInParallel } from '@social-story/test/server/test-client.ts';
import { expect, test } from 'vitest';

test('a reporter stops seeing the template at once', async () => {
  const { reader, template } = await createTemplateFixture();

  await reportTemplate(reader, template.id);

  expect(await listTemplateTitles(reader)).toEqual([]);
});

test.each([
  { accountCount: 2, state: 'published', titles: ['The dentist'] },
  { accountCount: 3, state: 'hidden', titles: [] },
])(
  'simultaneous reports of $accountCount accounts leave a template $state',
  async ({ accountCount, state, titles }) => {
    const fixture = await createTemplateFixture();

    await reportFromNewAccounts(fixture, accountCount);

    expect(await listOwnTemplateStates(fixture.author)).toEqual([state]);
    expect(await listTemplateTitles(fixture.reader)).toEqual(titles);
  },
);

test('simultaneous and repeated reports count once per account', async () => {
  const fixture = await createTemplateFixture();
  await reportFromNewAccounts(fixture, 1);

  await runInParallel(5, () => reportTemplate(fixture.reader, fixture.template.id));
  await reportTemplate(fixture.reader, fixture.template.id);

  expect(await listOwnTemplateStates(fixture.author)).toEqual(['published']);
});

test('publishing again keeps the reports so far', async () => {
  const fixture = await createTemplateFixture();
  await reportFromNewAccounts(fixture, 2);
  await publishTemplate(fixture.author, { storyId: fixture.template.storyId, text: 'I wait.' });

  await reportFromNewAccounts(fixture, 1);

  expect(await listOwnTemplateStates(fixture.author)).toEqual(['hidden']);
});

test('a hidden template stays hidden when it is withdrawn and published again', async () => {
  const fixture = await createTemplateFixture();
  await reportFromNewAccounts(fixture, 3);
  await fixture.author.delete(`/templates/${fixture.template.id}`);

  await publishTemplate(fixture.author, { storyId: fixture.template.storyId, text: 'I wait.' });

  expect(await listOwnTemplateStates(fixture.author)).toEqual(['hidden']);
});

test('a hidden template stays hidden when a duplicate of its story is published', async () => {
  const fixture = await createTemplateFixture();
  await reportFromNewAccounts(fixture, 3);

  await publishTemplate(fixture.author, { title: 'The dentist (copy)' });

  expect(await listOwnTemplateStates(fixture.author)).toEqual(['hidden']);
});

test('an author cannot report their own template', async () => {
  const { author, template } = await createTemplateFixture();

  expect((await reportTemplate(author, template.id)).status).toBe(403);
});

test('reports are limited to 50 a day', async () => {
  const { reader } = await createTemplateFixture();

  const responses = await runInParallel(51, () =>
    reader.post('/generation-reports', { kind: 'draft', reason: 'other', text: 'I wait.' }),
  );

  expect(countStatuses(responses)).toEqual({ 204: 50, 429: 1 });
});

test('a reported picture must be an image', async () => {
  const { reader } = await createTemplateFixture();

  const response = await reader.post('/generation-reports', {
    kind: 'picture',
    reason: 'unsafe',
    text: 'A park',
    imageBase64: btoa('#!/bin/sh'),
  });

  expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media' } });
});
