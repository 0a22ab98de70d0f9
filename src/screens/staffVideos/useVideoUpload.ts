import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { uploadMedia } from '../../api/media';
import { ApiError } from '../../lib/ApiError';
import { useServices } from '../../services/ServicesContext';

const MAX_VIDEO_BYTES = 200 * 1024 * 1024;
const MAX_VIDEO_DURATION_MS = 10 * 60_000;

/** The server has the same limits; checking here saves minutes of uploading. */
function assertWithinLimits({ fileSize, duration }: ImagePickerAsset): void {
  if (fileSize && fileSize > MAX_VIDEO_BYTES) {
    throw new ApiError(413, 'video_too_large', `fileSize ${fileSize} exceeds ${MAX_VIDEO_BYTES} bytes`);
  }
  if (duration && duration > MAX_VIDEO_DURATION_MS) {
    throw new ApiError(400, 'video_too_long', `duration ${duration} exceeds ${MAX_VIDEO_DURATION_MS} ms`);
  }
}

/** One upload at a time. Leaving the screen cancels it. */
export function useVideoUpload() {
  const { appendFile } = useServices();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, reset, variables, data, error } = useMutation({
    mutationFn(asset: ImagePickerAsset) {
      assertWithinLimits(asset);
      abortControllerRef.current = new AbortController();
      const file = { uri: asset.uri, name: 'video', mimeType: asset.mimeType ?? 'video/mp4' };
      return uploadMedia(appendFile, file, { onProgress: setProgress, signal: abortControllerRef.current.signal });
    },
    meta: { hasInlineError: true },
  });

  function cancelUpload() {
    abortControllerRef.current?.abort();
    reset();
  }

  return { asset: variables, mediaId: data?.id, progress, error, startUpload: mutate, cancelUpload };
}

export type VideoUpload = ReturnType<typeof useVideoUpload>;
