import type { FakeServices } from '../fakes/create-fake-services.ts';

type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

/** Passes the device's next request for `path` through `intercept`. */
export function interceptNextRequest(services: FakeServices, path: string, intercept: Interceptor): void {
  const { fetch } = services;
  services.fetch = (input, init) => {
    if (new URL(String(input)).pathname !== path) {
      return fetch(input, init);
    }
    services.fetch = fetch;
    return intercept(() => fetch(input, init));
  };
}

/** The server handles the next request for `path`, and the device gets a network error. */
export function dropNextResponse(services: FakeServices, path: string): void {
  interceptNextRequest(services, path, async (sendRequest) => {
    await sendRequest();
    throw new Error(`fetch failed: the response for ${path} was dropped`);
  });
}
