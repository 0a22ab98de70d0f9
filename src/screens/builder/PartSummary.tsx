import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardPart } from '../../api/builder';
import { AppText } from '../../components/AppText';
import { PriceText } from '../../components/PriceText';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { radii, spacing } from '../../constants/theme';

interface PartSummaryProps {
  part: Omit<BoardPart, 'slot' | 'fit'>;
  reason: string;
  tag?: ReactNode;
}

/** A part's photo, name, size and price, and the reason for its fit. It fills the row that holds it. */
export function PartSummary({ part, reason, tag }: PartSummaryProps) {
  return (
    <View style={styles.summary}>
      <Row>
        <RemoteImage image={part.image} size="small" style={styles.image} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2}>
            {part.brand} {part.title}
          </AppText>
          <Row gap={6} style={styles.details}>
            {tag ?? <AppText color="textSecondary">{part.label}</AppText>}
            <PriceText priceKurus={part.priceKurus} previousPriceKurus={part.previousPriceKurus} style={styles.price} />
          </Row>
        </View>
      </Row>
      <AppText variant="caption" color="textMuted">
        {tag && <AppText variant="tagLabel">{part.label} · </AppText>}
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.sm },
  image: { width: 52, height: 52, borderRadius: radii.small },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
  price: { flexDirection: 'column', alignItems: 'flex-end' },
});
