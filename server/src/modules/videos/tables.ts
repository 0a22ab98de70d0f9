import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { products } from '../catalog/tables.ts';
import { media } from '../media/tables.ts';
import { spots } from '../spots/tables.ts';
import { users } from '../users/tables.ts';

export const VIDEO_STATUSES = ['processing', 'ready', 'failed'] as const;

export const videos = pgTable(
  'videos',
  {
    id: createIdColumn(),
    title: text().notNull(),
    tags: text().array().notNull(),
    mediaId: uuid()
      .notNull()
      .unique('videos_media_id_unique')
      .references(() => media.id),
    spotId: uuid().references(() => spots.id, { onDelete: 'set null' }),
    published: boolean().notNull().default(true),
    likeCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),

    status: text({ enum: VIDEO_STATUSES }).notNull().default('processing'),
    processingAttemptCount: integer().notNull().default(0),
    /** Set while a worker processes the video; a past value means that the worker died. */
    leaseExpiresAt: createTimestampColumn(),
    // Processing sets these four.
    posterId: uuid().references(() => media.id),
    durationMs: integer().notNull().default(0),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
  },
  (table) => [
    check('videos_status_check', isOneOf(table.status, VIDEO_STATUSES)),
    check('videos_like_count_check', sql`${table.likeCount} >= 0`),
    index().on(table.createdAt, table.id),
    index().on(table.spotId),
    index().on(table.posterId),
    index().using('gin', table.tags),
    index('videos_processing_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'processing'`),
  ],
);

export type VideoRow = typeof videos.$inferSelect;

export const videoProducts = pgTable(
  'video_products',
  {
    videoId: uuid()
      .notNull()
      .references(() => videos.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.videoId, table.productId] }), index().on(table.productId)],
);

export const videoLikes = pgTable(
  'video_likes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    videoId: uuid()
      .notNull()
      .references(() => videos.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.videoId] }), index().on(table.videoId)],
);
