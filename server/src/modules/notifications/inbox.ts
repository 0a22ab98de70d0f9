import { and, count, desc, eq, getTableColumns, inArray, lte, not } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import type { Sweep } from '../../jobs/defineJob.ts';
import { localizedColumns } from './localizedColumns.ts';
import type { Notification } from './schemas.ts';
import { notifications } from './tables.ts';

/** The badge shows "99+" from here on, so counting further is wasted work. */
const MAX_UNREAD_COUNT = 100;
/** The entries of a broadcast expire together; later sweeps delete the rest. */
const EXPIRY_BATCH_SIZE = 10_000;

const isUnreadBy = (userId: string) => and(eq(notifications.userId, userId), not(notifications.read));

export async function listNotifications(
  { database }: ServerDependencies,
  userId: string,
  cursor?: string,
): Promise<Page<Notification>> {
  const rows = await database
    .select({ ...getTableColumns(notifications), ...localizedColumns })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isBeforeCursor(notifications.sentAt, notifications.id, cursor)))
    .orderBy(desc(notifications.sentAt), desc(notifications.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.sentAt, row.id]);
}

export async function countUnreadNotifications({ database }: ServerDependencies, userId: string) {
  const unread = database
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(isUnreadBy(userId))
    .limit(MAX_UNREAD_COUNT)
    .as('unread');
  return getFirstRow(await database.select({ unreadCount: count() }).from(unread));
}

export async function markNotificationRead({ database }: ServerDependencies, userId: string, id: string) {
  const { rowCount } = await database
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, id), eq(notifications.userId, userId)));
  if (rowCount === 0) throw createNotFoundError('notification', id);
}

export async function markAllNotificationsRead({ database }: ServerDependencies, userId: string) {
  await database.update(notifications).set({ read: true }).where(isUnreadBy(userId));
}

export const deleteExpiredNotifications: Sweep = async ({ database, clock }) => {
  const expiredIds = database
    .select({ id: notifications.id })
    .from(notifications)
    .where(lte(notifications.expiresAt, clock.now()))
    .limit(EXPIRY_BATCH_SIZE)
    .for('update', { skipLocked: true });
  await database.delete(notifications).where(inArray(notifications.id, expiredIds));
};
