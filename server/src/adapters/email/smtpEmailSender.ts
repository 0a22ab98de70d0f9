import { createTransport } from 'nodemailer';
import type { SmtpConfig } from '../../config.ts';
import type { EmailSender } from './EmailSender.ts';

export function createSmtpEmailSender({ url, from }: SmtpConfig): EmailSender {
  const transport = createTransport(url);
  return {
    async send({ recipient, subject, text }) {
      await transport.sendMail({ from, to: recipient, subject, text });
    },
  };
}
