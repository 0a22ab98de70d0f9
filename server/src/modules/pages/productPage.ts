import type { ServerDependencies } from '../../dependencies.ts';
import type { Language } from '../../lib/language.ts';
import { formatKurus } from '../../lib/money.ts';
import { loadProduct } from '../catalog/loadProduct.ts';
import { loadProductSummaries } from '../catalog/productSummaries.ts';
import { html } from './html.ts';
import { renderHeroImage } from './pageParts.ts';
import { renderOpenInAppLink, type PageContent } from './sendPage.ts';

const TEXTS = {
  tr: { soldOut: 'Tükendi', formatLowestPrice: (price: string) => `${price} ve üzeri` },
  en: { soldOut: 'Sold out', formatLowestPrice: (price: string) => `From ${price}` },
};

export async function createProductPage(
  dependencies: ServerDependencies,
  productId: string,
  language: Language,
): Promise<PageContent | null> {
  const { database, clock, config } = dependencies;
  const [product] = await loadProductSummaries(database, [productId], clock.now());
  if (!product) return null;
  const { description, variants, shareUrl } = await loadProduct(dependencies, productId);

  const texts = TEXTS[language];
  const lowestPrice = formatKurus(product.priceKurus);
  const price = product.hasPriceRange ? texts.formatLowestPrice(lowestPrice) : lowestPrice;
  const previousPrice = product.previousPriceKurus !== null && html`<s>${formatKurus(product.previousPriceKurus)}</s>`;
  const optionItems = variants.map(({ label, stock }) =>
    stock > 0 ? html`<li>${label}</li>` : html`<li class="sold-out">${label} · ${texts.soldOut}</li>`,
  );

  const body = html`
    ${renderHeroImage(product.image, product.title)}
    <hgroup>
      <p class="overline">${product.brand}</p>
      <h1>${product.title}</h1>
      <p class="price">${price} ${previousPrice}</p>
    </hgroup>
    ${renderOpenInAppLink(language, `products/${productId}`)}
    <ul class="chips">
      ${optionItems}
    </ul>
    <p class="description">${description}</p>
  `;
  const preview = {
    url: shareUrl,
    description: `${product.brand} · ${price}`,
    imageUrl: product.image ? config.publicUrl + product.image.url : undefined,
  };
  return { language, title: product.title, body, preview };
}
