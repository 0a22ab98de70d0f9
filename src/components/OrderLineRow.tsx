import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/client';
import { radii } from '../constants/theme';
import { formatKurus } from '../lib/money';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';
import { Row } from './Row';

interface OrderLineRowProps {
  line: Pick<Schemas['OrderLine'], 'titleSnapshot' | 'variantLabel' | 'image' | 'qty' | 'lineTotalKurus'> & {
    returnedQty?: number;
  };
  /** Replaces the line's own quantities, for a part of the line such as a return. */
  qty?: number;
  /** Replaces the line total; null hides it. */
  trailing?: ReactNode;
}

export function OrderLineRow({ line, qty, trailing }: OrderLineRowProps) {
  const { t } = useTranslation();
  const returnedQty = qty === undefined ? (line.returnedQty ?? 0) : 0;

  return (
    <Row>
      <RemoteImage image={line.image} size="small" style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {line.titleSnapshot}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {line.variantLabel} · {t('orders.quantity', { count: qty ?? line.qty })}
        </AppText>
        {returnedQty > 0 && (
          <AppText variant="caption" color="accentMustard">
            {t('orders.returnedQuantity', { count: returnedQty })}
          </AppText>
        )}
      </View>
      {trailing === undefined ? <AppText variant="price">{formatKurus(line.lineTotalKurus)}</AppText> : trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 54, height: 54, borderRadius: radii.input },
  texts: { flex: 1, gap: 2 },
});
