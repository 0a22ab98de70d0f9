import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { idField } from '../../http/fields.ts';
import { defineJob } from '../../jobs/defineJob.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { IDENTIFIER_KINDS, type IdentifierKind } from '../users/identifier.ts';
import { sendMessage } from '../users/sendMessage.ts';
import { users, type User } from '../users/tables.ts';
import { ADDED_IDENTIFIER_DELAY_DAYS } from './reauthentication.ts';

// A notice does not name the new identifier, because the previous number can already belong to someone else.
const ADDITION_HEADLINES: Record<IdentifierKind, LocalizedText> = {
  email: { tr: 'Rampa hesabına bir e-posta adresi eklendi', en: 'An email address was added to your Rampa account' },
  phone: { tr: 'Rampa hesabına bir telefon numarası eklendi', en: 'A phone number was added to your Rampa account' },
};
const ADDITION_ADVICE: LocalizedText = {
  tr: `Sen eklemediysen ${ADDED_IDENTIFIER_DELAY_DAYS} gün içinde Profil'den değiştir; diğer cihazlardaki oturumlar kapanır.`,
  en: `If it wasn't you, change it in Profile within ${ADDED_IDENTIFIER_DELAY_DAYS} days; that signs out other devices.`,
};
const REPLACEMENT_HEADLINES: Record<IdentifierKind, LocalizedText> = {
  email: { tr: 'Rampa hesabının e-posta adresi değişti', en: 'The email address of your Rampa account was changed' },
  phone: { tr: 'Rampa hesabının telefon numarası değişti', en: 'The phone number of your Rampa account was changed' },
};
const REPLACEMENT_ADVICE: LocalizedText = {
  tr: 'Sen değiştirmediysen uygulamadaki İletişim sayfasından hemen bize ulaş.',
  en: "If it wasn't you, reach us right away from Contact in the app.",
};

const createNotice = (headline: string, advice: string) => ({ subject: headline, summary: `${headline}. ${advice}` });

/** Notifies the identifier that the account had before `addedKind` was added. */
export const sendAdditionNoticeJob = defineJob({
  name: 'sendIdentifierAdditionNotice',
  payload: z.object({ userId: idField, addedKind: z.enum(IDENTIFIER_KINDS) }),
  async run({ userId, addedKind }, dependencies) {
    const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
    if (!user) return;
    const notice = createNotice(ADDITION_HEADLINES[addedKind][user.language], ADDITION_ADVICE[user.language]);
    await sendMessage(dependencies, { ...user, [addedKind]: null }, notice);
  },
});

/** Notifies `previousUser[kind]`. Makes one attempt: a retry job would have to store the replaced identifier. */
export async function sendReplacementNotice(
  dependencies: ServerDependencies,
  previousUser: User,
  kind: IdentifierKind,
): Promise<void> {
  const { language } = previousUser;
  const notice = createNotice(REPLACEMENT_HEADLINES[kind][language], REPLACEMENT_ADVICE[language]);
  await sendMessage(dependencies, { [kind]: previousUser[kind] }, notice).catch((error: unknown) => {
    dependencies.logger.warn({ err: error, channel: kind }, 'replacement notice failed');
  });
}
