import { Directory, File, Paths } from 'expo-file-system';
import { ApiError } from '../../lib/ApiError';
import type { PhotoFormat } from '../MapServices';
import { saveResizedCopy } from './photoLibraryServices';

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
// A square of this edge fits MAX_UPLOAD_BYTES uncompressed, at 4 bytes a pixel.
const REDUCED_EDGE_PIXELS = 1100;

const getPhotoDirectory = () => new Directory(Paths.cache, 'photos');

/** A photographic PNG barely compresses, so its first copy can exceed the upload limit. */
async function createUploadableCopy(uri: string, format: PhotoFormat): Promise<File> {
  const file = new File(await saveResizedCopy(uri, format));
  if (file.size <= MAX_UPLOAD_BYTES) return file;
  file.delete();
  return new File(await saveResizedCopy(uri, format, REDUCED_EDGE_PIXELS));
}

/** Moves the resized copy into the app's photo directory, and deletes the picker's or the camera's original. */
export async function storeResizedPhoto(uri: string, format: PhotoFormat): Promise<string> {
  const resizedFile = await createUploadableCopy(uri, format);
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  await resizedFile.move(directory);
  // The original still has its location metadata. A URI outside the cache is the user's own file, not a copy.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  return resizedFile.uri;
}

/** The system may empty the cache while a draft waits. React Native would report that as a network failure. */
export function assertFileExists(uri: string): void {
  if (uri.startsWith('file:') && !new File(uri).exists) throw new ApiError(0, 'file_missing', `No file at ${uri}`);
}

export function deleteStoredPhotos(): void {
  const directory = getPhotoDirectory();
  if (directory.exists) directory.delete();
}
