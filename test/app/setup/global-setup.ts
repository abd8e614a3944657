import { startAcceptanceServer, type AcceptanceServer } from './start-acceptance-server.ts';

declare global {
  /** Jest's only channel from the global set-up to the global teardown. */
  var acceptanceServer: AcceptanceServer;
}

export default async function setUpServer({ rootDir }: { rootDir: string }): Promise<void> {
  globalThis.acceptanceServer = await startAcceptanceServer(rootDir);
  process.env.TEST_API_URL = globalThis.acceptanceServer.url;
  process.env.TEST_MAIL_INBOX_URL = globalThis.acceptanceServer.mailInboxUrl;
}
