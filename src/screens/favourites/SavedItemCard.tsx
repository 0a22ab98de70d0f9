import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { RemoteImage, type ImageReference } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { radii, spacing } from '../../constants/theme';

interface SavedItemCardProps {
  image: ImageReference | null;
  caption: string;
  title: string;
  /** A price or tags, below the title. */
  children: ReactNode;
  /** The control that removes the item. */
  action: ReactNode;
  onPress: () => void;
}

export function SavedItemCard({ image, caption, title, children, action, onPress }: SavedItemCardProps) {
  return (
    <Row gap={0} style={[cardStyle, styles.card]}>
      <AnimatedPressable onPress={onPress} style={styles.link}>
        <RemoteImage image={image} size="small" style={styles.image} />
        <View style={styles.texts}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
          <AppText variant="rowLabel" numberOfLines={2}>
            {title}
          </AppText>
          <Row gap={spacing.sm} style={styles.details}>
            {children}
          </Row>
        </View>
      </AnimatedPressable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, paddingRight: spacing.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 84, height: 84, borderRadius: radii.input },
  texts: { flex: 1, gap: 2 },
  details: { flexWrap: 'wrap', rowGap: 2, marginTop: spacing.xs },
});
