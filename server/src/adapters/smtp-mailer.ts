import nodemailer from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Connects and authenticates without sending a message. */
export async function checkSmtpConnection(smtpUrl: string): Promise<void> {
  await nodemailer.createTransport(smtpUrl).verify();
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: senderAddress });
    },
  };
}
