import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import type { ImageReference } from '../../../components/RemoteImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoPagerProps {
  images: ImageReference[];
  width: number;
  height: number;
  /** Draws one page. It fills its parent. */
  renderPhoto: (image: ImageReference, index: number) => ReactNode;
  onIndexChange: (index: number) => void;
  /** Scroll to `index * width` to show a photo. */
  ref: Ref<ScrollView>;
}

/** Photos to swipe through. Pressing one opens it full screen. */
export function PhotoPager({ images, width, height, renderPhoto, onIndexChange, ref }: PhotoPagerProps) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <>
      <ScrollView
        ref={ref}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {images.map((image, index) => (
          <Pressable
            key={image.url}
            role="button"
            aria-label={t('media.enlargePhoto', { number: index + 1 })}
            onPress={() => setViewerIndex(index)}
            style={{ width, height }}
          >
            {renderPhoto(image, index)}
          </Pressable>
        ))}
      </ScrollView>
      {viewerIndex !== null && (
        <PhotoViewer images={images} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </>
  );
}
