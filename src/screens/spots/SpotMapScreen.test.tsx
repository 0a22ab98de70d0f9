import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildSpot, toPinTuple } from '../../../test/builders/spots';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';
import { queryClient } from '../../api/queryClient';

const BOWL = buildSpot();
const RAIL = buildSpot({
  id: 'spot-2',
  name: 'Moda Rayı',
  type: 'rail',
  province: 'İstanbul',
  lat: 40.981,
  lng: 29.022,
});
const TURKIYE_CENTER = { lat: 39, lng: 35.2 };

const getMap = () => screen.getByLabelText('Spot map');
const getButton = (name) => screen.getByRole('button', { name });
const queryCard = () => screen.queryByRole('button', { name: /Antalya/ });

function renderMap(options = {}) {
  api.onGet('/spot-pins').reply(200, { pins: [BOWL, RAIL].map(toPinTuple) });
  api.onGet('/spots/spot-1').reply(200, BOWL);
  return renderScreen('Spots', options);
}

describe('the map', () => {
  it('shows only the pins of the selected type', async () => {
    const { actor } = await renderMap();

    await actor.press(screen.getByRole('radio', { name: /Rail/ }));

    expect(getMap().props.pins).toMatchObject([{ id: RAIL.id }]);
  });

  it('opens the card again after it was closed', async () => {
    const { actor } = await renderMap();
    await pressByRole(actor, 'Pin Falez Bowl');
    fireEvent(getMap(), 'press');
    expect(queryCard()).toBeNull();

    await pressByRole(actor, 'Pin Falez Bowl');

    expect(queryCard()).toBeOnTheScreen();
  });

  it("closes the card on Android's back button", async () => {
    const { actor, services } = await renderMap();
    await pressByRole(actor, 'Pin Falez Bowl');

    act(() => services.interceptBackButton.mock.lastCall[0]());

    expect(queryCard()).toBeNull();
  });

  it('opens Spot Detail from the card', async () => {
    const { actor } = await renderMap();
    await pressByRole(actor, 'Pin Falez Bowl');

    await actor.press(queryCard());

    expect(await screen.findByRole('heading', { name: 'Falez Bowl' })).toBeOnTheScreen();
  });

  it('selects the spot of the spotId parameter', async () => {
    await renderMap({ params: { spotId: BOWL.id } });

    expect(getMap().props).toMatchObject({ marker: { id: BOWL.id }, camera: { center: { lat: BOWL.lat } } });
  });

  it('centres on a user who is near a spot', async () => {
    await renderMap();

    expect(getMap().props.camera.center).toEqual({ lat: 40.99, lng: 29.03 });
  });

  it('centres on Türkiye and links to settings when location is denied', async () => {
    const { actor, services } = await renderMap({ services: { getLocationPermission: async () => 'denied' } });

    await pressByRole(actor, 'Open settings');

    expect(getMap().props.camera.center).toEqual(TURKIYE_CENTER);
    expect(services.getCurrentPosition).not.toHaveBeenCalled();
    expect(services.openSettings).toHaveBeenCalled();
  });

  it('shows the pins while the position request is pending', async () => {
    await renderMap({ services: { getCurrentPosition: () => new Promise(() => undefined) } });

    expect(getButton('Pin Falez Bowl')).toBeOnTheScreen();
  });

  it('does not repeat a failed position request when the app regains focus', async () => {
    const getCurrentPosition = jest.fn().mockRejectedValue(new Error('Location services are disabled'));
    await renderMap({ services: { getCurrentPosition } });

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTimers();

    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('shows the stored pins after an offline restart', async () => {
    await renderMap();
    await screen.unmountAsync();
    queryClient.clear();
    api.onGet().networkError();
    api.onGet('/spot-pins').networkError();

    await renderScreen('Spots');

    expect(getButton('Pin Falez Bowl')).toBeOnTheScreen();
    expect(screen.getByText('Showing the last saved spots')).toBeOnTheScreen();
    expect(getButton('Add a spot')).toBeDisabled();
  });

  it('shows that the first pins are loading', async () => {
    api.onGet('/spot-pins').reply(() => new Promise(() => undefined));

    await renderScreen('Spots');

    expect(screen.getByLabelText('Loading spots')).toBeOnTheScreen();
  });

  it('offers a retry when the pins fail to load', async () => {
    api.onGet('/spot-pins').replyOnce(400, { code: 'bad_request' });
    const { actor } = await renderMap();

    await pressByRole(actor, 'Try again');

    expect(await screen.findByRole('button', { name: 'Pin Falez Bowl' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  const getRowNames = () => screen.getAllByText(/Falez Bowl|Moda Rayı/).map((text) => text.props.children);

  it('replaces the map in a build without a Mapbox token, nearest spot first', async () => {
    await renderMap({ services: { MapView: null } });

    expect(getRowNames()).toEqual(['Moda Rayı', 'Falez Bowl']);
    expect(screen.getByText('İstanbul · 1.2 km away')).toBeOnTheScreen();
  });

  it('matches a search regardless of case and Turkish letters', async () => {
    const { actor } = await renderMap();
    await pressByRole(actor, 'Show as a list');

    await actor.paste(screen.getByLabelText('Search by name or province'), 'RAYI istanbul');
    await advanceTimers();

    expect(getRowNames()).toEqual(['Moda Rayı']);
  });
});
