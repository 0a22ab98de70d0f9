import { createTransport } from 'nodemailer';
import type { SmtpConfig } from '../../config.ts';
import type { EmailSender } from './EmailSender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The mail server's reply can quote the recipient, so only the codes of `error` are kept for the log. */
function throwRedactedError(error: { code?: string; responseCode?: number }): never {
  throw new Error(`SMTP delivery failed with code ${error.code}, responseCode ${error.responseCode ?? 'none'}`);
}

/** Requires TLS unless the mail server is on this host. `timeoutMs` applies to each step of the SMTP dialogue. */
export function createSmtpEmailSender({ url, from }: SmtpConfig, timeoutMs = DEFAULT_TIMEOUT_MS): EmailSender {
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(url).hostname),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ recipient, subject, text }) {
      await transport.sendMail({ from, to: recipient, subject, text }).catch(throwRedactedError);
    },
  };
}
