import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const messagesSchema = z.array(
  z.object({ id: z.string(), to: z.array(z.object({ address: z.string() })), subject: z.string() }),
);

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns the code that the test server sent to `email`, and deletes its message so that it is not read twice. */
export async function readSignInCode(email: string): Promise<string> {
  const realFetch = globalThis.nodeFetch ?? fetch;
  const messagesUrl = `${process.env.TEST_MAIL_INBOX_URL}/api/email`;
  const response = await realFetch(messagesUrl);
  const message = messagesSchema.parse(await response.json()).find(({ to }) => to[0]?.address === email);
  const code = message?.subject.match(/\d{6}/)?.[0];
  if (!message || code === undefined) {
    throw new Error(`The inbox has no sign-in code for ${email}`);
  }
  await realFetch(`${messagesUrl}/${message.id}`, { method: 'DELETE' });
  return code;
}
