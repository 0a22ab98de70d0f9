import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPOT_TYPE_ACCENTS, type SpotType } from '../constants/spotTypes';
import { radii, spacing } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { cardStyle } from './Card';
import { Icon } from './Icon';
import { RemoteImage, type ImageReference } from './RemoteImage';
import { Tag } from './Tag';

export function SpotTypeTag({ type, variant }: { type: SpotType; variant?: 'filled' }) {
  const { t } = useTranslation();
  return <Tag label={t(`spots.types.${type}`)} icon={type} accent={SPOT_TYPE_ACCENTS[type]} variant={variant} />;
}

interface SpotRowProps {
  spot: { name: string; type: SpotType; province: string };
  image: ImageReference | null | undefined;
  /** Follows the province, such as a distance. */
  detail?: string;
  /** A tag beside the type tag. */
  badge?: ReactNode;
  /** Omits the card's frame, inside another card. */
  isPlain?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SpotRow({ spot, image, detail, badge, isPlain, onPress, style }: SpotRowProps) {
  return (
    <AnimatedPressable onPress={() => onPress()} style={[styles.row, !isPlain && [cardStyle, styles.card], style]}>
      <RemoteImage image={image} size="small" style={styles.image} />
      <View style={styles.texts}>
        <View style={styles.tags}>
          <SpotTypeTag type={spot.type} />
          {badge}
        </View>
        <AppText variant="rowLabel" numberOfLines={2}>
          {spot.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {[spot.province, detail].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { padding: 10, paddingRight: 14 },
  image: { width: 76, height: 76, borderRadius: radii.input },
  texts: { flex: 1, gap: 3 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 2 },
});
