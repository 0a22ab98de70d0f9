import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';

const LONG_PRESS_MS = 700;

const getScenePath = (name) =>
  fileURLToPath(new URL(`../../../server/dev/seed/assets/spots/${name}.webp`, import.meta.url));

/** Returns the map's locator once it has drawn its pins. */
export async function waitForMap(page, label) {
  const map = page.getByRole('group', { name: label, exact: true });
  await expect(map).toHaveAttribute('aria-busy', 'false');
  return map;
}

/** Presses and holds `offsetY` pixels below the centre of the map. */
export async function longPressMap(map, offsetY = 0) {
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2, y: height / 2 + offsetY }, delay: LONG_PRESS_MS });
}

export async function pickScenePhotos(page, libraryLabel, sceneNames) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: libraryLabel }).click();
  await (await fileChooser).setFiles(sceneNames.map(getScenePath));
}

/** Lets the server handle the next request to `url`, and fails it in the page as a dropped connection does. */
export function dropNextResponse(page, url) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
