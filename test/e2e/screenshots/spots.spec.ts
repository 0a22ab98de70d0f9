import { pressButton } from '../support/actions.ts';
import { SHOPPER_EMAIL, STAFF_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';
import { dropNextResponse, longPressMap, pickScenePhotos, waitForMap } from '../support/spotActions.ts';

const IN_BESIKTAS = { permissions: ['geolocation'], geolocation: { latitude: 41.04165, longitude: 29.0066 } };

test('the spot map and a spot', async ({ openApp, t }) => {
  const page = await openApp('/spots', { email: 'ece@rampa.test', permissions: [] });
  await expect(page.getByText(t('spots.location.deniedTitle'))).toBeVisible();
  await waitForMap(page, t('spots.map.label'));
  await saveScreenshot(page, 'spots-map-location-denied');

  await page.context().setOffline(true);
  await expect(page.getByText(t('spots.map.offlineAdd'))).toBeVisible();
  await saveScreenshot(page, 'spots-map-offline');
  await page.context().setOffline(false);

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 38.2, longitude: 31 });
  await page.reload();
  const map = await waitForMap(page, t('spots.map.label'));
  await map.locator('canvas').press('+');
  await map.locator('canvas').press('ArrowLeft');
  await map.getByRole('button', { name: 'Kapadokya Quarter Pipe' }).click();
  await expect(page.getByText(t('spots.surface.smooth'))).toBeVisible();
  await saveScreenshot(page, 'spots-map-card');

  await pressButton(page, t('spots.surface.smooth'), { exact: false });
  await expect(page.getByRole('heading', { name: 'Kapadokya Quarter Pipe' })).toBeVisible();
  await saveScreenshot(page, 'spots-detail');
  await pressButton(page, t('media.enlargePhoto', { number: 1 }));
  await saveScreenshot(page, 'spots-photo-viewer');
  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('builder.spotTitle'))).toBeVisible();
  await page.getByRole('button', { name: t('spots.detail.report') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'spots-detail-end');
  await pressButton(page, t('spots.detail.report'), { exact: false });
  await saveScreenshot(page, 'spots-report');
  await page.getByRole('radio', { name: t('spots.report.reasons.dangerous') }).click();
  await saveScreenshot(page, 'spots-report-note');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('spots.blocks.block'), { exact: false });
  await pressButton(page, t('spots.blocks.block'));
  await expect(map).toBeVisible();

  await pressButton(page, t('spots.map.showList'));
  await expect(page.getByText(t('spots.map.nearestFirst'))).toBeVisible();
  await saveScreenshot(page, 'spots-list');
  await page.getByPlaceholder(t('spots.searchPlaceholder')).fill('qqq');
  await saveScreenshot(page, 'spots-list-no-match');

  await page.goto('/blocked-users');
  await expect(page.getByRole('button', { name: t('spots.blocks.unblock') })).toBeVisible();
  await saveScreenshot(page, 'spots-blocked-users');
  await pressButton(page, t('spots.blocks.unblock'), { exact: false });
  await expect(page.getByText(t('spots.blocks.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'spots-blocked-users-empty');
});

test('adding a spot', async ({ openApp, shop, t }) => {
  const page = await openApp('/add-spot', { email: SHOPPER_EMAIL, ...IN_BESIKTAS });
  await pressButton(page, t('spots.form.submit'));
  await saveScreenshot(page, 'spots-add-errors');

  await pressButton(page, t('spots.form.placePin'));
  const map = await waitForMap(page, t('spots.form.pickerMap'));
  await saveScreenshot(page, 'spots-add-picker');
  await longPressMap(map, 130);
  await expect(page.getByText(t('errors.outside_turkiye'))).toBeVisible();
  await saveScreenshot(page, 'spots-add-outside');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('media.camera'), { exact: false });
  await saveScreenshot(page, 'spots-add-camera');
  await pressButton(page, t('media.takePhoto'));
  await pickScenePhotos(page, t('media.library'), ['street-fatih-bench']);
  await expect(page.locator('img[src*="/media/"]:visible')).toHaveCount(2);
  await page.route('**/media', (route) => route.fulfill({ status: 503, json: { code: 'storage_unavailable' } }));
  await pickScenePhotos(page, t('media.library'), ['street-izmir-ledge']);
  await expect(page.getByText(t('errors.storage_unavailable'))).toBeVisible();
  await page.getByRole('textbox', { name: t('spots.form.name'), exact: true }).fill('İskele Bankları');
  await page.getByRole('radio', { name: t('spots.types.street') }).click();
  await saveScreenshot(page, 'spots-add-photos');

  await pressButton(page, t('media.removePhoto', { number: 3 }));
  await pressButton(page, t('spots.form.useLocation'));
  await page.getByRole('button', { name: 'Beşiktaş Meydanı' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'spots-add-duplicate');

  await page.reload();
  await expect(page.getByText(t('spots.form.draftRestored'))).toBeVisible();
  await saveScreenshot(page, 'spots-add-draft');
  await page.context().setOffline(true);
  await expect(page.getByText(t('spots.form.offlineDraft'))).toBeVisible();
  await saveScreenshot(page, 'spots-add-offline');
  await page.context().setOffline(false);

  await dropNextResponse(page, `${shop.url}/spots`);
  await pressButton(page, t('spots.form.submit'));
  await expect(page.getByText(t('spots.form.connectionLost'))).toBeVisible();
  await saveScreenshot(page, 'spots-add-connection-lost');
  await pressButton(page, t('spots.form.submit'));
  await expect(page.getByRole('heading', { name: t('spots.form.sentTitle') })).toBeVisible();
  await saveScreenshot(page, 'spots-add-sent');

  await pressButton(page, t('spots.mine.title'));
  await expect(page.getByText(t('spots.mine.rejectReason'))).toBeVisible();
  await saveScreenshot(page, 'spots-mine');
  await pressButton(page, t('spots.mine.fixAndResubmit'));
  await expect(page.getByRole('button', { name: t('spots.form.resubmit') })).toBeVisible();
  await saveScreenshot(page, 'spots-edit');
  await pressButton(page, t('common.back'));
  await page.getByText('İskele Bankları').click();
  await expect(page.getByText(t('spots.detail.pendingHint'))).toBeVisible();
  await saveScreenshot(page, 'spots-detail-pending');
});

test('a user without spots', async ({ openApp, t }) => {
  const page = await openApp('/my-spots', { email: 'ada@rampa.test' });
  await expect(page.getByText(t('spots.mine.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'spots-mine-empty');
});

test('spot review', async ({ openApp, t }) => {
  const page = await openApp('/staff/spots', { email: STAFF_EMAIL });
  await expect(page.getByRole('heading', { name: 'Karşıyaka İskele Rayı' })).toBeVisible();
  await saveScreenshot(page, 'staff-spots-queue');

  await pressButton(page, t('staffSpots.rejectNamed', { name: 'Karşıyaka İskele Rayı' }));
  await pressButton(page, t('staffSpots.reasons.photos.label'));
  await saveScreenshot(page, 'staff-spots-reject');
  await pressButton(page, t('staffSpots.confirmReject'));
  await expect(page.getByRole('heading', { name: 'Karşıyaka İskele Rayı' })).toHaveCount(0);
  await saveScreenshot(page, 'staff-spots-duplicate');
  await pressButton(page, '41.04170', { exact: false });
  await waitForMap(page, t('spots.form.pickerMap'));
  await saveScreenshot(page, 'staff-spots-position');
  await pressButton(page, t('common.close'));

  for (const [filter, spotName] of [
    ['reports', 'Batıpark'],
    ['approved', 'Falez Bowl'],
    ['rejected', 'Karşıyaka İskele Rayı'],
  ]) {
    await page.getByRole('radio', { name: t(`staffSpots.filters.${filter}`) }).click();
    await expect(page.getByText(spotName, { exact: true })).toBeVisible();
    await saveScreenshot(page, `staff-spots-${filter}`);
  }
});
