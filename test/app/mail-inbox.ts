import { randomUUID } from 'node:crypto';
import { maxBy } from 'es-toolkit';
import { z } from 'zod';

const messagesSchema = z.array(
  z.object({ to: z.array(z.object({ address: z.string() })), subject: z.string(), time: z.coerce.date() }),
);

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** The code in the newest message that the test server sent to `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const response = await (globalThis.nodeFetch ?? fetch)(`${process.env.TEST_MAIL_INBOX_URL}/api/email`);
  const messages = messagesSchema.parse(await response.json()).filter(({ to }) => to[0]?.address === email);
  const code = maxBy(messages, ({ time }) => time.getTime())?.subject.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`The inbox has no sign-in code for ${email}`);
  }
  return code;
}
