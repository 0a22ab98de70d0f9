import { act, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../../test/actions';
import { buildPhoto } from '../../../../test/builders/spots';
import { createFakeViewfinder } from '../../../../test/fakes/createFakeMapServices';
import { advanceTimers, api, getRequestBodies } from '../../../../test/renderScreen';
import { fillForm, renderForm, stubSpotFormApi } from '../../../../test/spotFormActions';

const getButton = (name) => screen.getByRole('button', { name });

beforeEach(stubSpotFormApi);

it('uploads the resized copy of a camera photo', async () => {
  const { actor, services } = await renderForm();
  await pressByRole(actor, 'Camera');

  await pressByRole(actor, 'Take photo');

  expect(services.appendFile.mock.lastCall[2]).toMatchObject({ uri: 'file:///camera-resized.jpg' });
});

it('takes a photo after a capture that failed', async () => {
  const takePhoto = jest.fn().mockRejectedValueOnce(new Error('ImageCaptureFailed')).mockResolvedValue('file:///a.jpg');
  const { actor } = await renderForm({ Viewfinder: createFakeViewfinder(takePhoto) });
  await pressByRole(actor, 'Camera');
  await pressByRole(actor, 'Take photo');
  expect(screen.getByText("The camera isn't working right now")).toBeOnTheScreen();

  await pressByRole(actor, 'Take photo');

  expect(getButton('Remove photo 1')).toBeOnTheScreen();
});

it('offers a retry after 2 minutes without progress', async () => {
  api
    .onPost('/media')
    .reply(({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)));
  const { actor } = await renderForm();
  await pressByRole(actor, 'Library');

  await advanceTimers(120_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/^The upload stopped/);
  expect(getButton('Upload photo 1 again')).toBeOnTheScreen();
});

it('does not stop a slow upload that makes progress', async () => {
  api.onPost('/media').reply(() => new Promise(() => undefined));
  const { actor } = await renderForm();
  await pressByRole(actor, 'Library');
  const [request] = api.history.post;

  await advanceTimers(100_000);
  act(() => request.onUploadProgress({ progress: 0.5 }));
  await advanceTimers(100_000);

  expect(request.signal.aborted).toBe(false);
});

it('retries only the upload that failed', async () => {
  api.onPost('/media').reply(() => (getUploadCount() === 2 ? [400, { code: 'unknown' }] : [201, buildPhoto()]));
  const getUploadCount = () => api.history.post.filter(({ url }) => url === '/media').length;
  const { actor } = await renderForm();
  await pressByRole(actor, 'Library');
  await pressByRole(actor, 'Library');

  await pressByRole(actor, 'Upload photo 2 again');

  expect(getUploadCount()).toBe(3);
  expect(screen.queryByRole('button', { name: /again$/ })).toBeNull();
});

it('keeps both of two uploads that finish together, in the chosen order', async () => {
  const photos = [buildPhoto('first'), buildPhoto('second')];
  api.onPost('/media').reply(() => [201, photos.shift()]);
  const { actor } = await renderForm({
    pickLibraryPhotos: async () => ['file:///a.jpg', 'file:///b.jpg'].map((uri) => ({ uri, format: 'jpeg' })),
  });
  await fillForm(actor);

  await pressByRole(actor, 'Move photo 2 earlier');
  await pressByRole(actor, 'Send for review');

  expect(getRequestBodies('post', '/spots')).toMatchObject([{ photoIds: ['second', 'first'] }]);
});

it('uploads a photo again when the server has deleted its upload', async () => {
  api.onPost('/spots').reply(400, { code: 'media_not_found', details: { missingIds: ['photo-1'] } });
  const { actor } = await renderForm();
  await fillForm(actor);
  api.onPost('/media').reply(201, buildPhoto('photo-2'));
  await pressByRole(actor, 'Send for review');

  await pressByRole(actor, 'Send for review');

  expect(getRequestBodies('post', '/spots').at(-1).photoIds).toEqual(['photo-2']);
});

it.each([
  ['Camera', 'requestCameraPermission', 'Camera access is off'],
  ['Library', 'requestLibraryPermission', 'Photo library access is off'],
])('links to settings when the %s permission is denied', async (source, serviceName, expectedMessage) => {
  const { actor, services } = await renderForm({ [serviceName]: async () => false });
  await pressByRole(actor, source);

  await pressByRole(actor, 'Open settings');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.openSettings).toHaveBeenCalled();
});
