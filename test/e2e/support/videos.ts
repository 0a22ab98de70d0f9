import { fileURLToPath } from 'node:url';

export const DEMO_CLIP_PATH = fileURLToPath(
  new URL('../../../server/dev/seed/assets/videos/uskudar-kickflip.mp4', import.meta.url),
);

/** The newest demo video, with its spot and products. */
export async function loadNewestVideo(shop) {
  const { items } = await shop.sendRequest('GET', '/videos');
  return shop.sendRequest('GET', `/videos/${items[0].id}`);
}

export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}
