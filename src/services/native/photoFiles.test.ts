import { File, Paths } from 'expo-file-system';
import { deleteStoredPhotos, storeResizedPhoto } from './photoFiles';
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

it('deletes the stored photos', async () => {
  const { stored } = await storePhoto();

  deleteStoredPhotos();

  expect(stored.exists).toBe(false);
});
