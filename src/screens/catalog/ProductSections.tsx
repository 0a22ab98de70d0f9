import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductDetail } from '../../api/products';
import { useShopRules } from '../../api/shopConfig';
import { AppText } from '../../components/AppText';
import { cardStyle, RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow, rowStyle } from '../../components/ListRow';
import type { Category } from '../../constants/categories';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/dates';
import { formatInteger } from '../../lib/money';
import { ClipsRail } from '../shared/ClipsRail';
import { OfflineBanner } from '../shared/OfflineBanner';
import { DimensionsSection } from './DimensionsSection';
import { RelatedProducts } from './RelatedProducts';
import { RestockAlerts } from './RestockAlerts';
import type { VariantSelection } from './useVariantSelection';
import { VariantPicker } from './VariantPicker';

const BOARD_PART_CATEGORIES: Category[] = ['deck', 'trucks', 'wheels', 'bearings', 'griptape'];
const MAX_INLINE_DESCRIPTION_LENGTH = 180;

export function ProductSections({ product, selection }: { product: ProductDetail; selection: VariantSelection }) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const navigation = useNavigation();
  const { selectedVariant, pricedVariant } = selection;
  const { sale } = product;
  // A long description goes below the variants, which would otherwise be pushed off the screen.
  const isDescriptionLong = product.description.length > MAX_INLINE_DESCRIPTION_LENGTH;
  const description = product.description ? (
    <AppText color="textSecondary" style={!isDescriptionLong && styles.inlineDescription}>
      {product.description}
    </AppText>
  ) : null;

  return (
    <>
      {!isDescriptionLong && description}
      <OfflineBanner style={styles.offlineBanner} />
      <VariantPicker product={product} selection={selection} />
      {pricedVariant && pricedVariant.earnedPoints > 0 && !selection.isSoldOut && (
        <EarnedPointsCard pointCount={pricedVariant.earnedPoints} />
      )}
      <RestockAlerts variants={product.variants} />
      {sale && pricedVariant?.previousPriceKurus ? (
        <RowGroup>
          <ListRow
            icon="flame"
            accent="accentCoral"
            title={t('catalog.product.saleDates', { start: formatDate(sale.startsAt), end: formatDate(sale.endsAt) })}
            subtitle={t('catalog.product.previousPriceHint', { replace: rules })}
          />
        </RowGroup>
      ) : null}
      {isDescriptionLong && description}
      <DimensionsSection variants={selectedVariant ? [selectedVariant] : product.variants} />
      {selectedVariant && BOARD_PART_CATEGORIES.includes(product.category) && (
        <RowGroup>
          <ListRow
            icon="construct"
            accent="accentCoral"
            title={t('catalog.product.buildWithPart')}
            subtitle={t('catalog.product.buildWithPartHint')}
            onPress={() => navigation.navigate('Builder', { variantIds: selectedVariant.id })}
          />
        </RowGroup>
      )}
      <ClipsRail productId={product.id} />
      <RelatedProducts product={product} />
    </>
  );
}

function EarnedPointsCard({ pointCount }: { pointCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={[cardStyle, rowStyle, styles.pointsCard]}>
      <IconCircle icon="sparkles" accent="accentMustard" size={36} />
      <View style={styles.pointsTexts}>
        <AppText variant="label">
          <Trans
            i18nKey="catalog.product.earnedPoints"
            count={pointCount}
            values={{ pointsText: formatInteger(pointCount) }}
            components={{ points: <AppText variant="label" color="accentMustard" /> }}
          />
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('catalog.product.earnedPointsHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineDescription: { marginTop: -spacing.sm },
  offlineBanner: { marginHorizontal: 0, marginVertical: 0 },
  pointsCard: { paddingHorizontal: 14 },
  pointsTexts: { flex: 1 },
});
