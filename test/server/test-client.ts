import { randomBytes, randomUUID } from 'node:crypto';
import { accountSchema, type Account, type AccountUpdate } from '@social-story/core/api/account.ts';
import { sessionSchema, type Session } from '@social-story/core/api/auth.ts';
import type { FakeMailer } from './fake-mailer.ts';

type RequestHeaders = Record<string, string>;

export interface TestResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed if the response is JSON, otherwise its text. */
  body: unknown;
}

export function parseBody<Body>(response: TestResponse, schema: { parse: (body: unknown) => Body }): Body {
  if (response.status >= 300) {
    throw new Error(`status is ${response.status}, expected 2xx: ${response.bytes.toString()}`);
  }
  return schema.parse(response.body);
}

export function countStatuses(responses: TestResponse[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Starts `count` operations at once. */
export function runInParallel<Result>(count: number, operation: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** An anonymous HTTP client with its own IP address. */
export class TestClient {
  readonly #serverUrl: string;
  readonly defaultHeaders: RequestHeaders = { 'x-forwarded-for': `10.${randomBytes(3).join('.')}` };

  constructor(server: { url: string }) {
    this.#serverUrl = server.url;
  }

  /** A Buffer `body` is sent as it is, any other as JSON. */
  async request(method: string, path: string, body?: unknown, headers?: RequestHeaders): Promise<TestResponse> {
    const response = await fetch(this.#serverUrl + path, {
      method,
      headers: {
        ...this.defaultHeaders,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  get(path: string, headers?: RequestHeaders): Promise<TestResponse> {
    return this.request('GET', path, undefined, headers);
  }

  post(path: string, body?: unknown, headers?: RequestHeaders): Promise<TestResponse> {
    return this.request('POST', path, body, headers);
  }

  patch(path: string, body: unknown): Promise<TestResponse> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<TestResponse> {
    return this.request('DELETE', path);
  }
}

export class SignedInClient extends TestClient {
  readonly session: Session;
  readonly accountId: string;

  constructor(server: { url: string }, session: Session) {
    super(server);
    this.session = session;
    this.accountId = session.account.id;
    this.defaultHeaders.authorization = `Bearer ${session.token}`;
  }

  async getAccount(): Promise<Account> {
    return parseBody(await this.get('/account'), accountSchema);
  }
}

/** Signs in by email code, with a new address unless `email` is given, and applies the account settings. */
export async function createSignedInClient(
  server: { url: string; mailer: FakeMailer },
  { email = `${randomUUID()}@example.com`, ...settings }: AccountUpdate & { email?: string } = {},
): Promise<SignedInClient> {
  const anonymousClient = new TestClient(server);
  await anonymousClient.post('/auth/request', { email });
  const response = await anonymousClient.post('/auth/verify', { email, code: server.mailer.getLatestCode(email) });
  const client = new SignedInClient(server, parseBody(response, sessionSchema));
  if (Object.keys(settings).length > 0) {
    parseBody(await client.patch('/account', settings), accountSchema);
  }
  return client;
}

export async function createDeviceClient(
  server: { url: string },
  deviceSecret: string = randomUUID(),
): Promise<SignedInClient> {
  const response = await new TestClient(server).post('/auth/device', { deviceSecret });
  return new SignedInClient(server, parseBody(response, sessionSchema));
}
