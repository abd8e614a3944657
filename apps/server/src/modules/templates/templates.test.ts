import { templateListSchema } from '@social-story/core/api/templates.ts';
import {
  createPublication,
  createTemplateFixture,
  listOwnTemplateStates,
  listTemplateTitles,
  publishTemplate,
} from '@social-story/test/server/template-requests.ts';
import {
  countStatuses,
  createSignedInClient,
  parseBody,
  runInParallel,
} from '@social-story/test/server/test-client.ts';
import { describe, expect, test } from 'vitest';

const contactText = 'Write to mom@example.com today.';

describe('publishing', () => {
  test('makes the text public, and nothing about the author or the story', async () => {
    const { reader, template } = await createTemplateFixture({ title: '[name] at the dentist' });

    const response = await reader.get(`/templates/${template.id}`);

    expect(response.body).toEqual({
      id: template.id,
      title: '[name] at the dentist',
      situation: 'A checkup',
      language: 'en',
      excerpt: 'I sit in the big chair.',
      pageCount: 2,
      pages: createPublication().pages,
      publishedAt: '2027-01-04T09:00:00.000Z',
      isOwn: false,
    });
  });

  test('requires the content rules to be accepted', async () => {
    const { reader } = await createTemplateFixture();

    const response = await reader.post('/templates', createPublication());

    expect(response).toMatchObject({ status: 403, body: { code: 'content_rules_required' } });
  });

  test.each([
    { readerName: 'Maya' },
    { pages: [{ sentences: [{ text: 'I wait.', type: 'descriptive' }], image: null }] },
    { pages: [{ sentences: [{ text: 'I wait.', type: 'descriptive', id: '1' }] }] },
  ])('refuses the other field in %j', async (fields) => {
    const { author } = await createTemplateFixture();

    expect((await author.post('/templates', { ...createPublication(), ...fields })).status).toBe(400);
  });

  test.each(['title', 'situation', 'text'])('rejects contact details in %s, with the sentence', async (field) => {
    const { reader, template } = await createTemplateFixture({ [field]: contactText });

    expect(template.state).toBe('rejected');
    expect(template.violations).toContainEqual({ reason: 'contact_details', sentence: contactText });
    expect(await listTemplateTitles(reader)).toEqual([]);
  });

  test.each(['I wait.', contactText])('again replaces the template with the text %j', async (text) => {
    const { author, reader, template } = await createTemplateFixture({ text });

    await publishTemplate(author, { storyId: template.storyId, title: 'Edited' });

    expect(await listTemplateTitles(reader)).toEqual(['Edited']);
    expect(await listOwnTemplateStates(author)).toEqual(['published']);
  });

  test("with another author's storyId does not replace that author's template", async () => {
    const { server, reader, template } = await createTemplateFixture();
    const otherAuthor = await createSignedInClient(server, { contentRulesAccepted: true });

    await publishTemplate(otherAuthor, { storyId: template.storyId, title: 'Newer' });

    expect(await listTemplateTitles(reader)).toEqual(['Newer', 'The dentist']);
  });

  test('is limited to 20 a day', async () => {
    const { author } = await createTemplateFixture();

    const responses = await runInParallel(20, () => author.post('/templates', createPublication()));

    expect(countStatuses(responses)).toEqual({ 200: 19, 429: 1 });
  });
});

describe('withdrawing', () => {
  test('removes the template from Discover', async () => {
    const { author, reader, template } = await createTemplateFixture();

    await author.delete(`/templates/${template.id}`);

    expect(await listOwnTemplateStates(author)).toEqual(['withdrawn']);
    expect(await listTemplateTitles(reader)).toEqual([]);
    expect((await reader.get(`/templates/${template.id}`)).status).toBe(404);
  });

  test("another author's template gives 404", async () => {
    const { reader, template } = await createTemplateFixture();

    expect((await reader.delete(`/templates/${template.id}`)).status).toBe(404);
  });
});

describe('browsing', () => {
  test.each([
    { query: 'DENTISTS', expected: ['The dentist'] },
    { query: 'dent', expected: ['The dentist'] },
    { query: 'checkup', expected: ['The dentist'] },
    { query: 'sitting in a chair', expected: ['The dentist'] },
    { query: "dentist's", expected: ['The dentist'] },
    { query: 'dentist scissors', expected: [] },
    { query: "haircut') | !( & \\ :*", expected: ['A haircut'] },
    { query: ' ', expected: ['A haircut', 'The dentist'] },
  ])('finds $expected for $query', async ({ query, expected }) => {
    const { author, reader } = await createTemplateFixture();
    await publishTemplate(author, { title: 'A haircut', situation: 'The barber', text: 'The scissors are quiet.' });

    expect(await listTemplateTitles(reader, query)).toEqual(expected);
  });

  test('finds a title after each of its letters is typed', async () => {
    const title = 'Swimming with the babies';
    const { reader } = await createTemplateFixture({ title });

    for (let length = 1; length <= title.length; length++) {
      const query = title.slice(0, length);
      expect(await listTemplateTitles(reader, query), query).toEqual([title]);
    }
  });

  test.each(['', 'chair'])(
    'pages through the results of %j without a repeat when a template is added',
    async (query) => {
      const { server, author, reader } = await createTemplateFixture();
      const otherAuthor = await createSignedInClient(server, { contentRulesAccepted: true });
      await runInParallel(20, () => publishTemplate(otherAuthor, { title: 'Newer' }));
      const firstPage = parseBody(await reader.get(`/templates?query=${query}`), templateListSchema);
      await publishTemplate(author, { title: 'Newest' });

      const response = await reader.get(`/templates?query=${query}&cursor=${firstPage.nextCursor}`);

      expect(firstPage.templates).toHaveLength(20);
      expect(response.body).toMatchObject({ templates: [{ title: 'The dentist' }], nextCursor: null });
    },
  );
});
