import { existsSync } from 'node:fs';
import { addDays } from 'date-fns/addDays';
import { minutesInDay } from 'date-fns/constants';
import pLimit from 'p-limit';
import { saveSale } from '../../src/modules/catalog/sales.ts';
import { createProduct } from '../../src/modules/catalog/saveProduct.ts';
import { createBanner } from '../../src/modules/home/editBanners.ts';
import { DEMO_ACCESSORIES } from './catalog/demoAccessories.ts';
import { DEMO_BANNERS } from './catalog/demoBanners.ts';
import { DEMO_BOARDS } from './catalog/demoBoards.ts';
import { DEMO_PARTS } from './catalog/demoParts.ts';
import type { DemoProduct } from './catalog/demoProduct.ts';
import { getAssetPath, storeAssetImage, type SeedContext } from './seedContext.ts';

const SALE_DURATION_DAYS = 21;
const CONCURRENT_PRODUCT_COUNT = 4;

async function storeImages({ dependencies, staff }: SeedContext, { fileStem }: DemoProduct, views: string[]) {
  const paths = views
    .map((view) => `products/${fileStem}-${view}.webp`)
    .filter((path) => existsSync(getAssetPath(path)));
  const images = await Promise.all(paths.map((path) => storeAssetImage(dependencies, path, staff)));
  return images.map((image) => image.id);
}

async function seedProducts(context: SeedContext, saleEndsAt: Date): Promise<void> {
  const { dependencies, staff } = context;
  const demoProducts = await pLimit(CONCURRENT_PRODUCT_COUNT).map(
    [...DEMO_BOARDS, ...DEMO_PARTS, ...DEMO_ACCESSORIES],
    async (product) => ({
      ...product,
      imageIds: await storeImages(context, product, ['main', 'close-up', 'top']),
      undersideImageId: (await storeImages(context, product, ['underside']))[0],
    }),
  );

  for (const { fileStem, ageDays, salePriceKurus, ...input } of demoProducts) {
    dependencies.clock.advanceMinutes(-ageDays * minutesInDay);
    const product = await createProduct(dependencies, staff, input);
    dependencies.clock.reset();
    if (salePriceKurus) {
      const prices = product.variants.map((variant) => ({ variantId: variant.id, salePriceKurus }));
      await saveSale(dependencies, product.id, { endsAt: saleEndsAt, prices });
    }
  }
}

export async function seedCatalog(context: SeedContext): Promise<void> {
  const { dependencies, staff } = context;
  const saleEndsAt = addDays(dependencies.clock.now(), SALE_DURATION_DAYS);
  await seedProducts(context, saleEndsAt);
  for (const { fileStem, isSale, ...banner } of DEMO_BANNERS) {
    const image = await storeAssetImage(dependencies, `campaigns/${fileStem}.webp`, staff);
    await createBanner(dependencies, staff, { ...banner, imageId: image.id, endsAt: isSale ? saleEndsAt : null });
  }
}
