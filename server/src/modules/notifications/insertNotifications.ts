import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from '../../db/database.ts';
import { defineRawStatement } from '../../db/preparedStatements.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { users } from '../users/tables.ts';
import { deliverPushesJob } from './deliverPushes.ts';
import { INBOX_RETENTION } from './tables.ts';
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

const toValue = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/** `for key share` skips a recipient who is being deleted, whose foreign key would fail the whole transaction. */
function defineInsertStatement(name: string, recipientCondition: SQL) {
  const isBroadcast = sql`${toValue('broadcastId', 'uuid')} is not null`;
  const now = toValue('now', 'timestamptz');
  return defineRawStatement<{ entryCount: number }>(
    name,
    sql`
    with entries as (
      insert into notifications (user_id, broadcast_id, topic, title, body, deep_link, sent_at, expires_at)
      select id, ${toValue('broadcastId', 'uuid')}, ${toValue('topic', 'text')}, ${toValue('title', 'jsonb')},
        ${toValue('body', 'jsonb')}, ${toValue('deepLink', 'text')}, ${now}, ${now} + ${INBOX_RETENTION}
      from ${users}
      where ${recipientCondition} and ${isSubscribedTo(sql.placeholder('topic'))}
      for key share
      returning id, user_id
    ), pushes as (
      insert into pending_pushes (notification_id, is_broadcast, due_at)
      select id, ${isBroadcast}, ${now} from entries
      where exists (select from devices where devices.user_id = entries.user_id)
      returning 1
    )
    select
      (select count(*)::int from entries) as "entryCount",
      (select (graphile_worker.add_job(${deliverPushesJob.name}, job_key => ${toValue('jobKey', 'text')})).id
        where exists (select from pushes)) as "jobId"`,
  );
}

const insertForStaff = defineInsertStatement('insert_staff_notifications', sql`${users.isStaff}`);
const insertForUsers = defineInsertStatement(
  'insert_user_notifications',
  sql`${users.id} = any(${toValue('recipients', 'uuid[]')})`,
);

/**
 * Writes an inbox entry for each subscriber among `recipients` (user ids, or all staff), a pending push for those with
 * a device, and the job that sends them. It is one statement because order placement holds stock locks while it runs.
 * Returns the number of inbox entries.
 */
export async function insertNotifications(
  executor: QueryExecutor,
  recipients: string[] | 'staff',
  { topic, title, body, deepLink, broadcastId }: NewNotifications,
  now: Date,
): Promise<number> {
  // Concurrent transactions that share a job key wait for each other, so only broadcasts use one.
  const jobKey = broadcastId ? deliverPushesJob.name : null;
  const insertEntries = recipients === 'staff' ? insertForStaff : insertForUsers;
  const rows = await insertEntries(executor, { recipients, topic, title, body, deepLink, broadcastId, jobKey, now });
  return getFirstRow(rows).entryCount;
}
