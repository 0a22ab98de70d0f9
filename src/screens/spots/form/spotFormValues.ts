import { randomUUID } from 'expo-crypto';
import type { Spot, SpotEdit } from '../../../api/spots';
import { getImageIds, toPhotoItems, type PhotoItem } from '../../../lib/photoItems';
import type { SpotFormValues } from '../../../stores/spotDraft';

export const EMPTY_SPOT_VALUES: SpotFormValues = {
  photos: [],
  name: '',
  type: null,
  position: null,
  description: '',
  roughness: null,
  surfaceNotes: '',
};

export function toSpotFormValues(spot: Spot): SpotFormValues {
  const { photos, name, type, lat, lng, description, roughness, surfaceNotes } = spot;
  return { photos: toPhotoItems(photos), name, type, position: { lat, lng }, description, roughness, surfaceNotes };
}

export function toSpotContent({ photos, type, position, ...values }: SpotFormValues): SpotEdit {
  if (!type || !position) throw new Error('type and position are required; validate the form first');
  return { ...values, ...position, type, photoIds: getImageIds(photos) };
}

/** The server trims and normalizes each text. */
export function hasSpotContent(spot: Spot, content: SpotEdit): boolean {
  const textKeys = ['name', 'description', 'surfaceNotes'] as const;
  const valueKeys = ['type', 'roughness', 'lat', 'lng'] as const;
  return (
    textKeys.every((key) => spot[key] === content[key]?.trim().normalize()) &&
    valueKeys.every((key) => spot[key] === content[key]) &&
    spot.photoIds.join() === content.photoIds.join()
  );
}

/** The server deletes an unattached upload after a day. A new key without an image uploads the local file again. */
export function resetExpiredPhotos(photos: PhotoItem[], expiredIds: string[]): PhotoItem[] {
  return photos.flatMap((photo) => {
    if (!photo.image || !expiredIds.includes(photo.image.id)) return photo;
    return photo.localUri ? { key: randomUUID(), localUri: photo.localUri } : [];
  });
}
