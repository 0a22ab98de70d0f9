import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Image } from './schemas.ts';

export const IMAGE_SIZES = ['small', 'medium', 'large'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

const IMAGE_PATH_PREFIX = '/media/images/';

export const getImageFileName = (size: ImageSize) => `${size}.webp`;

export const toImage = (id: string, placeholder: string): Image => ({ id, url: IMAGE_PATH_PREFIX + id, placeholder });

/** The SQL form of `toImage`; null when `id` is null. */
export function buildImageJson(id: SQLWrapper, placeholder: SQLWrapper): SQL<Image | null> {
  return sql`case when ${id} is not null
    then json_build_object('id', ${id}, 'url', ${IMAGE_PATH_PREFIX}::text || ${id}, 'placeholder', ${placeholder}) end`;
}

/** A subquery that yields the Image of `mediaId`, or null. */
export function selectImage(mediaId: SQLWrapper): SQL<Image | null> {
  // Drizzle omits the table name of a column that appears directly in a single-table select; nesting keeps it.
  const qualifiedMediaId = sql`${mediaId}`;
  return sql`(
    select ${buildImageJson(sql`image.id`, sql`image.placeholder`)} from media image where image.id = ${qualifiedMediaId}
  )`;
}
