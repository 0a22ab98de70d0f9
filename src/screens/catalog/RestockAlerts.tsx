import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductVariant } from '../../api/products';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { rowStyle } from '../../components/ListRow';
import { RestockAlertButton } from '../shared/RestockAlertButton';

/** Offers an alert for each sold-out variant. Empty when every variant is in stock. */
export function RestockAlerts({ variants }: { variants: ProductVariant[] }) {
  const { t } = useTranslation();
  const soldOutVariants = variants.filter((variant) => variant.stock === 0);
  if (soldOutVariants.length === 0) return null;

  return (
    <RowGroup>
      {soldOutVariants.map(({ id, label }) => (
        <View key={id} role="group" aria-label={`${label}: ${t('catalog.soldOut')}`} style={rowStyle}>
          <View style={styles.texts}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('catalog.soldOut')}
            </AppText>
          </View>
          <RestockAlertButton isCompact variantId={id} style={styles.button} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  button: { maxWidth: '74%' },
});
