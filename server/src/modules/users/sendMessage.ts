import type { ServerDependencies } from '../../dependencies.ts';
import type { User } from './tables.ts';

interface Message {
  /** The whole SMS, and the start of the email. */
  summary: string;
  /** Defaults to `summary`. */
  subject?: string;
  /** Sent by email only. */
  details?: string;
}

/** Sends `message` by email, or by SMS to a recipient without an email. */
export async function sendMessage(
  { emailSender, smsSender }: ServerDependencies,
  { email, phone }: Partial<Pick<User, 'email' | 'phone'>>,
  { summary, subject = summary, details }: Message,
): Promise<void> {
  if (email)
    await emailSender.send({ recipient: email, subject, text: details ? `${summary}\n\n${details}` : summary });
  else if (phone) await smsSender?.send({ recipient: phone, text: summary });
}
