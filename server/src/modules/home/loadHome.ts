import type { ServerDependencies } from '../../dependencies.ts';
import type { Language } from '../../lib/language.ts';
import { listProducts } from '../catalog/listProducts.ts';
import { listLatestVideos } from '../videos/listVideos.ts';
import { listBanners } from './listBanners.ts';
import type { StaffBanner } from './schemas.ts';

const NEW_PRODUCT_COUNT = 10;
const LATEST_VIDEO_COUNT = 6;

/** The eyebrow is uppercased here, because only its own language tells whether "i" becomes "I" or "İ". */
function localizeBanner(banner: StaffBanner, language: Language): StaffBanner {
  if (language === 'tr' || banner.englishTitle === '')
    return { ...banner, eyebrow: banner.eyebrow.toLocaleUpperCase('tr') };
  return {
    ...banner,
    eyebrow: banner.englishEyebrow.toUpperCase(),
    title: banner.englishTitle,
    subtitle: banner.englishSubtitle,
  };
}

export async function loadHome(dependencies: ServerDependencies, userId: string | null, language: Language) {
  const { database, clock } = dependencies;
  const [banners, productPage, latestVideos] = await Promise.all([
    listBanners(database, clock.now()),
    listProducts(dependencies, { sort: 'newest' }),
    listLatestVideos(dependencies, userId, LATEST_VIDEO_COUNT),
  ]);
  return {
    banners: banners.filter((banner) => banner.status === 'live').map((banner) => localizeBanner(banner, language)),
    newProducts: productPage.items.slice(0, NEW_PRODUCT_COUNT),
    latestVideos,
  };
}
