import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from '../../db/database.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { users } from '../users/tables.ts';
import { deliverPushesJob } from './deliverPushes.ts';
import { isSubscribedTo, type Topic } from './topics.ts';

export interface NotificationContent {
  title: LocalizedText;
  body: LocalizedText;
  /** The screen that a tap opens, such as `rampa://orders/ID`. */
  deepLink?: string | null;
}

interface NewNotifications extends NotificationContent {
  topic: Topic;
  broadcastId?: string;
}

/**
 * Writes an inbox entry for each subscriber that matches `recipientCondition` (a condition on `users`), a pending push
 * for those with a device, and the job that sends them. It is one statement because order placement holds stock locks
 * while it runs. Returns the number of inbox entries.
 */
export async function insertNotifications(
  executor: QueryExecutor,
  recipientCondition: SQL,
  { topic, title, body, deepLink = null, broadcastId }: NewNotifications,
  now: Date,
): Promise<number> {
  const isBroadcast = broadcastId !== undefined;
  // Concurrent transactions that share a job key wait for each other, so only broadcasts use one.
  const jobKey = isBroadcast ? deliverPushesJob.name : null;

  const result = await executor.execute<{ entryCount: number }>(sql`
    with entries as (
      insert into notifications (user_id, broadcast_id, topic, title, body, deep_link, sent_at)
      select id, ${broadcastId ?? null}::uuid, ${topic}, ${JSON.stringify(title)}::jsonb,
        ${JSON.stringify(body)}::jsonb, ${deepLink}, ${now}::timestamptz
      from ${users}
      where ${recipientCondition} and ${isSubscribedTo(topic)}
      returning id, user_id
    ), pushes as (
      insert into pending_pushes (notification_id, is_broadcast, due_at)
      select id, ${isBroadcast}::boolean, ${now}::timestamptz from entries
      where exists (select from devices where devices.user_id = entries.user_id)
      returning 1
    )
    select
      (select count(*)::int from entries) as "entryCount",
      (select (graphile_worker.add_job(${deliverPushesJob.name}, job_key => ${jobKey}::text)).id
        where exists (select from pushes)) as "jobId"`);
  return getFirstRow(result.rows).entryCount;
}
