import {
  createTemplateFixture,
  listTemplateTitles,
  publishTemplate,
  type TemplateFixture,
} from '@social-story/test/server/template-requests.ts';
import { createDeviceClient, createSignedInClient } from '@social-story/test/server/test-client.ts';
import { expect, test } from 'vitest';

async function createBlockFixture(): Promise<TemplateFixture & { blockId?: string }> {
  const fixture = await createTemplateFixture();
  await fixture.reader.post('/blocked-authors', { templateId: fixture.template.id });
  const { blockedAuthors } = await fixture.reader.getAccount();
  return { ...fixture, blockId: blockedAuthors[0] };
}

test("hides all of the author's templates and no other", async () => {
  const { server, author, reader } = await createBlockFixture();

  await publishTemplate(author, { title: 'By the same author' });
  await publishTemplate(await createSignedInClient(server, { contentRulesAccepted: true }), { title: 'By another' });

  expect(await listTemplateTitles(reader)).toEqual(['By another']);
});

test('does not affect other accounts', async () => {
  const { server } = await createBlockFixture();

  const otherReader = await createDeviceClient(server);

  expect(otherReader.session.account.blockedAuthors).toEqual([]);
  expect(await listTemplateTitles(otherReader)).toEqual(['The dentist']);
});

test("is listed once, by a title and not by the author's account id", async () => {
  const { author, reader, template, blockId } = await createBlockFixture();
  await reader.post('/blocked-authors', { templateId: template.id });

  const response = await reader.get('/blocked-authors');

  expect(response.body).toEqual({
    blocks: [{ id: blockId, templateTitle: 'The dentist', createdAt: '2027-01-04T09:00:00.000Z' }],
  });
  expect(blockId).not.toBe(author.accountId);
});

test('does not show the title of a withdrawn template', async () => {
  const { author, reader, template } = await createBlockFixture();

  await author.delete(`/templates/${template.id}`);

  expect((await reader.get('/blocked-authors')).body).toMatchObject({ blocks: [{ templateTitle: null }] });
});

test('unblocking shows the templates again', async () => {
  const { reader, blockId } = await createBlockFixture();

  await reader.delete(`/blocked-authors/${blockId}`);

  expect(await listTemplateTitles(reader)).toEqual(['The dentist']);
});

test('another account cannot remove the block', async () => {
  const { author, reader, blockId } = await createBlockFixture();

  await author.delete(`/blocked-authors/${blockId}`);

  expect(await listTemplateTitles(reader)).toEqual([]);
});
