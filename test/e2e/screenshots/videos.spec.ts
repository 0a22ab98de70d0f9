import { execFileSync } from 'node:child_process';
import { SHOPPER_EMAIL, STAFF_EMAIL } from '../support/fixtures.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';
import { chooseFile, DEMO_CLIP_PATH, loadNewestVideo } from '../support/videos.ts';

const EMPTY_PAGE = { items: [], nextCursor: null };
const holdRequest = () => undefined;

async function patchResponse(page, url, patchJson) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: patchJson(await response.json()) });
  });
}

test('Videos', async ({ openApp, shop, t }) => {
  const page = await openApp('/videos', { email: SHOPPER_EMAIL });
  await page.getByRole('checkbox').first().click();
  await saveScreenshot(page, 'videos-list');

  await page
    .getByRole('button', { name: t('videos.filterByTag', { tag: 'grind' }) })
    .first()
    .click();
  await expect(page.getByText('Kale tırabzanında grind')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(t('videos.offlineHint'))).toBeVisible();
  await saveScreenshot(page, 'videos-tag-offline');

  const emptyPage = await openApp('/profile');
  await emptyPage.route(`${shop.url}/videos`, holdRequest);
  await emptyPage.getByRole('tab', { name: t('common.tabs.Videos') }).click();
  await saveScreenshot(emptyPage, 'videos-loading');
  await patchResponse(emptyPage, `${shop.url}/videos`, () => EMPTY_PAGE);
  await emptyPage.reload();
  await expect(emptyPage.getByText(t('videos.emptyTitle'))).toBeVisible();
  await saveScreenshot(emptyPage, 'videos-empty');
});

test('Video Player', async ({ openApp, shop, t }) => {
  const video = await loadNewestVideo(shop);
  const page = await openApp(`/videos/${video.id}`);
  await expect.poll(() => page.locator('video').evaluate((element) => element.currentTime)).toBeGreaterThan(1);
  await page.locator('video').evaluate((element) => element.pause());
  await saveScreenshot(page, 'videos-player');
  await page.getByRole('heading', { name: t('videos.gear') }).evaluate((element) => element.scrollIntoView());
  await saveScreenshot(page, 'videos-player-more');

  await page.route(shop.url + video.videoUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('videos.playbackFailed'))).toBeVisible();
  await saveScreenshot(page, 'videos-player-failed');
});

test('Video Player with a portrait clip', async ({ openApp, shop, t }, testInfo) => {
  const title = 'Kadıköy’den Maltepe’ye bütün sahil boyunca tek seferde çekilmiş uzun bir line';
  const clipPath = testInfo.outputPath('portrait.mp4');
  execFileSync('ffmpeg', ['-loglevel', 'error', '-i', DEMO_CLIP_PATH, '-vf', 'crop=304:540', clipPath]);
  const page = await openApp('/staff/videos/new', { email: STAFF_EMAIL });
  await chooseFile(page, t('staffVideos.chooseVideo'), clipPath);
  await page.getByRole('textbox', { name: t('staffVideos.title') }).fill(title);
  await page
    .getByRole('textbox', { name: t('staffVideos.tags') })
    .fill('frontside-tailslide nollie-heelflip sokak line');
  await expect(page.getByText(t('staffVideos.uploaded'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'staff-videos-new-uploaded');
  await page.getByRole('button', { name: t('staffVideos.publish'), exact: true }).click();
  await expect.poll(async () => (await loadNewestVideo(shop)).title, { timeout: 90_000 }).toBe(title);

  await page.goto('/videos');
  await expect(page.getByText(title)).toBeVisible();
  await saveScreenshot(page, 'videos-list-long-title');
  await page.route(`${shop.url}/media/videos/*`, holdRequest);
  await page.getByText(title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await saveScreenshot(page, 'videos-player-portrait-buffering');
});

test('staff videos', async ({ openApp, shop, t }) => {
  const page = await openApp('/profile', { email: STAFF_EMAIL });
  const states = [{ status: 'processing', poster: null }, {}, { published: false }, { status: 'failed', poster: null }];
  await patchResponse(page, `${shop.url}/staff/videos`, (json) => ({
    ...json,
    items: json.items.map((video, index) => ({ ...video, ...states[index] })),
  }));
  await page.goto('/staff/videos');
  await expect(page.getByText(t('staffVideos.states.hidden'))).toBeVisible();
  await saveScreenshot(page, 'staff-videos-list');

  await page.getByRole('button', { name: 'Boğaz’da 50-50' }).click();
  await expect(page.getByRole('textbox', { name: t('staffVideos.title') })).toBeVisible();
  await saveScreenshot(page, 'staff-videos-edit');
  await page.getByRole('button', { name: t('staffVideos.delete') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'staff-videos-edit-end');

  await page.goto('/staff/videos/new');
  await page.getByRole('button', { name: t('staffVideos.addSpot') }).click();
  await expect(page.getByText('Falez Bowl')).toBeVisible();
  await saveScreenshot(page, 'staff-videos-spot-picker');
  await page.getByText('Falez Bowl').click();
  await chooseFile(page, t('staffVideos.chooseVideo'), {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByText(t('staffVideos.uploadFailed'))).toBeVisible();
  await saveScreenshot(page, 'staff-videos-new-refused');

  await page.route(`${shop.url}/media`, holdRequest);
  await chooseFile(page, t('staffVideos.chooseVideo'), DEMO_CLIP_PATH);
  await expect(page.getByRole('button', { name: t('common.cancel') })).toBeVisible();
  await saveScreenshot(page, 'staff-videos-new-uploading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('public pages', async ({ openApp, shop }) => {
  const video = await loadNewestVideo(shop);
  const page = await openApp(`${shop.url}/share/videos/${video.id}`);
  await saveScreenshot(page, 'share-video');
  await page.goto(`${shop.url}/share/products/${video.products[0].id}`);
  await saveScreenshot(page, 'share-product');
  await page.goto(`${shop.url}/share/spots/${video.spot.id}`);
  await saveScreenshot(page, 'share-spot');
  await page.goto(`${shop.url}/share/videos/unknown`);
  await saveScreenshot(page, 'share-not-found');
});
