import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quote } from '../../api/cart';
import { Footnote } from '../../components/Footnote';
import { OrderTotals } from '../../components/OrderTotals';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { CouponPicker } from './CouponPicker';

/** The coupon and the totals, which only the server's quote can provide. */
export function CartSummary({ quoteQuery }: { quoteQuery: UseQueryResult<Quote> }) {
  const { t } = useTranslation();
  const { data: quote, error, isPlaceholderData } = quoteQuery;
  if (!quote && error) return null;
  if (!quote) {
    return (
      <SkeletonGroup style={styles.summary}>
        <Skeleton height={60} radius={radii.card} />
        <Skeleton height={110} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.summary}>
      <CouponPicker quote={quote} />
      <View aria-busy={isPlaceholderData} style={[styles.totals, isPlaceholderData && styles.outdated]}>
        <OrderTotals totals={quote} />
        {quote.earnedPoints > 0 && (
          <Footnote
            icon="sparkles"
            iconColor="accentMustard"
            text={t('orders.pointsOnDelivery', { count: quote.earnedPoints })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, marginTop: spacing.xs },
  totals: { gap: spacing.xs },
  outdated: { opacity: 0.5 },
});
