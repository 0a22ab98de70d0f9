import { eq } from 'drizzle-orm';
import { changeStock } from '../../src/modules/catalog/changeStock.ts';
import { recordPrices } from '../../src/modules/catalog/recordPrices.ts';
import { refreshListings } from '../../src/modules/catalog/refreshListings.ts';
import { productImages, products, variants } from '../../src/modules/catalog/tables.ts';

/**
 * Returns the product's row with its `variants`. Each entry of `variants` overrides `label`, `priceKurus`, `stock` or
 * a dimension.
 */
export async function createTestProduct(server, { variants: variantInputs = [{}], imageIds = [], ...overrides } = {}) {
  const now = server.dependencies.clock.now();
  const defaults = { title: 'Kilim Tahta', category: 'deck', brand: 'Lodos', description: 'Yedi kat akçaağaç.' };
  return server.database.transaction(async (transaction) => {
    const [product] = await transaction
      .insert(products)
      .values({ ...defaults, active: true, createdAt: now, publishedAt: now, ...overrides })
      .returning();
    for (const [position, imageId] of imageIds.entries()) {
      await transaction.insert(productImages).values({ productId: product.id, position, imageId });
    }
    const createdVariants = [];
    for (const [position, { priceKurus = 100_000, stock = 10, ...columns }] of variantInputs.entries()) {
      const [variant] = await transaction
        .insert(variants)
        .values({
          productId: product.id,
          position,
          label: `No ${position + 1}`,
          regularPriceKurus: priceKurus,
          ...columns,
        })
        .returning();
      await changeStock(transaction, [{ variantId: variant.id, delta: stock }], { reason: 'initial' }, now);
      await recordPrices(transaction, [variant.id], now);
      createdVariants.push({ ...variant, priceKurus, stock });
    }
    await refreshListings(transaction, [product.id]);
    return { ...product, variants: createdVariants };
  });
}

/** Creates a product with one variant, and returns the variant. */
export async function createTestVariant(server, overrides = {}, productOverrides = {}) {
  const product = await createTestProduct(server, { ...productOverrides, variants: [overrides] });
  return product.variants[0];
}

async function updatePrices(server, variant, columns) {
  await server.database.update(variants).set(columns).where(eq(variants.id, variant.id));
  await recordPrices(server.database, [variant.id], server.dependencies.clock.now());
  await refreshListings(server.database, [variant.productId]);
}

export function setTestPrice(server, variant, priceKurus) {
  return updatePrices(server, variant, { regularPriceKurus: priceKurus });
}

export function createTestSale(server, variant, salePriceKurus, { startsInMinutes = 0, durationMinutes = 1440 } = {}) {
  const saleStartsAt = new Date(server.dependencies.clock.now().getTime() + startsInMinutes * 60_000);
  const saleEndsAt = new Date(saleStartsAt.getTime() + durationMinutes * 60_000);
  return updatePrices(server, variant, { salePriceKurus, saleStartsAt, saleEndsAt });
}

export async function archiveTestProduct(server, productId) {
  await server.database.update(products).set({ active: false }).where(eq(products.id, productId));
  await refreshListings(server.database, [productId]);
}

export function changeTestStock(server, variant, delta) {
  const now = server.dependencies.clock.now();
  return server.database.transaction((transaction) =>
    changeStock(transaction, [{ variantId: variant.id, delta }], { reason: 'correction' }, now),
  );
}

export async function getStock(server, variant) {
  const [row] = await server.database.select().from(variants).where(eq(variants.id, variant.id));
  return row.stock;
}
