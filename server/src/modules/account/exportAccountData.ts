import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { listAddresses } from '../addresses/manageAddresses.ts';
import { sessions } from '../auth/tables.ts';
import { exportFavouriteData } from '../favourites/exportFavouriteData.ts';
import { exportNotificationData } from '../notifications/notificationUserData.ts';
import { exportOrderData } from '../orders/orderUserData.ts';
import { exportSpotData } from '../spots/spotUserData.ts';
import { consentChanges, type User } from '../users/tables.ts';
import { exportUserLikes } from '../videos/userLikes.ts';

const EXPORT_LIMIT = { name: 'exports_per_user', maxCount: 10, windowSeconds: 3600 };

export async function exportAccountData(dependencies: ServerDependencies, user: User) {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, { ...EXPORT_LIMIT, subject: user.id });
  return {
    exportedAt: clock.now(),
    user,
    identifierAdditions: { email: user.emailAddedAt, phone: user.phoneAddedAt },
    addresses: await listAddresses(database, user.id),
    sessions: await database
      .select({ createdAt: sessions.createdAt, lastUsedAt: sessions.lastUsedAt })
      .from(sessions)
      .where(eq(sessions.userId, user.id)),
    consentChanges: await database
      .select()
      .from(consentChanges)
      .where(eq(consentChanges.userId, user.id))
      .orderBy(consentChanges.createdAt),
    videoLikes: await exportUserLikes(database, user.id),
    ...(await exportOrderData(database, user.id)),
    ...(await exportFavouriteData(database, user.id)),
    ...(await exportSpotData(dependencies, user.id)),
    ...(await exportNotificationData(database, user.id)),
  };
}
