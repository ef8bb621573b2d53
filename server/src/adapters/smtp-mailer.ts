import nodemailer from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: senderAddress });
    },
  };
}
