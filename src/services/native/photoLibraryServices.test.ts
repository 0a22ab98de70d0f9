import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoLibraryServices } from './photoLibraryServices';

jest.mock('expo-image-picker');

it.each([
  ['image/png', 'png'],
  ['image/heic', 'jpeg'],
  ['image/jpeg', 'jpeg'],
])('resizes a picked %s as %s', async (mimeType, format) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked', mimeType }] });

  expect(await photoLibraryServices.pickLibraryPhotos(1)).toEqual([{ uri: 'file:///picked', format }]);
});
