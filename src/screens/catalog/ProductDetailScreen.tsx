import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { useCachedProductSummary, useProductQuery } from '../../api/products';
import { Header } from '../../components/Header';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { hasErrorCode } from '../../lib/ApiError';
import type { ScreenProps } from '../../lib/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { AddToCartBar } from './AddToCartBar';
import { ProductHeading } from './ProductHeading';
import { ProductLayout, type ProductLayoutHandle } from './ProductLayout';
import { ProductSections } from './ProductSections';
import { useVariantSelection } from './useVariantSelection';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>) {
  // A link to another product reuses this route; the key resets the chosen variant and the gallery.
  return <ProductContent key={route.params.productId} productId={route.params.productId} />;
}

function ProductContent({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const layoutRef = useRef<ProductLayoutHandle>(null);
  const productQuery = useProductQuery(productId);
  const summary = useCachedProductSummary(productId);
  const { data: product, error } = productQuery;
  const selection = useVariantSelection(product?.variants ?? []);
  const overview = product ?? summary;

  // A cached product that has since been archived must not stay purchasable.
  if (hasErrorCode(error, 'not_found') || (error && !overview)) {
    return (
      <Screen>
        <Header />
        <QueryFallback query={productQuery} />
      </Screen>
    );
  }

  const price = product ? selection.price : summary;
  return (
    <ProductLayout
      productId={productId}
      title={overview && `${overview.brand} ${overview.title}`}
      images={product?.images ?? (summary?.image ? [summary.image] : [])}
      shareUrl={product?.shareUrl}
      ref={layoutRef}
      footer={
        product && (
          <AddToCartBar
            product={product}
            selection={selection}
            onMissingSelection={() => layoutRef.current?.scrollToContent()}
          />
        )
      }
    >
      {overview && price && <ProductHeading product={overview} price={price} />}
      {product && <ProductSections product={product} selection={selection} />}
      {!product &&
        error &&
        (isOffline ? (
          <OfflineBanner message={t('catalog.product.offlineBody')} style={styles.offlineBanner} />
        ) : (
          <RetryNotice error={error} onRetry={() => void productQuery.refetch()} />
        ))}
      {!product && !error && <SectionsSkeleton hasHeading={!overview} />}
    </ProductLayout>
  );
}

function SectionsSkeleton({ hasHeading }: { hasHeading: boolean }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {hasHeading && <Skeleton width="30%" height={12} />}
      {hasHeading && <Skeleton width="65%" height={28} />}
      <Skeleton height={12} />
      <Skeleton width="60%" height={12} />
      <Skeleton height={48} style={styles.skeletonOptions} />
      <Skeleton height={60} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginHorizontal: 0 },
  skeleton: { gap: spacing.md },
  skeletonOptions: { marginTop: spacing.xl },
});
