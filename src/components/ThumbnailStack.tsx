import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../constants/theme';
import { RemoteImage, type ImageReference } from './RemoteImage';

const MAX_IMAGE_COUNT = 3;

interface ThumbnailStackProps {
  images: (ImageReference | null)[];
  size: number;
  /** The colour behind the stack, which outlines each thumbnail. */
  backgroundColor: ColorName;
}

/** The first images of a cart or an order, overlapping. */
export function ThumbnailStack({ images, size, backgroundColor }: ThumbnailStackProps) {
  const shownImages = images.length === 0 ? [null] : images.slice(0, MAX_IMAGE_COUNT);
  const frameStyle = { width: size, height: size, borderRadius: size * 0.3, borderColor: colors[backgroundColor] };

  return (
    <View aria-hidden style={styles.stack}>
      {shownImages.map((image, index) => (
        <RemoteImage
          key={index}
          image={image}
          size="small"
          style={[styles.image, frameStyle, index > 0 && { marginLeft: -size * 0.36 }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  image: { borderWidth: 2 },
});
