import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { RemoteImage, type ImageReference } from '../../components/RemoteImage';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { PhotoViewer } from '../shared/PhotoViewer';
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
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View style={[styles.gallery, { height }]}>
      {images.length === 0 && <RemoteImage image={null} size="large" style={StyleSheet.absoluteFill} />}
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {images.map((image, index) => (
          <Pressable
            key={image.url}
            role="button"
            aria-label={t('catalog.product.enlargePhoto', { position: index + 1 })}
            onPress={() => setViewedIndex(index)}
            style={{ width, height }}
          >
            <GalleryPhoto
              image={image}
              topInset={index === 0 ? Math.max(height - width, 0) : 0}
              loadsLargeSize={index <= activeIndex + 1}
            />
          </Pressable>
        ))}
      </ScrollView>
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
      {viewedIndex !== null && (
        <PhotoViewer images={images} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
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
