import type { Mailer, MailMessage } from '../src/adapters/smtp-mailer.ts';

export interface FakeMailer extends Mailer {
  /** Returns the messages sent to `recipient`, newest first. */
  getMessages(recipient: string): MailMessage[];
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    async sendMail(message) {
      messages.unshift(message);
      onMessage?.(message);
    },
    getMessages: (recipient) => messages.filter(({ to }) => to === recipient),
  };
}
