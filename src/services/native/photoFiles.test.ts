import { File, Paths } from 'expo-file-system';
import { assertFileExists, deleteStoredPhotos, storeResizedPhoto } from './photoFiles';
import { photoLibraryServices } from './photoLibraryServices';

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write('photo');
  return file;
}

async function storePhoto() {
  const original = createCacheFile('original.jpg');
  jest.spyOn(photoLibraryServices, 'resizePhoto').mockResolvedValue(createCacheFile('resized.jpg').uri);
  return { original, stored: new File(await storeResizedPhoto(original.uri, 'jpeg')) };
}

afterEach(deleteStoredPhotos);

it('keeps the resized copy and deletes the original', async () => {
  const { original, stored } = await storePhoto();

  expect([stored.exists, original.exists]).toEqual([true, false]);
});

it('accepts a stored photo for upload', async () => {
  const { stored } = await storePhoto();

  expect(() => assertFileExists(stored.uri)).not.toThrow();
});

it('refuses a photo that has left the cache with file_missing', async () => {
  const { stored } = await storePhoto();
  stored.delete();

  expect(() => assertFileExists(stored.uri)).toThrow(expect.objectContaining({ code: 'file_missing' }));
});

it('deletes the stored photos', async () => {
  const { stored } = await storePhoto();

  deleteStoredPhotos();

  expect(stored.exists).toBe(false);
});
