import { useTranslation } from 'react-i18next';
import type { ProductCriteria, ProductSummary } from '../../api/products';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../shared/OfflineBanner';
import { hasVariantFilter, searchProducts } from './offlineSearch';
import { CachedProductGrid } from './ProductGrid';

interface OfflineResultsProps {
  cachedProducts: ProductSummary[];
  criteria: ProductCriteria;
  onReset: () => void;
}

/** The matches among the products on the phone, under a banner that says what the search leaves out. */
export function OfflineResults({ cachedProducts, criteria, onReset }: OfflineResultsProps) {
  const { t } = useTranslation();
  const matches = searchProducts(cachedProducts, criteria);

  if (matches.length === 0) {
    return (
      <EmptyState illustration="offline" title={t('errors.offline')} message={t('catalog.noOfflineMatchesHint')}>
        <Button label={t('catalog.showAllProducts')} onPress={onReset} />
      </EmptyState>
    );
  }

  const message = hasVariantFilter(criteria)
    ? t('catalog.offlineSearchWithoutSizes')
    : t('catalog.offlineSearch', { count: cachedProducts.length });
  return (
    <>
      <OfflineBanner message={message} />
      <CachedProductGrid key={JSON.stringify(criteria)} products={matches} />
    </>
  );
}
