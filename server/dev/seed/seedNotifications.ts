import { subDays } from 'date-fns/subDays';
import { minutesInDay } from 'date-fns/constants';
import { inArray, lt } from 'drizzle-orm';
import { sendBroadcastBatchJob, startBroadcast } from '../../src/modules/notifications/broadcasts.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { users } from '../../src/modules/users/tables.ts';
import type { SeedContext } from './seedContext.ts';

const UNREAD_DAY_COUNT = 2;

const BROADCASTS = [
  {
    ageDays: 9,
    topic: 'products',
    title: { tr: 'Anadolu serisi geldi', en: 'The Anatolia series is here' },
    body: {
      tr: 'İznik lalesi, kilim ve nazar: yeni tahtalar sınırlı sayıda.',
      en: 'İznik tulips, kilims and the evil eye: new decks in a limited run.',
    },
    deepLink: 'rampa://catalog?category=deck',
  },
  {
    ageDays: 4,
    topic: 'campaigns',
    title: { tr: '₺1.500 üzeri kargo bedava', en: 'Free shipping from ₺1.500' },
    body: {
      tr: 'Setini tek siparişte tamamla, kargo bizden olsun.',
      en: 'Complete your set-up in one order and shipping is on us.',
    },
    deepLink: 'rampa://catalog',
  },
  {
    ageDays: 1,
    topic: 'discounts',
    title: { tr: 'Tekerlerde indirim', en: 'Wheels on sale' },
    body: { tr: 'Seçili tekerlerde fiyatlar düştü.', en: 'Prices are down on selected wheels.' },
    deepLink: 'rampa://catalog?category=wheels',
  },
] as const;

/** Subscribes the demo customers to every topic, sends them past campaigns, and marks old entries read. */
export async function seedNotifications({ dependencies, shopper, customers }: SeedContext): Promise<void> {
  const { database, clock } = dependencies;
  const subscriberIds = [shopper, ...customers].map((user) => user.id);
  await database
    .update(users)
    .set({ notifPrefs: { products: true, discounts: true, campaigns: true, orders: true } })
    .where(inArray(users.id, subscriberIds));

  for (const { ageDays, ...content } of BROADCASTS) {
    clock.reset();
    clock.advanceMinutes(-ageDays * minutesInDay);
    const { id } = await database.transaction((transaction) => startBroadcast(transaction, content, clock.now()));
    await sendBroadcastBatchJob.run({ broadcastId: id }, dependencies);
  }

  clock.reset();
  await database
    .update(notifications)
    .set({ read: true })
    .where(lt(notifications.sentAt, subDays(clock.now(), UNREAD_DAY_COUNT)));
}
