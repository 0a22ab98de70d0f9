import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { media } from '../media/tables.ts';
import { users } from '../users/tables.ts';

export const SPOT_TYPES = ['park', 'stair', 'rail', 'street'] as const;
export const SPOT_STATUSES = ['pending', 'approved', 'rejected'] as const;
export const SURFACE_ROUGHNESSES = ['smooth', 'medium', 'rough'] as const;
export const REPORT_REASONS = ['removed', 'wrong_location', 'duplicate', 'dangerous', 'offensive', 'other'] as const;
export const FIRST_REVISION = 1;

export const spots = pgTable(
  'spots',
  {
    id: createIdColumn(),
    /** Null for a spot that staff added on behalf of the shop. */
    submitterId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    idempotencyKey: text(),
    name: text().notNull(),
    type: text({ enum: SPOT_TYPES }).notNull(),
    description: text().notNull().default(''),
    surfaceNotes: text().notNull().default(''),
    /** Null when the submitter did not state it. */
    roughness: text({ enum: SURFACE_ROUGHNESSES }),
    province: text().notNull(),
    searchText: text().generatedAlwaysAs(sql`normalize_search_text(name || ' ' || province)`),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    status: text({ enum: SPOT_STATUSES }).notNull(),
    rejectReason: text(),
    /** Incremented by every edit. */
    revision: integer().notNull().default(FIRST_REVISION),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('spots_type_check', isOneOf(table.type, SPOT_TYPES)),
    check('spots_status_check', isOneOf(table.status, SPOT_STATUSES)),
    check('spots_roughness_check', isOneOf(table.roughness, SURFACE_ROUGHNESSES)),
    check('spots_reject_reason_check', sql`(${table.status} = 'rejected') = (${table.rejectReason} is not null)`),
    uniqueIndex().on(table.idempotencyKey, table.submitterId),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.submitterId, table.createdAt, table.id),
    index().on(table.lat, table.lng),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const spotPhotos = pgTable(
  'spot_photos',
  {
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
    /** The photo at index 0 is the cover. */
    sortIndex: integer().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
  },
  (table) => [primaryKey({ columns: [table.spotId, table.sortIndex] }), index().on(table.mediaId)],
);

/** Holds open reports only; resolving a report deletes its row. */
export const spotReports = pgTable(
  'spot_reports',
  {
    id: createIdColumn(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull().default(''),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('spot_reports_reason_check', isOneOf(table.reason, REPORT_REASONS)),
    uniqueIndex().on(table.spotId, table.reporterId),
    index().on(table.reporterId),
    index().on(table.createdAt, table.id),
  ],
);

export const userBlocks = pgTable(
  'user_blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

export type SpotRow = typeof spots.$inferSelect;
export type SpotType = SpotRow['type'];
export type SpotStatus = SpotRow['status'];
export type SurfaceRoughness = (typeof SURFACE_ROUGHNESSES)[number];
