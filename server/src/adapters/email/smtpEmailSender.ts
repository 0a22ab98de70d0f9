import { createTransport } from 'nodemailer';
import type { SmtpConfig } from '../../config.ts';
import { isLoopbackUrl } from '../isLoopbackUrl.ts';
import type { EmailSender } from './EmailSender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
const CONNECTION_ERROR_CODES = ['ESOCKET', 'ETLS'];

interface SmtpOptions {
  /** Applies to each step of the SMTP dialogue. */
  timeoutMs?: number;
  /** Replaces Node's trusted certificate authorities. */
  ca?: string;
}

/** The mail server's reply can quote the recipient, so `error.message` is kept for a connection error only. */
function throwRedactedError({
  code = '',
  responseCode,
  message,
}: Error & { code?: string; responseCode?: number }): never {
  const reason = CONNECTION_ERROR_CODES.includes(code) ? `: ${message}` : '';
  throw new Error(`SMTP delivery failed with code ${code}, responseCode ${responseCode ?? 'none'}${reason}`);
}

/** Requires TLS with a valid certificate; only a mail server on this host may lack STARTTLS. */
export function createSmtpEmailSender(
  { url, from }: SmtpConfig,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ca }: SmtpOptions = {},
): EmailSender {
  const transport = createTransport({
    url,
    requireTLS: !isLoopbackUrl(url),
    tls: { ca },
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
