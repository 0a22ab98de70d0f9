import type { BannerBody, StaffBanner } from '../../api/staffBanners';
import { getShopDayEnd, getShopDayStart, toShopDay } from '../../i18n/dates';
import { getImageIds, toPhotoItems } from '../../lib/photoItems';

export type BannerFormValues = ReturnType<typeof toBannerFormValues>;

export function toBannerFormValues(banner: StaffBanner | undefined) {
  return {
    photos: toPhotoItems(banner ? [banner.image] : []),
    eyebrow: banner?.eyebrow ?? '',
    title: banner?.title ?? '',
    subtitle: banner?.subtitle ?? '',
    englishEyebrow: banner?.englishEyebrow ?? '',
    englishTitle: banner?.englishTitle ?? '',
    englishSubtitle: banner?.englishSubtitle ?? '',
    target: banner?.target ?? { type: 'catalog' },
    startDay: toShopDay(banner?.startsAt ?? new Date()),
    endDay: banner?.endsAt ? toShopDay(banner.endsAt) : null,
  };
}

/** A banner is shown from the start of its first day to the end of its last, in Istanbul time. */
export function toBannerBody({ photos, startDay, endDay, ...fields }: BannerFormValues): BannerBody {
  const [imageId = ''] = getImageIds(photos);
  return {
    ...fields,
    imageId,
    startsAt: getShopDayStart(startDay).toISOString(),
    endsAt: endDay && getShopDayEnd(endDay).toISOString(),
  };
}
