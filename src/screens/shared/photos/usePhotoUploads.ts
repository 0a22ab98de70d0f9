import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { uploadMedia } from '../../../api/media';
import type { PhotoItem, UploadedImage } from '../../../lib/photoItems';
import { useServices } from '../../../services/ServicesContext';

export interface PhotoUpload {
  photo: PhotoItem;
  progress: number;
  error: Error | null;
  retryUpload: () => void;
}

/** Queries, so that an upload starts with its photo, resumes on reconnection and is canceled when the photo is removed. */
export function usePhotoUploads(
  photos: PhotoItem[],
  onUploaded: (key: string, image: UploadedImage) => void,
): PhotoUpload[] {
  const { appendFile } = useServices();
  const [progressByKey, setProgressByKey] = useState<Record<string, number>>({});

  async function uploadPhoto({ key, localUri = '' }: PhotoItem, signal: AbortSignal) {
    // The server determines the type from the content.
    const file = { uri: localUri, name: 'photo', mimeType: 'application/octet-stream' };
    const onProgress = (progress: number) => setProgressByKey((current) => ({ ...current, [key]: progress }));
    const image = await uploadMedia(appendFile, file, { signal, onProgress });
    onUploaded(key, image);
    return image;
  }

  const queries = useQueries({
    queries: photos.map((photo) => ({
      queryKey: ['photoUpload', photo.key],
      queryFn: ({ signal }: { signal: AbortSignal }) => uploadPhoto(photo, signal),
      enabled: !photo.image,
      staleTime: Infinity,
      gcTime: 0,
    })),
  });

  return photos.map((photo, index) => {
    const query = queries[index];
    return {
      photo,
      progress: progressByKey[photo.key] ?? 0,
      error: query && !query.isFetching ? query.error : null,
      retryUpload: () => void query?.refetch(),
    };
  });
}
