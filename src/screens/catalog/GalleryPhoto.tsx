import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RemoteImage, type ImageReference } from '../../components/RemoteImage';
import { useServices } from '../../services/ServicesContext';

const EDGE_STRETCH_FACTOR = 24;

interface GalleryPhotoProps {
  image: ImageReference;
  /** Moves the photo below the status bar, and fills the gap by stretching the backdrop at its top edge. */
  topInset: number;
  loadsLargeSize: boolean;
}

export function GalleryPhoto({ image, topInset, loadsLargeSize }: GalleryPhotoProps) {
  const { apiUrl } = useServices();
  return (
    <>
      {topInset > 0 && (
        <View style={[styles.inset, { height: topInset }]}>
          <RemoteImage image={image} size="medium" style={styles.stretchedEdge} />
        </View>
      )}
      <View style={styles.photo}>
        {/* The lists have already cached the medium size, so it shows at once and offline. */}
        <RemoteImage image={image} size="medium" style={StyleSheet.absoluteFill} />
        {loadsLargeSize && (
          <Image
            source={`${apiUrl}${image.url}?size=large`}
            accessibilityLabel=""
            transition={180}
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { overflow: 'hidden' },
  stretchedEdge: { aspectRatio: 1, transformOrigin: 'top', transform: [{ scaleY: EDGE_STRETCH_FACTOR }] },
  photo: { flex: 1 },
});
