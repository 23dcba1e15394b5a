import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(SMTP_URL, { from: { name: 'Bluewren', address: MAIL_FROM } });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
