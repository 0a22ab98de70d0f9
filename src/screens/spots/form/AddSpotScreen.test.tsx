import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../../test/actions';
import { buildFieldError } from '../../../../test/builders/errors';
import { buildPhoto, buildSpot } from '../../../../test/builders/spots';
import { buildStaff, buildUser } from '../../../../test/builders/users';
import { createFakeViewfinder } from '../../../../test/fakes/createFakeMapServices';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../../test/renderScreen';
import { stubPage } from '../../../../test/stubs';
import { clearSpotDraft } from '../../../stores/spotDraft';

const getButton = (name) => screen.getByRole('button', { name });
const renderForm = (services = {}) => renderScreen('AddSpot', { user: buildUser(), services });

async function fillForm(actor) {
  await pressByRole(actor, 'Library');
  await actor.paste(screen.getByLabelText('Name'), 'Moda Rayı');
  await actor.press(screen.getByRole('radio', { name: 'Rail' }));
  await pressByRole(actor, 'Use my location');
}

/** Unmounts the app and resets its in-memory state, keeping only what was written to storage. */
async function killApp() {
  const storedDraft = await AsyncStorage.getItem('rampa.spotDraft');
  await screen.unmountAsync();
  clearSpotDraft();
  onlineManager.setOnline(true);
  await AsyncStorage.setItem('rampa.spotDraft', storedDraft);
}

beforeEach(() => {
  api.onPost('/media').reply(201, buildPhoto());
  api.onPost('/spot-pins/check').reply(200, { province: 'İstanbul', duplicates: [] });
  api.onPost('/spots').reply(201, buildSpot({ status: 'pending' }));
});

describe('submitting', () => {
  it('sends the spot and shows "Sent for review"', async () => {
    const { actor } = await renderForm();
    await fillForm(actor);

    await pressByRole(actor, 'Send for review');

    expect(getRequestBodies('post', '/spots')).toMatchObject([
      { name: 'Moda Rayı', type: 'rail', lat: 40.99, lng: 29.03, photoIds: ['photo-1'] },
    ]);
    expect(screen.getByRole('heading', { name: 'Sent for review' })).toBeOnTheScreen();
  });

  it('shows an error at each missing field', async () => {
    const { actor } = await renderForm();

    await pressByRole(actor, 'Send for review');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual(
      expect.arrayContaining([
        'Add at least one photo.',
        'The name needs at least 3 characters.',
        'Choose a type.',
        'Place a pin, or use your location.',
      ]),
    );
  });

  it('explains the pending limit', async () => {
    api.onPost('/spots').reply(409, { code: 'too_many_pending_spots', details: { maxCount: 5 } });
    const { actor } = await renderForm();
    await fillForm(actor);

    await pressByRole(actor, 'Send for review');

    expect(screen.getByRole('alert')).toHaveTextContent(/already have 5 spots in review/);
  });

  it('can be repeated after the server refuses a field that has no input', async () => {
    api.onPost('/spots').reply(400, buildFieldError('lat', 'outside_turkiye'));
    const { actor } = await renderForm();
    await fillForm(actor);

    await pressByRole(actor, 'Send for review');
    await pressByRole(actor, 'Send for review');

    expect(getRequestBodies('post', '/spots')).toHaveLength(2);
  });

  it('asks for another attempt once the connection that dropped has returned', async () => {
    api.onPost('/spots').networkError();
    api.onGet('/health').reply(200);
    const { actor } = await renderForm();
    await fillForm(actor);
    await pressByRole(actor, 'Send for review');

    await advanceTimers(5000);

    expect(screen.getByRole('alert')).toHaveTextContent('The connection dropped. You can safely try again.');
  });

  it('publishes through the staff route on StaffAddSpot', async () => {
    api.onPost('/staff/spots').reply(201, buildSpot());
    const { actor } = await renderScreen('StaffAddSpot', { user: buildStaff(), parentScreen: 'MySpots' });
    await fillForm(actor);

    await pressByRole(actor, 'Publish');

    expect(getRequestBodies('post', '/staff/spots')).toHaveLength(1);
  });
});

describe('the draft', () => {
  it('restores the name, pin and photos after the app is killed with the camera open', async () => {
    const { actor } = await renderForm();
    await fillForm(actor);
    await pressByRole(actor, 'Camera');
    await killApp();

    await renderForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Moda Rayı');
    expect(screen.getByText('40.99000, 29.03000')).toBeOnTheScreen();
    expect(getButton('Remove photo 1')).toBeOnTheScreen();
  });

  it('repeats its idempotencyKey after a lost response and a restart', async () => {
    api.onPost('/spots').networkError();
    const { actor } = await renderForm();
    await fillForm(actor);
    await pressByRole(actor, 'Send for review');
    await killApp();

    await pressByRole((await renderForm()).actor, 'Send for review');

    const [firstBody, secondBody] = getRequestBodies('post', '/spots');
    expect(secondBody).toEqual({ ...firstBody, idempotencyKey: expect.stringMatching(firstBody.idempotencyKey) });
  });

  it('names the spot that arrived although its response was lost', async () => {
    await fillForm((await renderForm()).actor);
    await killApp();
    stubPage('/me/spots', [buildSpot({ name: 'Moda Rayı', photoIds: ['photo-1'] })]);

    await renderForm();

    expect(screen.getByText('“Moda Rayı” has reached us')).toBeOnTheScreen();
  });

  it('stays when the server ignores it because its first submission is approved', async () => {
    api.onPost('/spots').reply(201, buildSpot({ status: 'approved' }));
    const { actor } = await renderForm();
    await fillForm(actor);

    await pressByRole(actor, 'Send for review');

    expect(screen.getByRole('alert')).toHaveTextContent(/already on the map/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Moda Rayı');
  });

  it('is empty after a submission', async () => {
    const { actor } = await renderForm();
    await fillForm(actor);
    await pressByRole(actor, 'Send for review');
    await killApp();

    await renderForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('photos', () => {
  it('uploads the resized copy of a camera photo', async () => {
    const { actor, services } = await renderForm();
    await pressByRole(actor, 'Camera');

    await pressByRole(actor, 'Take photo');

    expect(services.appendFile.mock.lastCall[2]).toMatchObject({ uri: 'file:///camera-resized.jpg' });
  });

  it('takes a photo after a capture that failed', async () => {
    const takePhoto = jest
      .fn()
      .mockRejectedValueOnce(new Error('ImageCaptureFailed'))
      .mockResolvedValue('file:///a.jpg');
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
    const { actor } = await renderForm({ pickLibraryPhotos: async () => ['file:///a.jpg', 'file:///b.jpg'] });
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
});

describe('the position', () => {
  async function placePin(actor, eventName, position) {
    await pressByRole(actor, 'Pick on the map');
    fireEvent(screen.getByLabelText('Position map'), eventName, position);
    await advanceTimers();
  }

  it.each(['longPress', 'markerDrag'])('is set by the map event %s', async (eventName) => {
    const { actor } = await renderForm();
    await placePin(actor, eventName, { lat: 41, lng: 29 });

    await pressByRole(actor, 'Use this position');

    expect(screen.getByText('41.00000, 29.00000')).toBeOnTheScreen();
  });

  it('cannot be confirmed outside Türkiye', async () => {
    api.onPost('/spot-pins/check').reply(400, { code: 'outside_turkiye' });
    const { actor } = await renderForm();

    await placePin(actor, 'longPress', { lat: 36.4341, lng: 28.2176 });

    expect(screen.getByText('Spots must be inside Türkiye.')).toBeOnTheScreen();
    expect(getButton('Use this position')).toBeDisabled();
  });

  it('shows the spot that it may duplicate', async () => {
    api
      .onPost('/spot-pins/check')
      .reply(200, { province: 'Antalya', duplicates: [{ spot: buildSpot(), distanceMeters: 12 }] });
    const { actor } = await renderForm();

    await fillForm(actor);

    expect(getButton(/Falez Bowl/)).toHaveTextContent(/12 m away/);
  });

  it('names a permission that is refused in the picker', async () => {
    const { actor } = await renderForm({ requestLocationPermission: async () => 'denied' });
    await pressByRole(actor, 'Pick on the map');

    await pressByRole(actor, 'Go to my location');

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  it('offers manual placement when no position arrives within 10 s', async () => {
    const { actor } = await renderForm({ getCurrentPosition: () => new Promise(() => undefined) });
    await pressByRole(actor, 'Use my location');

    await advanceTimers(10_000);

    expect(screen.getByText(/Place the pin on the map yourself/)).toBeOnTheScreen();
  });
});
