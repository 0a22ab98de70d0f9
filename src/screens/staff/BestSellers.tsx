import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SalesReport } from '../../api/reports';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RemoteImage } from '../../components/RemoteImage';
import { SectionHeader } from '../../components/SectionHeader';
import { radii } from '../../constants/theme';
import { formatKurus } from '../../lib/money';

export function BestSellers({ products }: { products: SalesReport['bestSellers'] }) {
  const { t } = useTranslation();
  if (products.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('staff.sales.bestSellers')} />
      <RowGroup>
        {products.map(({ productId, title, brand, image, soldQty, salesKurus }) => (
          <ListRow
            key={productId}
            title={title}
            subtitle={`${brand} · ${t('staff.sales.soldQty', { soldQty })}`}
            leading={<RemoteImage image={image} size="small" style={styles.image} />}
            trailing={<AppText variant="price">{formatKurus(salesKurus)}</AppText>}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: 44, height: 44, borderRadius: radii.small },
});
