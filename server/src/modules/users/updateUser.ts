import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { lockUser } from './lockUser.ts';
import type { UserChanges } from './schemas.ts';
import { CONSENT_TOPICS, consentChanges, users, type User } from './tables.ts';

/** Increase it when the app's description of a notification topic changes its meaning. */
const CONSENT_TEXT_VERSION = 1;

export function updateUser(
  { database, clock }: ServerDependencies,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const notifPrefs = { ...user.notifPrefs, ...changes.notifPrefs };
    const consentRows = CONSENT_TOPICS.filter((topic) => notifPrefs[topic] !== user.notifPrefs[topic]).map((topic) => ({
      userId,
      topic,
      isEnabled: notifPrefs[topic],
      textVersion: CONSENT_TEXT_VERSION,
      createdAt: clock.now(),
    }));
    if (consentRows.length > 0) await transaction.insert(consentChanges).values(consentRows);

    return getFirstRow(
      await transaction
        .update(users)
        .set({ ...changes, notifPrefs })
        .where(eq(users.id, userId))
        .returning(),
    );
  });
}
