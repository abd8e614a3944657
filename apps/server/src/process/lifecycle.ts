import type { FastifyInstance } from 'fastify';
import { describeCause, StartupError } from './startup-error.ts';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Returns the server's URL. */
export async function startListening(app: FastifyInstance, host: string, port: number): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    throw new StartupError(`Cannot listen on ${host}:${port} (${describeCause(error)}). Set PORT to a free port.`);
  }
}

/** Stops accepting connections, and resolves when the requests in flight have their responses. */
export async function drainApp(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now. The others would stay open until their keep-alive timeout.
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  try {
    await app.close();
  } finally {
    clearInterval(timer);
  }
}

export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}
