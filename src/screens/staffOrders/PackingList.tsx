import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffOrder } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { rowStyle } from '../../components/ListRow';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { radii, spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';

/** The variant and the quantity stand out, because they are what a packer can get wrong. */
function PackingRow({ line }: { line: StaffOrder['lines'][number] }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <RemoteImage image={line.image} size="small" style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="label">{line.titleSnapshot}</AppText>
        <Row gap={spacing.sm} style={styles.facts}>
          <Tag label={line.variantLabel} accent="accentBlue" />
          <AppText variant="caption" color="textMuted">
            {formatKurus(line.unitPriceKurus)}
          </AppText>
          {line.returnedQty > 0 && (
            <Tag label={t('orders.returnedQuantity', { count: line.returnedQty })} accent="accentMustard" />
          )}
        </Row>
      </View>
      <AppText variant="priceLarge" color={line.qty > 1 ? 'accentMustard' : 'textPrimary'}>
        {`×${line.qty}`}
      </AppText>
    </View>
  );
}

export function PackingList({ order }: { order: StaffOrder }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t(order.status === 'preparing' ? 'staffOrders.itemsToPack' : 'staffOrders.items')}>
        <AppText variant="caption" color="textMuted">
          {t('orders.itemCount', { count: order.itemCount })}
        </AppText>
      </SectionHeader>
      <RowGroup>
        {order.lines.map((line) => (
          <PackingRow key={line.id} line={line} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...rowStyle, paddingVertical: spacing.md },
  image: { width: 60, height: 60, borderRadius: radii.input },
  texts: { flex: 1, gap: 6 },
  facts: { flexWrap: 'wrap' },
});
