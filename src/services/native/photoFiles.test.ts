import { File, Paths } from 'expo-file-system';
import { assertFileExists, deleteStoredPhotos, storeResizedPhoto } from './photoFiles';
import { saveResizedCopy } from './photoLibraryServices';

jest.mock('./photoLibraryServices');

function createCacheFile(name, content = 'photo') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

async function storePhoto() {
  const original = createCacheFile('original.jpg');
  saveResizedCopy.mockResolvedValue(createCacheFile('resized.jpg').uri);
  return { original, stored: new File(await storeResizedPhoto(original.uri, 'jpeg')) };
}

afterEach(deleteStoredPhotos);

it('keeps the resized copy and deletes the original', async () => {
  const { original, stored } = await storePhoto();

  expect([stored.exists, original.exists]).toEqual([true, false]);
});

it('stores a smaller copy of a PNG that exceeds 5 MB', async () => {
  saveResizedCopy.mockImplementation(async (_uri, _format, edgePixels = 1600) => {
    return createCacheFile(`${edgePixels}.png`, new Uint8Array(edgePixels * edgePixels * 4)).uri;
  });

  const stored = new File(await storeResizedPhoto(createCacheFile('original.png').uri, 'png'));

  expect(stored.size).toBe(1100 * 1100 * 4);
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
