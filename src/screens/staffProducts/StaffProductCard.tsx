import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { radii, spacing } from '../../constants/theme';
import { formatInteger, formatKurus } from '../../lib/money';

const STATUS_ACCENTS = { published: 'accentLime', draft: 'accentViolet', archived: 'textSecondary' } as const;

interface ProductProps {
  product: Schemas['StaffProductSummary'];
}

function ProductTags({ product: { status, stock, hasLowStock, hasSale, isSaleRunning } }: ProductProps) {
  const { t } = useTranslation();
  const isPublished = status === 'published';
  // "Published" gives way to the other tags, so that the row does not wrap.
  const isStatusShown = !isPublished || (!hasLowStock && !hasSale);
  return (
    <>
      {isStatusShown && <Tag label={t(`staffProducts.statuses.${status}`)} accent={STATUS_ACCENTS[status]} />}
      {isPublished && stock === 0 && <Tag label={t('catalog.soldOut')} accent="accentCoral" />}
      {isPublished && stock > 0 && hasLowStock && (
        <Tag label={t('staffProducts.statuses.low_stock')} accent="accentMustard" />
      )}
      {isSaleRunning && <Tag label={t('staffProducts.statuses.on_sale')} accent="accentCoral" />}
      {hasSale && !isSaleRunning && <Tag label={t('staffProducts.sale.planned')} accent="accentBlue" />}
    </>
  );
}

export const StaffProductCard = memo(function StaffProductCard({ product }: ProductProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: productId, title, brand, stock } = product;
  const stockLabel = t('staffProducts.stockCount', { stock: formatInteger(stock) });

  return (
    <Card style={styles.card}>
      <AnimatedPressable onPress={() => navigation.navigate('StaffEditProduct', { productId })} style={styles.summary}>
        <RemoteImage image={product.image} size="small" style={styles.image} />
        <View style={styles.texts}>
          <AppText variant="rowLabel" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {`${brand} · ${t('staffProducts.variantCount', { count: product.variantCount })}`}
          </AppText>
          <Row gap={spacing.xs} style={styles.tags}>
            <AppText variant="price" style={styles.price}>
              {formatKurus(product.priceKurus)}
            </AppText>
            <ProductTags product={product} />
          </Row>
        </View>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </AnimatedPressable>
      <Row gap={spacing.sm}>
        <Button
          label={stockLabel}
          accessibilityLabel={`${stockLabel}, ${title}`}
          icon="cube-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('StaffStock', { productId })}
          style={styles.action}
        />
        <Button
          label={t('staffProducts.sale.title')}
          accessibilityLabel={`${t('staffProducts.sale.title')}, ${title}`}
          icon="pricetag-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('StaffSale', { productId })}
          style={styles.action}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 68, height: 68, borderRadius: radii.input },
  texts: { flex: 1, gap: 2 },
  tags: { flexWrap: 'wrap', marginTop: spacing.xs },
  price: { marginRight: spacing.xs },
  action: { flex: 1 },
});
