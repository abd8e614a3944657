import type { Mailer, MailMessage } from '@social-story/server/modules/auth/mailer.ts';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }

  getLatestCode(email: string): string {
    const code = this.messages.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
    if (code === undefined) {
      throw new Error(`no code was sent to email ${email}`);
    }
    return code;
  }
}
