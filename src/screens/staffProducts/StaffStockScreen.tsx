import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshStaffProducts, useStaffProductQuery, type StaffProduct } from '../../api/staffProducts';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { formatInteger } from '../../lib/money';
import type { ScreenProps } from '../../lib/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { ProductHeading } from './ProductHeading';
import { StockChangeSheet, type StockDirection } from './StockChangeSheet';
import { PriceHistory, StockHistory } from './VariantHistory';

export function StaffStockScreen({ route }: ScreenProps<'StaffStock'>) {
  const { t } = useTranslation();
  const productQuery = useStaffProductQuery(route.params.productId);
  return (
    <Screen>
      <Header title={t('staffProducts.stock.title')} />
      {productQuery.data ? <VariantStock product={productQuery.data} /> : <QueryFallback query={productQuery} />}
    </Screen>
  );
}

function VariantStock({ product }: { product: StaffProduct }) {
  const { t } = useTranslation();
  const [variantId, setVariantId] = useState<string>();
  const [history, setHistory] = useState<'stock' | 'price'>('stock');
  const [direction, setDirection] = useState<StockDirection | null>(null);
  const variant = product.variants.find(({ id }) => id === variantId) ?? product.variants[0];
  if (!variant) return null;

  function openSheet(nextDirection: StockDirection) {
    setDirection(nextDirection);
    // Orders may have changed the stock since the screen loaded.
    void refreshStaffProducts();
  }

  return (
    <>
      <View style={styles.section}>
        <ProductHeading product={product} />
      </View>
      <ChipRow>
        {product.variants.map(({ id, label, stock }) => (
          <Chip
            key={id}
            label={label}
            count={
              stock === 0 ? t('catalog.soldOut') : t('staffProducts.stock.unitCount', { stock: formatInteger(stock) })
            }
            isSelected={id === variant.id}
            onPress={() => setVariantId(id)}
          />
        ))}
      </ChipRow>
      <View style={styles.section}>
        <SegmentedControl
          segments={[
            { value: 'stock', label: t('staffProducts.stock.history') },
            { value: 'price', label: t('staffProducts.stock.priceHistory') },
          ]}
          value={history}
          onChange={setHistory}
        />
      </View>
      <OfflineBanner />
      <View style={styles.history}>
        {history === 'stock' ? <StockHistory variantId={variant.id} /> : <PriceHistory variantId={variant.id} />}
      </View>
      <ActionBar isRow>
        <Button
          label={t('staffProducts.stock.remove')}
          variant="secondary"
          isDisabled={variant.stock === 0}
          onPress={() => openSheet('remove')}
          style={styles.action}
        />
        <Button label={t('staffProducts.stock.add')} onPress={() => openSheet('add')} style={styles.action} />
      </ActionBar>
      {direction && <StockChangeSheet variant={variant} direction={direction} onClose={() => setDirection(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
  history: { flex: 1 },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
