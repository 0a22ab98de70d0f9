import type { ServerDependencies } from '../../dependencies.ts';
import type { Identifier } from '../users/identifier.ts';

/** An SMS holds only `headline`; an email has it as its subject and first line. */
export async function sendMessage(
  { emailSender, smsSender }: ServerDependencies,
  { kind, value: recipient }: Identifier,
  { headline, details }: { headline: string; details: string },
): Promise<void> {
  if (kind === 'email') await emailSender.send({ recipient, subject: headline, text: `${headline}\n\n${details}` });
  else await smsSender?.send({ recipient, text: headline });
}
