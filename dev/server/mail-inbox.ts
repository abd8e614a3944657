import { describeCause, StartupError } from '@social-story/server/process/startup-error.ts';
import { MailDev } from 'maildev';

const HOST = '127.0.0.1';

export interface MailInbox {
  /** The web page. `GET /api/email` lists the messages as JSON. */
  url: string;
  smtpUrl: string;
  addMessageListener: (listener: (recipient: string, subject: string) => void) => void;
  close: () => Promise<void>;
}

/** A local SMTP server that delivers nothing and keeps the messages in `mailDirectory`. */
export async function startMailInbox(webPort: number, mailDirectory: string): Promise<MailInbox> {
  const mailDev = new MailDev({ ip: HOST, smtp: 0, webIp: HOST, web: webPort, mailDirectory, silent: true });
  const { smtp, api } = await mailDev.start().catch((error: unknown) => {
    throw new StartupError(
      `Cannot start the mail inbox (${describeCause(error)}). Set MAIL_INBOX_PORT to a free port.`,
    );
  });
  return {
    url: `http://${HOST}:${api?.getPort()}`,
    smtpUrl: `smtp://${HOST}:${smtp.getPort()}?ignoreTLS=true`,
    addMessageListener: (listener) => smtp.on('new', ({ to, subject }) => listener(to[0]?.address ?? '', subject)),
    close: () => mailDev.stop(),
  };
}
