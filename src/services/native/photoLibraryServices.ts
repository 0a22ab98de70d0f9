import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { PhotoFormat, PhotoLibraryServices } from '../MapServices';

// The largest size that the server keeps.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export async function saveResizedCopy(uri: string, format: PhotoFormat, maxEdgePixels = MAX_EDGE_PIXELS) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded camera photo holds about 50 MB of native memory until it is released.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return result.uri;
}

export const photoLibraryServices: PhotoLibraryServices = {
  requestLibraryPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  async pickLibraryPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // A PNG stays a PNG, because JPEG turns a transparent background black.
    return assets?.map(({ uri, mimeType }) => ({ uri, format: mimeType === 'image/png' ? 'png' : 'jpeg' })) ?? [];
  },
  resizePhoto: saveResizedCopy,
};
