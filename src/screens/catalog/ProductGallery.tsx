import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { RemoteImage, type ImageReference } from '../../components/RemoteImage';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { PhotoPager } from '../shared/photos/PhotoPager';
import { GalleryPhoto } from './GalleryPhoto';

interface ProductGalleryProps {
  images: ImageReference[];
  width: number;
  height: number;
}

export function ProductGallery({ images, width, height }: ProductGalleryProps) {
  const { t } = useTranslation();
  const pagerRef = useRef<ScrollView>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <View style={[styles.gallery, { height }]}>
      {images.length === 0 && <RemoteImage image={null} size="large" style={StyleSheet.absoluteFill} />}
      <PhotoPager
        ref={pagerRef}
        images={images}
        width={width}
        height={height}
        renderPhoto={(image, index) => (
          <GalleryPhoto
            image={image}
            topInset={index === 0 ? Math.max(height - width, 0) : 0}
            loadsLargeSize={index <= activeIndex + 1}
          />
        )}
        onIndexChange={setActiveIndex}
      />
      {images.length > 1 && (
        <ScrollView
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          style={styles.thumbnails}
          contentContainerStyle={styles.thumbnailColumn}
        >
          {images.map((image, index) => (
            <AnimatedPressable
              key={image.url}
              role="radio"
              aria-checked={index === activeIndex}
              aria-label={t('catalog.product.photo', { position: index + 1, total: images.length })}
              onPress={() => pagerRef.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === activeIndex && styles.activeThumbnail]}
            >
              <RemoteImage image={image} size="small" style={StyleSheet.absoluteFill} />
            </AnimatedPressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: 'hidden', borderBottomLeftRadius: radii.hero, borderBottomRightRadius: radii.hero },
  thumbnails: { position: 'absolute', right: spacing.screen, bottom: 14, maxHeight: '54%' },
  thumbnailColumn: { gap: 6 },
  thumbnail: {
    width: MIN_TOUCH_SIZE + 4,
    height: MIN_TOUCH_SIZE + 4,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.border,
  },
  activeThumbnail: { borderColor: colors.textPrimary },
});
