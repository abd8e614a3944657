import { randomBytes } from 'node:crypto';
import type { FakeNetwork } from './fake-network.ts';

declare global {
  /** Node's `fetch`, exposed by the jest environment because the preset replaces the global one with a stub. */
  var nodeFetch: typeof fetch | undefined;
}

export interface RecordedRequest {
  method: string;
  /** The URL's pathname, without the query. */
  path: string;
  /** Parsed if the request is JSON, otherwise as passed to `fetch`. */
  body: unknown;
}

/** The real `fetch` as one device sees it. Every attempt is appended to `requests`, offline too. */
export function createFakeFetch(network: FakeNetwork, requests: RecordedRequest[]): typeof fetch {
  const realFetch = globalThis.nodeFetch ?? fetch;
  // A distinct address per device keeps parallel tests out of each other's per-IP rate limits.
  const ipAddress = `10.${randomBytes(3).join('.')}`;

  return async (input, init = {}) => {
    const url = String(input);
    const headers = new Headers(init.headers);
    headers.set('X-Forwarded-For', ipAddress);
    const isJson = headers.get('Content-Type')?.startsWith('application/json');
    requests.push({
      method: init.method ?? 'GET',
      path: new URL(url).pathname,
      body: isJson && typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
    });
    if (!network.isOnline) {
      throw new Error('fetch failed: the fake network is offline');
    }
    return realFetch(url, { ...init, headers: Object.fromEntries(headers) });
  };
}
