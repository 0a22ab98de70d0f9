import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../../test/actions';
import { buildFieldError } from '../../../../test/builders/errors';
import { buildSpot } from '../../../../test/builders/spots';
import { buildStaff } from '../../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../../test/renderScreen';
import { fillForm, renderForm, stubSpotFormApi } from '../../../../test/spotFormActions';
import { stubPage } from '../../../../test/stubs';
import { clearSpotDraft } from '../../../stores/spotDraft';

const getButton = (name) => screen.getByRole('button', { name });

/** Unmounts the app and resets its in-memory state, keeping only what was written to storage. */
async function killApp() {
  const storedDraft = await AsyncStorage.getItem('rampa.spotDraft');
  await screen.unmountAsync();
  clearSpotDraft();
  onlineManager.setOnline(true);
  await AsyncStorage.setItem('rampa.spotDraft', storedDraft);
}

beforeEach(stubSpotFormApi);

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
