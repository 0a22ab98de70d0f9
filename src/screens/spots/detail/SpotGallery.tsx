import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Spot } from '../../../api/spots';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { RemoteImage } from '../../../components/RemoteImage';
import { Row } from '../../../components/Row';
import { colors, radii, spacing } from '../../../constants/theme';
import { PhotoPager } from '../../shared/photos/PhotoPager';

const MAX_HERO_HEIGHT = 448;
const TITLE_OVERLAP = 98;

export function useHeroHeight(): number {
  return Math.min(MAX_HERO_HEIGHT, Math.round(useWindowDimensions().height * 0.54));
}

/** The swipeable hero, then `children` over its lower edge, then the thumbnails. */
export function SpotGallery({ photos, children }: { photos: Spot['photos']; children: ReactNode }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const height = useHeroHeight();
  const pagerRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  return (
    <View>
      <View style={{ height }}>
        <PhotoPager
          ref={pagerRef}
          images={photos}
          width={width}
          height={height}
          renderPhoto={(photo) => <RemoteImage image={photo} size="large" style={StyleSheet.absoluteFill} />}
          onIndexChange={setSelectedIndex}
        />
        <LinearGradient
          colors={[colors.overlay, colors.backgroundClear, colors.backgroundClear, colors.overlay, colors.background]}
          locations={[0, 0.22, 0.6, 0.84, 1]}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      </View>
      <View style={styles.title}>{children}</View>
      {photos.length > 1 && (
        <Row gap={spacing.xs} style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <AnimatedPressable
              key={photo.id}
              role="radio"
              aria-label={t('media.photoNumber', { number: index + 1 })}
              aria-checked={index === selectedIndex}
              onPress={() => pagerRef.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
            >
              <RemoteImage image={photo} size="small" style={styles.thumbnailImage} />
            </AnimatedPressable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none' },
  title: { gap: 6, marginTop: -TITLE_OVERLAP, paddingHorizontal: spacing.screen, pointerEvents: 'none' },
  thumbnails: { marginTop: 14, paddingHorizontal: spacing.lg },
  thumbnail: {
    flexShrink: 1,
    width: 88,
    height: 66,
    padding: 1.5,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedThumbnail: { borderColor: colors.textPrimary },
  thumbnailImage: { flex: 1, borderRadius: radii.small },
});
