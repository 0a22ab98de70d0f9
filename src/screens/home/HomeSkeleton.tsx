import { StyleSheet, View } from 'react-native';
import { BANNER_ASPECT_RATIO } from '../../components/BannerCard';
import { COMPACT_CARD_WIDTH } from '../../components/ProductCard';
import { Row } from '../../components/Row';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { TILE_SIZE } from './CategoryTiles';

export function HomeSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton radius={radii.hero} style={{ aspectRatio: BANNER_ASPECT_RATIO }} />
      <Row gap={spacing.sm}>
        {Array.from({ length: 5 }, (_, index) => (
          <Skeleton key={index} {...TILE_SIZE} radius={radii.thumbnail} />
        ))}
      </Row>
      <Skeleton width={112} height={18} style={styles.heading} />
      <Row gap={10}>
        {Array.from({ length: 4 }, (_, index) => (
          <View key={index} style={styles.product}>
            <Skeleton width={COMPACT_CARD_WIDTH} height={COMPACT_CARD_WIDTH} radius={radii.thumbnail} />
            <Skeleton width={84} height={10} />
            <Skeleton width={52} height={14} />
          </View>
        ))}
      </Row>
      <Skeleton width={112} height={18} style={styles.heading} />
      <Row gap={10}>
        <Skeleton width={240} height={88} radius={radii.card} />
        <Skeleton width={240} height={88} radius={radii.card} />
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: 14, paddingTop: 10, paddingHorizontal: spacing.screen },
  heading: { marginTop: 2 },
  product: { gap: spacing.sm },
});
