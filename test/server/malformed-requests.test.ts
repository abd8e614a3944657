import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '@social-story/dev-server/fake-receipt.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestStory } from '../fakes/create-test-story.ts';
import { createTestServer, type TestServer } from './create-test-server.ts';
import { dentistDraftRequest, parkPictureRequest } from './generation-fixtures.ts';
import { listRoutes, type Route } from './list-routes.ts';
import { getMediaUrl, PHOTO_FILE_NAME, photoStoryFields } from './media-requests.ts';
import { createPushEntry, pushStory } from './sync-requests.ts';
import { createPublication, publishTemplate } from './template-requests.ts';
import { createDeviceClient, createSignedInClient, type TestClient, type TestResponse } from './test-client.ts';

const SEED = 20_270_104;

const HOSTILE_VALUES = [
  'abc\0def',
  'abc\ud800def',
  "abc'); --",
  '',
  'a'.repeat(30_000),
  undefined,
  null,
  1e308,
  [],
  {},
];

const hostileUrlPart = fc.constantFrom(
  '%00',
  'a%00b',
  '%ED%A0%80',
  '%',
  '..%2F..',
  "'",
  '-1',
  '9'.repeat(30),
  'a'.repeat(300),
);

const MALFORMED_BODIES = [
  '',
  '{"email":',
  '{"__proto__":{"isBanned":false}}',
  '\0\xff',
  '['.repeat(20_000) + ']'.repeat(20_000),
].map((text) => Buffer.from(text, 'latin1'));

/** Returns a copy of a body with one part replaced. */
type PartReplacer = (replacement: unknown) => unknown;

/** One replacer for `value` itself, and one for each part of it at any depth. */
function listPartReplacers(value: unknown): PartReplacer[] {
  const replacers: PartReplacer[] = [(replacement) => replacement];
  if (typeof value !== 'object' || value === null) {
    return replacers;
  }
  for (const [key, child] of Object.entries(value)) {
    for (const replaceInChild of listPartReplacers(child)) {
      replacers.push((replacement) =>
        Array.isArray(value)
          ? value.with(Number(key), replaceInChild(replacement))
          : { ...value, [key]: replaceInChild(replacement) },
      );
    }
  }
  return replacers;
}

interface ValidRequest {
  client: TestClient;
  url: string;
  body: unknown;
}

/** A new account for each route, because a request can end the session or use up a limit. */
async function createValidRequest(server: TestServer, route: Route, templateId: string): Promise<ValidRequest> {
  const client = await createDeviceClient(server);
  await client.patch('/account', { cloudConsent: true, contentRulesAccepted: true });
  const story = createTestStory(photoStoryFields);
  const { version } = await pushStory(client, story);

  const verification = { email: `${randomUUID()}@example.com`, code: '123456' };
  const bodies: Record<string, unknown> = {
    'POST /auth/request': { email: verification.email },
    'POST /auth/verify': verification,
    'POST /auth/device': { deviceSecret: randomUUID() },
    'POST /account/email': verification,
    'PATCH /account': { cloudConsent: true, syncEnabled: true, contentRulesAccepted: true },
    'POST /delete-account': { email: verification.email },
    'POST /confirm-deletion': verification,
    'POST /draft': dentistDraftRequest,
    'POST /picture': parkPictureRequest,
    'POST /sync/push': { stories: [createPushEntry(story, version)] },
    'POST /sync/pull': { stories: [{ storyId: story.id, baseVersion: version }] },
    'POST /stories/{id}/upload-urls': { fileNames: [PHOTO_FILE_NAME] },
    'POST /stories/{id}/download-urls': { fileNames: [PHOTO_FILE_NAME] },
    'POST /stories/{id}/invites': { role: 'viewer', label: 'Grandma' },
    'PATCH /stories/{id}/members/{memberId}': { role: 'viewer' },
    'POST /templates': createPublication(),
    'POST /templates/{id}/reports': { reason: 'spam' },
    'POST /generation-reports': { kind: 'draft', reason: 'other', text: 'I wait.' },
    'POST /blocked-authors': { templateId },
    'POST /purchases': {
      store: 'play',
      receipt: createFakeReceipt({ accountId: client.accountId, purchasedAt: server.clock.now() }),
    },
    'POST /webhooks/app-store': { signedPayload: 'a.b.c' },
    'POST /webhooks/play': { message: { data: 'e30=' } },
  };
  const id = route.path.startsWith('/templates') ? templateId : story.id;
  const url = route.path.includes('/media/')
    ? await getMediaUrl(client, 'upload', story.id)
    : route.path.replace(/\{\w+\}/g, id);
  return { client, url, body: bodies[route.name] };
}

async function checkEveryRoute(checkRoute: (route: Route, request: ValidRequest) => Promise<void>): Promise<void> {
  const server = await createTestServer();
  const template = await publishTemplate(await createSignedInClient(server, { contentRulesAccepted: true }));
  for (const route of await listRoutes(server)) {
    await checkRoute(route, await createValidRequest(server, route, template.id));
  }
}

function expectNoServerError(route: Route, response: TestResponse): void {
  expect(response.status, route.name).toBeLessThan(500);
}

test('no route responds 500 to a body with a hostile value', async () => {
  await checkEveryRoute(async (route, { client, url, body }) => {
    expect(body !== undefined, `${route.name} has an example body`).toBe(route.hasBody);
    if (route.hasBody) {
      const replacers = listPartReplacers(body);
      const examples = replacers.flatMap((replacePart) =>
        HOSTILE_VALUES.map((value): [unknown] => [replacePart(value)]),
      );
      const randomBody = fc
        .tuple(fc.constantFrom(...replacers), fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }))
        .map(([replacePart, value]) => replacePart(value));
      const property = fc.property(randomBody, async (mutatedBody) => {
        expectNoServerError(route, await client.request(route.method, url, mutatedBody));
      });
      await fc.assert(property, { seed: SEED, examples, numRuns: examples.length + 20 });
    }
  });
});

test('no route responds 500 to a body that cannot be parsed', async () => {
  await checkEveryRoute(async (route, { client, url }) => {
    for (const body of route.method === 'GET' ? [] : MALFORMED_BODIES) {
      for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
        expectNoServerError(route, await client.request(route.method, url, body, { 'content-type': contentType }));
      }
    }
  });
});

test('no route responds 500 to a hostile path or query', async () => {
  await checkEveryRoute(async (route, { client }) => {
    const property = fc.property(
      hostileUrlPart,
      fc.constantFrom('query', 'cursor', 'expires'),
      async (part, parameterName) => {
        const url = `${route.path.replace(/\{\w+\}/g, part)}?${parameterName}=${part}`;
        expectNoServerError(route, await client.request(route.method, url));
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: route.method === 'GET' ? 30 : 10 });
  });
});

test('every route refuses an oversize body with 413', async () => {
  const body = Buffer.alloc(3_100_000, '[');

  await checkEveryRoute(async (route, { client, url }) => {
    if (route.method !== 'GET') {
      expect((await client.request(route.method, url, body)).status, route.name).toBe(413);
    }
  });
});
