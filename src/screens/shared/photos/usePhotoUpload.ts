import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { uploadMedia } from '../../../api/media';
import type { PhotoItem, UploadedImage } from '../../../lib/photoItems';
import type { PhotoFormat } from '../../../services/MapServices';
import { useServices } from '../../../services/ServicesContext';

/** A query, so that the upload starts on mount, resumes on reconnection and is canceled when the photo is removed. */
export function usePhotoUpload(photo: PhotoItem, format: PhotoFormat, onUploaded: (image: UploadedImage) => void) {
  const { appendFile } = useServices();
  const [progress, setProgress] = useState(0);
  const file = { uri: photo.localUri ?? '', name: `photo.${format}`, mimeType: `image/${format}` };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['photoUpload', photo.key],
    queryFn: ({ signal }) => uploadMedia(appendFile, file, { signal, onProgress: setProgress }),
    enabled: !photo.image,
    staleTime: Infinity,
    gcTime: 0,
  });

  const handleUploaded = useEffectEvent(onUploaded);
  useEffect(() => {
    if (data) handleUploaded(data);
  }, [data]);

  return { progress, error: isFetching ? null : error, retryUpload: () => void refetch() };
}
