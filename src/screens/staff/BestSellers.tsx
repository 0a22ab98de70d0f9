import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SalesReport } from '../../api/reports';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { rowStyle } from '../../components/ListRow';
import { RemoteImage } from '../../components/RemoteImage';
import { SectionHeader } from '../../components/SectionHeader';
import { radii } from '../../constants/theme';
import { formatInteger, formatKurus } from '../../lib/money';

function BestSellerRow({ product }: { product: SalesReport['bestSellers'][number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productId, title, brand, image, soldQty, salesKurus } = product;

  return (
    <AnimatedPressable onPress={() => navigation.navigate('StaffStock', { productId })} style={rowStyle}>
      <RemoteImage image={image} size="small" style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="rowLabel" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {brand}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AppText variant="price">{formatKurus(salesKurus)}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('staff.sales.soldQty', { soldQty: formatInteger(soldQty) })}
        </AppText>
      </View>
    </AnimatedPressable>
  );
}

export function BestSellers({ products }: { products: SalesReport['bestSellers'] }) {
  const { t } = useTranslation();
  if (products.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('staff.sales.bestSellers')} />
      <RowGroup>
        {products.map((product) => (
          <BestSellerRow key={product.productId} product={product} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: 44, height: 44, borderRadius: radii.small },
  texts: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end', gap: 2 },
});
