import { createTransport, type Transporter } from 'nodemailer';
import type { Mailer, MailMessage } from '../modules/auth/mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  readonly #transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    this.#transporter = createTransport(
      {
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.#transporter.sendMail(message);
  }
}
