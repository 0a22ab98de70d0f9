import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QuantityStepper } from '../../components/QuantityStepper';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { MAX_LINE_QUANTITY, removeLine, setLineQuantity, type CartLine } from '../../stores/cart';
import { showToast } from '../../stores/overlays';

/** The quote's fields are separate props, so that a new quote re-renders only the rows whose values changed. */
interface CartLineRowProps {
  line: CartLine;
  isFirst: boolean;
  currentPriceKurus?: number;
  maxQty?: number;
  problem?: Schemas['QuoteLine']['problem'];
}

export const CartLineRow = memo(function CartLineRow({
  line,
  isFirst,
  currentPriceKurus = line.unitPriceKurus,
  maxQty = MAX_LINE_QUANTITY,
  problem,
}: CartLineRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemName = `${line.title}, ${line.variantLabel}`;
  const isAvailable = maxQty > 0;

  function getWarning() {
    if (problem) return t(`cart.lineProblem.${problem}`, { count: maxQty });
    if (currentPriceKurus !== line.unitPriceKurus) {
      const previousPrice = formatKurus(line.unitPriceKurus);
      return t('cart.priceChanged', { previousPrice, price: formatKurus(currentPriceKurus) });
    }
    return line.qty === maxQty && maxQty < MAX_LINE_QUANTITY ? t('cart.stockLimit', { count: maxQty }) : null;
  }

  function removeWithUndo() {
    const restoreLine = removeLine(line);
    showToast(t('cart.itemRemoved'), { label: t('cart.undo'), onPress: restoreLine });
  }

  const warning = getWarning();
  return (
    <View style={[styles.row, !isFirst && styles.dividedRow]}>
      <AnimatedPressable
        role="link"
        aria-label={itemName}
        onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
      >
        <RemoteImage image={line.image} size="small" style={[styles.image, !isAvailable && styles.dimmed]} />
      </AnimatedPressable>
      <View style={styles.details}>
        <AppText variant="rowLabel" color={isAvailable ? 'textPrimary' : 'textMuted'} numberOfLines={2}>
          {line.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {line.variantLabel}
        </AppText>
        {warning && (
          <AppText variant="tagLabel" color={problem ? 'accentCoral' : 'accentMustard'}>
            {warning}
          </AppText>
        )}
        {isAvailable ? (
          <Row style={styles.controls}>
            <AppText variant="price">{formatKurus(currentPriceKurus * line.qty)}</AppText>
            <QuantityStepper
              itemName={itemName}
              qty={line.qty}
              maxQty={maxQty}
              onChange={(qty) => setLineQuantity(line.variantId, Math.min(qty, maxQty))}
              onRemove={removeWithUndo}
            />
          </Row>
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon="trash-outline"
            label={t('common.remove')}
            accessibilityLabel={t('cart.removeItem', { itemName })}
            onPress={removeWithUndo}
            style={styles.removeButton}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  dividedRow: { marginTop: 11, paddingTop: 11, borderTopWidth: 1, borderTopColor: colors.border },
  image: { width: 84, height: 84, borderRadius: radii.thumbnail },
  dimmed: { opacity: 0.4 },
  details: { flex: 1, gap: 2 },
  controls: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: spacing.sm },
  removeButton: { alignSelf: 'flex-end' },
});
