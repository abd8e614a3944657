import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface MockRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface MockResponse {
  status?: number;
  /** A string is sent as it is, any other value as JSON. */
  body: unknown;
}

export interface MockServer {
  url: string;
  port: number;
  httpServer: Server;
  requests: MockRequest[];
}

/** An HTTP server on a loopback port. It closes when the test ends. */
export async function startMockServer(
  handleRequest: (request: MockRequest) => MockResponse | Promise<MockResponse> = () => ({ body: {} }),
): Promise<MockServer> {
  const requests: MockRequest[] = [];
  const httpServer = createServer(async (incoming, outgoing) => {
    const request = { url: incoming.url ?? '', headers: incoming.headers, body: await text(incoming) };
    requests.push(request);
    const { status = 200, body } = await handleRequest(request);
    outgoing.writeHead(status, { 'content-type': 'application/json' });
    outgoing.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });
  const address = httpServer.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`address ${address} has no port`);
  }
  return { url: `http://127.0.0.1:${address.port}`, port: address.port, httpServer, requests };
}

/** Stands in for a service that is down: it resets every connection. */
export async function startUnavailableServer(): Promise<MockServer> {
  const server = await startMockServer();
  server.httpServer.on('connection', (socket) => socket.resetAndDestroy());
  return server;
}
