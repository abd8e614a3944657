import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { z } from 'zod';
import { startAcceptanceServer } from '../app/setup/start-acceptance-server.ts';
import { PLACEHOLDER_API_URL } from './open-preview.ts';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Exports the browser preview, serves it, and starts a real server for it. Returns the teardown. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  await promisify(execFile)('npm', ['run', 'export:web', '--workspace', 'dev/mobile'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL },
  });
  const serveFiles = sirv(path.join(REPOSITORY_DIRECTORY, 'dev/mobile/dist'), { single: true });
  const fileServer = createServer(serveFiles).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const { port } = z.object({ port: z.number() }).parse(fileServer.address());
  const apiServer = await startAcceptanceServer(REPOSITORY_DIRECTORY);

  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${port}`;
  process.env.TEST_API_URL = apiServer.url;
  process.env.TEST_MAIL_INBOX_URL = apiServer.mailInboxUrl;

  return async () => {
    fileServer.close();
    await apiServer.stop();
  };
}
