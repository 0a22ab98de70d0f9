import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import type { Banner } from '../../api/home';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { BANNER_ASPECT_RATIO, BannerCard } from '../../components/BannerCard';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { toDeepLink } from '../shared/linkTargets';
import { useOpenDeepLink } from '../shared/useOpenDeepLink';

const CARD_GAP = 10;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]);
}

export function BannerCarousel({ banners }: { banners: Banner[] }) {
  const openDeepLink = useOpenDeepLink();
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * spacing.screen;

  return (
    <Carousel
      data={banners}
      keyExtractor={(banner) => banner.id}
      loop={false}
      scrollEnabled={banners.length > 1}
      itemSize={cardWidth + CARD_GAP}
      onConfigurePanGesture={configurePanGesture}
      style={[styles.carousel, { width, height: cardWidth / BANNER_ASPECT_RATIO }]}
      contentContainerStyle={styles.content}
      renderItem={({ item: banner, index }) => (
        <AnimatedPressable
          aria-label={[banner.eyebrow, banner.title, banner.subtitle].filter(Boolean).join(', ')}
          onPress={() => openDeepLink(toDeepLink(banner.target))}
          style={{ width: cardWidth }}
        >
          <BannerCard {...banner}>
            {banners.length > 1 && (
              <Row gap={5}>
                {banners.map(({ id }, dotIndex) => (
                  <View key={id} style={[styles.dot, dotIndex === index && styles.activeDot]} />
                ))}
              </Row>
            )}
          </BannerCard>
        </AnimatedPressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  carousel: { marginBottom: 14 },
  content: { marginLeft: spacing.screen, overflow: 'visible' },
  dot: { width: 5, height: 5, borderRadius: radii.full, backgroundColor: colors.textPrimary, opacity: 0.5 },
  activeDot: { width: 18, opacity: 1 },
});
