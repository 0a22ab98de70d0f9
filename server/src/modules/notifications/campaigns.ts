import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import type { Language } from '../../lib/language.ts';
import { users } from '../users/tables.ts';
import { startBroadcast } from './broadcasts.ts';
import type { Audience, Campaign, NewCampaign } from './schemas.ts';
import { broadcasts, type Broadcast } from './tables.ts';
import { isSubscribedTo, type MarketingTopic } from './topics.ts';

const DUPLICATE_WINDOW_MINUTES = 10;

function toCampaign(broadcast: Broadcast, language: Language): Campaign {
  return {
    ...broadcast,
    title: broadcast.title[language],
    body: broadcast.body[language],
    status: broadcast.completedAt ? 'sent' : 'sending',
  };
}

/** An identical campaign within DUPLICATE_WINDOW_MINUTES, from a double tap or a retry, returns the first one. */
export function sendCampaign({ database, clock }: ServerDependencies, campaign: NewCampaign): Promise<Campaign> {
  const { topic, deepLink } = campaign;
  const title = { tr: campaign.title, en: campaign.title };
  const body = { tr: campaign.body, en: campaign.body };

  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rampa.campaigns'))`);
    const now = clock.now();
    const [duplicate] = await transaction
      .select()
      .from(broadcasts)
      .where(
        and(
          gt(broadcasts.createdAt, subMinutes(now, DUPLICATE_WINDOW_MINUTES)),
          eq(broadcasts.topic, topic),
          eq(broadcasts.title, title),
          eq(broadcasts.body, body),
          deepLink ? eq(broadcasts.deepLink, deepLink) : isNull(broadcasts.deepLink),
        ),
      );
    return toCampaign(duplicate ?? (await startBroadcast(transaction, { topic, title, body, deepLink }, now)), 'tr');
  });
}

/** Lists every broadcast, including the announcements of new products and sales. */
export async function listCampaigns(
  { database }: ServerDependencies,
  language: Language,
  cursor?: string,
): Promise<Page<Campaign>> {
  const rows = await database
    .select()
    .from(broadcasts)
    .where(isBeforeCursor(broadcasts.createdAt, broadcasts.id, cursor))
    .orderBy(desc(broadcasts.createdAt), desc(broadcasts.id))
    .limit(PAGE_SIZE + 1);
  const campaigns = rows.map((row) => toCampaign(row, language));
  return createPage(campaigns, (campaign) => [campaign.createdAt, campaign.id]);
}

export async function countAudience({ database }: ServerDependencies): Promise<Audience> {
  const countSubscribers = (topic: MarketingTopic) =>
    sql`count(*) filter (where ${isSubscribedTo(topic)})`.mapWith(Number);
  const rows = await database
    .select({
      products: countSubscribers('products'),
      discounts: countSubscribers('discounts'),
      campaigns: countSubscribers('campaigns'),
    })
    .from(users);
  return getFirstRow(rows);
}
