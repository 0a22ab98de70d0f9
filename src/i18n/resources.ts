import { auth } from './texts/auth';
import { builder } from './texts/builder';
import { cart } from './texts/cart';
import { catalog } from './texts/catalog';
import { checkout } from './texts/checkout';
import { common } from './texts/common';
import { favourites } from './texts/favourites';
import { home } from './texts/home';
import { media } from './texts/media';
import { notifications } from './texts/notifications';
import { orders } from './texts/orders';
import { points } from './texts/points';
import { profile } from './texts/profile';
import { spots } from './texts/spots';
import { staff } from './texts/staff';
import { staffBanners } from './texts/staffBanners';
import { staffOrders } from './texts/staffOrders';
import { staffProducts } from './texts/staffProducts';
import { staffSettings } from './texts/staffSettings';
import { staffSpots } from './texts/staffSpots';
import { staffVideos } from './texts/staffVideos';
import { videos } from './texts/videos';

export type Language = 'tr' | 'en';

const AREAS = {
  auth,
  builder,
  cart,
  catalog,
  checkout,
  common,
  favourites,
  home,
  media,
  notifications,
  orders,
  points,
  profile,
  spots,
  staff,
  staffBanners,
  staffOrders,
  staffProducts,
  staffSettings,
  staffSpots,
  staffVideos,
  videos,
};

type Areas = typeof AREAS;
type AreaErrors = Areas[keyof Areas]['en']['errors'];
type ErrorCode<Errors = AreaErrors> = Errors extends object ? keyof Errors : never;
type Texts = { [Area in keyof Areas]: Omit<Areas[Area]['en'], 'errors'> } & { errors: Record<ErrorCode, string> };

/** Each area's texts go under its name. Their `errors` are merged, because API error codes are global. */
function collectTexts(language: Language): Texts {
  const areaTexts = Object.entries(AREAS).map(([name, area]) => [name, area[language]] as const);
  const errors = Object.fromEntries(areaTexts.flatMap(([, texts]) => Object.entries<string>(texts.errors)));
  return { ...Object.fromEntries(areaTexts), errors } as unknown as Texts;
}

export const resources = { en: { translation: collectTexts('en') }, tr: { translation: collectTexts('tr') } };
