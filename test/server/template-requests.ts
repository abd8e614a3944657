import { randomUUID } from 'node:crypto';
import {
  ownTemplateListSchema,
  ownTemplateSchema,
  templateListSchema,
  type OwnTemplate,
  type Publication,
} from '@social-story/core/api/templates.ts';
import { createTestServer, type TestServer } from './create-test-server.ts';
import { createTestDraft } from './generation-fixtures.ts';
import {
  createDeviceClient,
  createSignedInClient,
  parseBody,
  runInParallel,
  type SignedInClient,
  type TestClient,
  type TestResponse,
} from './test-client.ts';

export interface TemplateFixture {
  server: TestServer;
  author: SignedInClient;
  reader: SignedInClient;
  template: OwnTemplate;
}

type PublicationFields = Partial<Publication> & { text?: string };

export function createPublication({
  text = 'I sit in the big chair.',
  ...fields
}: PublicationFields = {}): Publication {
  const { pages } = createTestDraft(text, 2);
  return { storyId: randomUUID(), title: 'The dentist', situation: 'A checkup', language: 'en', pages, ...fields };
}

export async function publishTemplate(author: TestClient, fields?: PublicationFields): Promise<OwnTemplate> {
  return parseBody(await author.post('/templates', createPublication(fields)), ownTemplateSchema);
}

/** A server with one template, its author and another account. */
export async function createTemplateFixture(fields?: PublicationFields): Promise<TemplateFixture> {
  const server = await createTestServer();
  const author = await createSignedInClient(server, { contentRulesAccepted: true });
  return { server, author, reader: await createDeviceClient(server), template: await publishTemplate(author, fields) };
}

export async function listTemplateTitles(client: TestClient, query = ''): Promise<string[]> {
  const response = await client.get(`/templates?${new URLSearchParams({ query })}`);
  return parseBody(response, templateListSchema).templates.map(({ title }) => title);
}

export async function listOwnTemplateStates(author: TestClient): Promise<string[]> {
  return parseBody(await author.get('/templates/mine'), ownTemplateListSchema).templates.map(({ state }) => state);
}

export function reportTemplate(client: TestClient, templateId: string): Promise<TestResponse> {
  return client.post(`/templates/${templateId}/reports`, { reason: 'unsafe' });
}

/** Sends simultaneous reports, and returns the accounts that sent them. */
export async function reportFromNewAccounts(
  { server, template }: TemplateFixture,
  accountCount: number,
): Promise<SignedInClient[]> {
  const reporters = await runInParallel(accountCount, () => createDeviceClient(server));
  await Promise.all(reporters.map((reporter) => reportTemplate(reporter, template.id)));
  return reporters;
}
