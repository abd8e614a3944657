import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';

const addressesSchema = z.object({ url: z.url(), mailInboxUrl: z.url() });

export interface AcceptanceServer extends z.infer<typeof addressesSchema> {
  /** Resolves once the process has dropped its database and exited. */
  stop(): Promise<void>;
}

/** Runs the real server, with a database and a mail inbox of its own, in a child process. */
export async function startAcceptanceServer(repositoryDirectory: string): Promise<AcceptanceServer> {
  const entryPath = path.join(repositoryDirectory, 'test/server/acceptance-server.ts');
  const child = fork(entryPath, { execArgv: [] });
  const exit = once(child, 'exit');
  const message = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`${entryPath} exited with code ${exitCode} before listening`)));
  });
  return {
    ...addressesSchema.parse(message),
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
