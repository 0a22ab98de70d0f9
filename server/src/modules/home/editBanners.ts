import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import { replaceAttachedImages } from '../catalog/productImages.ts';
import { products } from '../catalog/tables.ts';
import type { User } from '../users/tables.ts';
import { listBanners } from './listBanners.ts';
import { MAX_BANNER_COUNT, type BannerInput, type NewBanner, type StaffBanner } from './schemas.ts';
import { banners } from './tables.ts';

type ApplyEdit = (transaction: Transaction, currentBanners: StaffBanner[], now: Date) => Promise<void>;

/** Serializes edits, so that the count limit and the order hold, and returns the resulting list. */
function editBanners({ database, clock }: ServerDependencies, applyEdit: ApplyEdit) {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rampa.banners'))`);
    const now = clock.now();
    await applyEdit(transaction, await listBanners(transaction, now), now);
    return { items: await listBanners(transaction, now) };
  });
}

function getBanner(currentBanners: StaffBanner[], bannerId: string): StaffBanner {
  const banner = currentBanners.find(({ id }) => id === bannerId);
  if (!banner) throw createNotFoundError('banner', bannerId);
  return banner;
}

async function validateBanner(
  transaction: Transaction,
  { target, endsAt }: BannerInput,
  startsAt: Date,
): Promise<void> {
  if (endsAt && endsAt <= startsAt) {
    throw createValidationError([{ path: 'endsAt', reason: 'end_not_after_start', message: 'must be after startsAt' }]);
  }
  if (target.type === 'product' && (await transaction.$count(products, eq(products.id, target.productId))) === 0) {
    throw createValidationError([
      { path: 'target.productId', reason: 'unknown_product', message: 'is not a product id' },
    ]);
  }
}

async function replaceBanner(
  transaction: Transaction,
  staff: User,
  banner: StaffBanner,
  input: BannerInput,
  now: Date,
) {
  const startsAt = input.startsAt ?? now;
  await validateBanner(transaction, input, startsAt);
  await replaceAttachedImages(transaction, staff, [banner.image.id], [input.imageId], now);
  await transaction
    .update(banners)
    .set({ ...input, startsAt })
    .where(eq(banners.id, banner.id));
}

/** A request that repeats an `id` replaces that banner, so a retry after a lost response creates no second one. */
export function createBanner(dependencies: ServerDependencies, staff: User, { id, ...input }: NewBanner) {
  return editBanners(dependencies, async (transaction, currentBanners, now) => {
    const existingBanner = currentBanners.find((banner) => banner.id === id);
    if (existingBanner) return replaceBanner(transaction, staff, existingBanner, input, now);

    if (currentBanners.length >= MAX_BANNER_COUNT) {
      throw new ApiError(409, 'too_many_banners', `At most ${MAX_BANNER_COUNT} banners can exist`);
    }
    const startsAt = input.startsAt ?? now;
    await validateBanner(transaction, input, startsAt);
    await replaceAttachedImages(transaction, staff, [], [input.imageId], now);
    const position = sql`(select coalesce(max(position) + 1, 0) from banners)`;
    await transaction.insert(banners).values({ ...input, id, startsAt, position });
  });
}

export function updateBanner(dependencies: ServerDependencies, staff: User, bannerId: string, input: BannerInput) {
  return editBanners(dependencies, (transaction, currentBanners, now) =>
    replaceBanner(transaction, staff, getBanner(currentBanners, bannerId), input, now),
  );
}

export function deleteBanner(dependencies: ServerDependencies, staff: User, bannerId: string) {
  return editBanners(dependencies, async (transaction, currentBanners, now) => {
    const banner = getBanner(currentBanners, bannerId);
    await transaction.delete(banners).where(eq(banners.id, bannerId));
    await replaceAttachedImages(transaction, staff, [banner.image.id], [], now);
  });
}

/** A banner that is absent from `ids`, because it was added meanwhile, moves to the end. */
export function reorderBanners(dependencies: ServerDependencies, ids: string[]) {
  return editBanners(dependencies, async (transaction) => {
    await transaction
      .update(banners)
      .set({ position: sql`coalesce(array_position(${sql.param(ids)}::uuid[], id), ${ids.length + 1} + position)` });
  });
}
