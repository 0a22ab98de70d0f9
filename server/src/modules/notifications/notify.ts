import type { QueryExecutor } from '../../db/database.ts';
import { insertNotifications, type NotificationContent } from './insertNotifications.ts';
import type { Topic } from './topics.ts';

// Call these within the transaction of the change that they report. Each is one round trip.

/** Does nothing when the user has turned `topic` off or is deleted. */
export async function notifyUser(
  executor: QueryExecutor,
  { userId, ...content }: NotificationContent & { userId: string; topic: Topic },
  now: Date,
): Promise<void> {
  await insertNotifications(executor, [userId], content, now);
}

export async function notifyUsers(
  executor: QueryExecutor,
  { userIds, ...content }: NotificationContent & { userIds: string[]; topic: Topic },
  now: Date,
): Promise<void> {
  await insertNotifications(executor, userIds, content, now);
}

export async function notifyStaff(executor: QueryExecutor, content: NotificationContent, now: Date): Promise<void> {
  await insertNotifications(executor, 'staff', { ...content, topic: 'staff' }, now);
}
