import { expect, SHOPPER_EMAIL, STAFF_EMAIL, test } from '../support/fixtures.ts';
import { longPressMap, pickScenePhotos, waitForMap } from '../support/spotActions.ts';

const SPOT_NAME = 'Balıklıgöl Rayı';
const IN_SANLIURFA = { permissions: ['geolocation'], geolocation: { latitude: 37.15, longitude: 38.79 } };
const PIXELS_TO_EGYPT = 200;

test('acceptance check 7: a rail spot is invisible to others until staff approve it', async ({ openApp, shop }) => {
  const loadGuestPins = async () => (await shop.sendRequest('GET', '/spot-pins')).pins.flat();
  const submitter = await openApp('/spots', { email: SHOPPER_EMAIL, ...IN_SANLIURFA });
  await submitter.getByRole('button', { name: 'Add a spot' }).click();
  await pickScenePhotos(submitter, 'Library', ['rail-sinop-kinked-bar']);
  // The photo moves the fields below it, which would cancel a press in progress.
  await expect(submitter.getByRole('group', { name: 'Photos' }).locator('img[src*="/media/"]')).toBeVisible();
  await submitter.getByRole('textbox', { name: 'Name' }).fill(SPOT_NAME);
  await submitter.getByRole('radiogroup', { name: 'Type' }).getByRole('radio', { name: 'Rail' }).click();
  await submitter.getByRole('button', { name: 'Use my location' }).click();
  await expect(submitter.getByText('Şanlıurfa', { exact: true })).toBeVisible();
  await submitter.getByRole('button', { name: 'Send for review' }).click();
  await expect(submitter.getByRole('heading', { name: 'Sent for review' })).toBeVisible();

  const otherUser = await openApp('/spots', { email: 'ece@rampa.test' });
  await otherUser.getByRole('button', { name: 'Show as a list' }).click();
  await otherUser.getByPlaceholder('Search by name or province').fill(SPOT_NAME);
  await expect(otherUser.getByRole('heading', { name: 'No spots found' })).toBeVisible();
  expect(await loadGuestPins()).not.toContain(SPOT_NAME);

  const staff = await openApp('/staff/spots', { email: STAFF_EMAIL });
  await staff.getByRole('heading', { name: 'Karşıyaka İskele Rayı' }).hover();
  await staff.mouse.wheel(0, 3000);
  await staff.getByRole('button', { name: `Approve ${SPOT_NAME}` }).click();
  await expect(staff.getByText(`“${SPOT_NAME}” is on the map`)).toBeVisible();
  expect(await loadGuestPins()).toContain(SPOT_NAME);

  await otherUser.reload();
  await otherUser.getByRole('radio', { name: /^Rail/ }).click();
  await otherUser.getByRole('group', { name: 'Spot map' }).getByRole('button', { name: SPOT_NAME }).click();
  await otherUser.getByRole('button', { name: /1 photo/ }).click();
  await expect(otherUser.getByRole('heading', { name: SPOT_NAME })).toBeVisible();
});

test('acceptance check 8: a pin outside Türkiye is refused with a message', async ({ openApp }) => {
  const page = await openApp('/add-spot', { email: SHOPPER_EMAIL });
  await page.getByRole('button', { name: 'Pick on the map' }).click();
  const map = await waitForMap(page, 'Position map');
  const confirmButton = page.getByRole('button', { name: 'Use this position' });

  await longPressMap(map, PIXELS_TO_EGYPT);
  await expect(page.getByRole('alert')).toContainText('Spots must be inside Türkiye.');
  await expect(confirmButton).toBeDisabled();

  await longPressMap(map);
  await expect(page.getByText('Kayseri')).toBeVisible();
  await expect(confirmButton).toBeEnabled();
});

test('acceptance check 11: with location denied, the map is centred on Türkiye with a banner', async ({ openApp }) => {
  const page = await openApp('/spots', { permissions: [] });

  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(await waitForMap(page, 'Spot map')).toHaveAttribute('data-center', '39.0, 35.2');
});
