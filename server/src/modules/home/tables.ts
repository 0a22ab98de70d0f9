import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../db/columns.ts';
import { media } from '../media/tables.ts';
import type { BannerTarget } from './bannerTarget.ts';

export const banners = pgTable(
  'banners',
  {
    id: createIdColumn(),
    position: integer().notNull(),
    imageId: uuid()
      .notNull()
      .references(() => media.id),
    eyebrow: text().notNull(),
    title: text().notNull(),
    subtitle: text().notNull(),
    // With an empty `englishTitle`, the Turkish texts are shown in both languages.
    englishEyebrow: text().notNull(),
    englishTitle: text().notNull(),
    englishSubtitle: text().notNull(),
    target: jsonb().$type<BannerTarget>().notNull(),
    startsAt: createTimestampColumn().notNull(),
    /** Exclusive; null shows the banner until it is deleted. */
    endsAt: createTimestampColumn(),
  },
  (table) => [check('banners_dates_check', sql`${table.startsAt} < ${table.endsAt}`), index().on(table.imageId)],
);
