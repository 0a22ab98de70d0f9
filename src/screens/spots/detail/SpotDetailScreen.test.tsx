import { act, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../../test/actions';
import { buildPhoto, buildSpot } from '../../../../test/builders/spots';
import { buildUser } from '../../../../test/builders/users';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../../test/renderScreen';
import { stubPage } from '../../../../test/stubs';
import { invalidateSpots } from '../../../api/spots';

function renderSpot(spot = buildSpot()) {
  api.onGet('/spots/spot-1').reply(200, spot);
  api.onGet('/spots/spot-1/suggestion').reply(200, { suggestion: null });
  stubPage('/videos', []);
  return renderScreen('SpotDetail', { params: { spotId: spot.id }, user: buildUser(), parentScreen: 'MySpots' });
}

it.each(['A deep bowl by the sea.', 'Antalya', 'Smooth surface', 'Polished concrete', 'Çağla Aksoy'])(
  'shows "%s"',
  async (text) => {
    await renderSpot();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it("opens directions in the device's maps app", async () => {
  const { actor, services } = await renderSpot();

  await pressByRole(actor, 'Get directions');

  expect(services.openDirections).toHaveBeenCalledWith({ lat: 36.877, lng: 30.66 });
});

it('shares the public link', async () => {
  const { actor, services } = await renderSpot();

  await pressByRole(actor, 'Share');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(buildSpot().shareUrl));
});

it('steps through the photos in the full-screen viewer', async () => {
  const { actor } = await renderSpot(buildSpot({ photos: [buildPhoto(), buildPhoto('photo-2')] }));
  await pressByRole(actor, 'View photo 1 full screen');

  await pressByRole(actor, 'Next photo');

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

it('sends a report with its reason and note', async () => {
  api.onPost('/spots/spot-1/reports').reply(204);
  const { actor } = await renderSpot();
  await pressByRole(actor, 'Report this spot');
  await actor.press(screen.getByRole('radio', { name: 'Dangerous or private property' }));
  await actor.paste(screen.getByLabelText('Details (optional)'), 'A school yard');

  await pressByRole(actor, 'Send report');

  expect(getRequestBodies('post', '/spots/spot-1/reports')).toEqual([{ reason: 'dangerous', note: 'A school yard' }]);
});

it('blocks the submitter after a confirmation', async () => {
  api.onPut('/me/blocks/user-2').reply(204);
  const { actor } = await renderSpot();
  await pressByRole(actor, 'Block Çağla Aksoy');

  await pressByRole(actor, 'Block');

  expect(await screen.findByText('Çağla Aksoy is blocked')).toBeOnTheScreen();
});

it('does not offer the submitter to report their own spot', async () => {
  await renderSpot(buildSpot({ submitter: buildUser() }));

  expect(screen.queryByRole('button', { name: 'Report this spot' })).toBeNull();
});

it('offers no share link for a pending spot', async () => {
  await renderSpot(buildSpot({ status: 'pending' }));

  expect(screen.getByText('In review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('hides the cached copy of a spot that was unpublished', async () => {
  await renderSpot();
  api.onGet('/spots/spot-1').reply(404, { code: 'not_found' });

  act(() => void invalidateSpots());
  await advanceTimers();

  expect(screen.getByRole('heading', { name: 'This is no longer here' })).toBeOnTheScreen();
});
