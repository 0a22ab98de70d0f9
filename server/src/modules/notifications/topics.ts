import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { users } from '../users/tables.ts';

/** The topics that require opt-in; only these can be broadcast. */
export const MARKETING_TOPICS = ['products', 'discounts', 'campaigns'] as const;

/** `spots` and `staff` follow from the recipient's own request or role, so they have no preference. */
export const TOPICS = [...MARKETING_TOPICS, 'orders', 'spots', 'staff'] as const;

export type MarketingTopic = (typeof MARKETING_TOPICS)[number];
export type Topic = (typeof TOPICS)[number];

/** A condition on `users`: the topic is not turned off and the account is not awaiting deletion. */
export function isSubscribedTo(topic: Topic | Placeholder): SQL {
  return sql`(${users.deletionRequestedAt} is null and coalesce((${users.notifPrefs} ->> ${topic}::text)::boolean, true))`;
}
