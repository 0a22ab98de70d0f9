import { formatKurus } from '../../lib/money.ts';
import type { ProductSummary } from '../catalog/schemas.ts';
import type { Image } from '../media/schemas.ts';
import { html, type SafeHtml } from './html.ts';
import { getSharePath } from './shareUrl.ts';

interface LinkRow {
  path: string;
  image: Image | null;
  title: string;
  subtitle: string;
  value?: string;
}

export function renderLinkRow({ path, image, title, subtitle, value }: LinkRow): SafeHtml {
  return html`
    <a class="row" href="${path}">
      ${image && html`<img src="${image.url}?size=small" alt="" />`}
      <div><strong>${title}</strong><span class="muted">${subtitle}</span></div>
      ${value && html`<strong>${value}</strong>`}
    </a>
  `;
}

export function renderProductRow({ id, image, title, brand, priceKurus }: ProductSummary): SafeHtml {
  return renderLinkRow({
    path: getSharePath('products', id),
    image,
    title,
    subtitle: brand,
    value: formatKurus(priceKurus),
  });
}

/** Renders nothing without rows. */
export function renderRowSection(heading: string, rows: SafeHtml[]): SafeHtml | null {
  if (rows.length === 0) return null;
  return html`
    <h2>${heading}</h2>
    <div class="rows">${rows}</div>
  `;
}

export function renderHeroImage(image: Image | null, altText: string): SafeHtml | null {
  return image && html`<img class="hero" src="${image.url}" alt="${altText}" />`;
}
