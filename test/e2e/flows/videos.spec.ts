import { expect, SHOPPER_EMAIL, STAFF_EMAIL, test } from '../support/fixtures.ts';
import { chooseFile, DEMO_CLIP_PATH, loadNewestVideo } from '../support/videos.ts';

const getPlaybackSeconds = (page) => page.locator('video').evaluate((element) => element.currentTime);

test('acceptance check 10: liking a video twice returns the count to its original value', async ({ openApp, shop }) => {
  const video = await loadNewestVideo(shop);
  const loadLikeCount = async () => (await loadNewestVideo(shop)).likeCount;
  const page = await openApp('/videos', { email: SHOPPER_EMAIL });
  const getLikeButton = (likeCount, checked) =>
    page.getByRole('checkbox', { name: `Like ${video.title}, ${likeCount} likes`, checked });

  await getLikeButton(video.likeCount, false).click();
  await expect.poll(loadLikeCount).toBe(video.likeCount + 1);

  await page.getByRole('button', { name: `Play ${video.title}` }).click();
  await expect(page.getByRole('heading', { name: video.title })).toBeVisible();
  await getLikeButton(video.likeCount + 1, true).click();
  await expect.poll(loadLikeCount).toBe(video.likeCount);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getLikeButton(video.likeCount, false)).toBeVisible();
});

test('staff publish a clip, a guest plays it, and unpublishing removes it', async ({ openApp }) => {
  const staffPage = await openApp('/staff/videos', { email: STAFF_EMAIL });
  await staffPage.getByRole('button', { name: 'New video' }).click();
  await chooseFile(staffPage, 'Choose a video', DEMO_CLIP_PATH);
  await staffPage.getByRole('textbox', { name: 'Title' }).fill('Moda’da manual');
  await staffPage.getByRole('textbox', { name: 'Tags' }).fill('#Manual, sokak');
  await staffPage.getByRole('button', { name: 'Add a product' }).click();
  await staffPage.getByRole('searchbox').fill('ebru');
  await staffPage.getByRole('radio', { name: 'Ebru Tahta' }).click();
  await expect(staffPage.getByText('Uploaded', { exact: true })).toBeVisible();
  await staffPage.getByRole('button', { name: 'Publish', exact: true }).click();
  const staffRow = staffPage.getByRole('button', { name: 'Moda’da manual' });
  await expect(staffRow).toContainText('Published', { timeout: 90_000 });

  const guestPage = await openApp('/videos?tag=manual');
  await guestPage.getByRole('button', { name: 'Play Moda’da manual' }).click();
  await expect.poll(() => getPlaybackSeconds(guestPage)).toBeGreaterThan(0);
  await guestPage.getByRole('button', { name: 'Ebru Tahta' }).click();
  await expect(guestPage.getByRole('heading', { name: 'Seen in these clips' })).toBeVisible();
  await expect(guestPage.getByRole('button', { name: 'Play Moda’da manual' })).toBeVisible();

  await staffRow.click();
  await staffPage.getByRole('switch', { name: 'Published' }).click();
  await staffPage.getByRole('button', { name: 'Save' }).click();
  await expect(staffRow).toContainText('Hidden');
  await guestPage.goto('/videos?tag=manual');
  await expect(guestPage.getByRole('heading', { name: 'No videos with this tag' })).toBeVisible();
});

test('the link on each public page opens its screen from a cold start', async ({ openApp, shop }) => {
  const video = await loadNewestVideo(shop);
  const page = await openApp(`${shop.url}/share/videos/${video.id}`);

  for (const [path, title] of [
    [`videos/${video.id}`, video.title],
    [`spots/${video.spot.id}`, video.spot.name],
    [`products/${video.products[0].id}`, video.products[0].title],
  ]) {
    await page.goto(`${shop.url}/share/${path}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    const deepLink = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');

    await page.goto(deepLink.replace('rampa://', '/'));
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  }
});
