import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { min } from 'date-fns/min';
import { getLanguage } from './i18n';

// Europe/Istanbul has had no daylight saving time since 2016. Hermes lacks the Intl support that time zone libraries need.
const SHOP_UTC_OFFSET = '+03:00';
const SHOP_UTC_OFFSET_MINUTES = 180;

const getLocale = () => (getLanguage() === 'tr' ? tr : enGB);

/** Formats an instant in Istanbul time with a date-fns pattern. */
export function formatShopTime(instant: string | Date, pattern: string): string {
  const shopTimeText = addMinutes(instant, SHOP_UTC_OFFSET_MINUTES).toISOString().slice(0, -1);
  return format(new Date(shopTimeText), pattern, { locale: getLocale() });
}

const isThisYear = (instant: string | Date) => formatShopTime(instant, 'yyyy') === formatShopTime(new Date(), 'yyyy');

/** "21 Aralık", with the year when it is not the current one. */
export const formatDate = (instant: string | Date) =>
  formatShopTime(instant, isThisYear(instant) ? 'd MMMM' : 'd MMMM yyyy');

/** "8 Oca, 14:02", with the year when it is not the current one. */
export const formatDateTime = (instant: string | Date) =>
  formatShopTime(instant, isThisYear(instant) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');

/** "2 gün önce". A past instant never reads as a future one, even when the phone's clock is slow. */
export const formatRelativeTime = (instant: string | Date) =>
  formatDistanceToNowStrict(min([instant, new Date()]), { addSuffix: true, locale: getLocale() });

/** The Istanbul calendar day of an instant, as "2027-01-10". */
export const toShopDay = (instant: string | Date) => formatShopTime(instant, 'yyyy-MM-dd');

export const getShopDayStart = (day: string) => new Date(`${day}T00:00:00.000${SHOP_UTC_OFFSET}`);
export const getShopDayEnd = (day: string) => new Date(`${day}T23:59:59.999${SHOP_UTC_OFFSET}`);
