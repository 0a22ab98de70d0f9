import type { ServerDependencies } from '../../dependencies.ts';
import type { User } from '../users/tables.ts';

interface ShopperMessage {
  subject: string;
  /** The whole SMS, and the start of the email. */
  summary: string;
  /** Sent by email only. */
  appendix?: string;
}

/** Sends a message that the law requires on a durable medium: by email, or by SMS to a user without one. */
export async function sendShopperMessage(
  { emailSender, smsSender }: ServerDependencies,
  { email, phone }: Pick<User, 'email' | 'phone'>,
  { subject, summary, appendix }: ShopperMessage,
): Promise<void> {
  if (email) {
    await emailSender.send({ recipient: email, subject, text: appendix ? `${summary}\n\n${appendix}` : summary });
  } else if (phone) {
    await smsSender?.send({ recipient: phone, text: `Rampa: ${summary}` });
  }
}
