import type { Schemas } from '../../api/client';
import { DEEP_LINK_PREFIX } from '../../lib/navigation';

/** What a banner or a campaign opens. */
export type LinkTarget = Schemas['BannerTarget'];

function getPath(target: LinkTarget): string {
  switch (target.type) {
    case 'catalog':
      // The empty query clears whatever search the tab still shows.
      return 'catalog?query=';
    case 'sale':
      return 'catalog?onSale=true';
    case 'builder':
      return 'builder';
    case 'category':
      return `catalog?category=${target.category}`;
    case 'search':
      return `catalog?query=${encodeURIComponent(target.query)}`;
    case 'product':
      return `products/${target.productId}`;
  }
}

export const toDeepLink = (target: LinkTarget) => DEEP_LINK_PREFIX + getPath(target);

export function isLinkTargetComplete(target: LinkTarget): boolean {
  if (target.type === 'search') return target.query.trim() !== '';
  return target.type !== 'product' || target.productId !== '';
}
