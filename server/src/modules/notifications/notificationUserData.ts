import { desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { localizedColumns } from './localizedColumns.ts';
import { devices, notifications } from './tables.ts';

export async function exportNotificationData(executor: QueryExecutor, userId: string) {
  const { topic, sentAt, read } = notifications;
  return {
    notifications: await executor
      .select({ topic, ...localizedColumns, sentAt, read })
      .from(notifications)
      .where(eq(notifications.userId, userId))
      .orderBy(desc(sentAt)),
    devices: await executor
      .select({ platform: devices.platform, registeredAt: devices.registeredAt })
      .from(devices)
      .where(eq(devices.userId, userId)),
  };
}
