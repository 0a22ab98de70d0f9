import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildBanner } from '../../../test/builders/banners';
import { buildProductSummary } from '../../../test/builders/products';
import { buildUser } from '../../../test/builders/users';
import { buildVideo } from '../../../test/builders/videos';
import { advanceTimers, api, closeApp, renderScreen } from '../../../test/renderScreen';

function stubHome(overrides = {}) {
  const home = { banners: [buildBanner()], newProducts: [buildProductSummary()], latestVideos: [buildVideo()] };
  api.onGet('/home').reply(200, { ...home, ...overrides });
}

const getLastCatalogParams = () => api.history.get.findLast((request) => request.url === '/products').params;

it('shows the banner, products and videos', async () => {
  stubHome({ latestVideos: [buildVideo({ title: 'Galata nine set' })] });

  await renderScreen('Home');

  expect(screen.getByRole('button', { name: /Anatolia Series/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lodos İznik Lale Tahta, ₺2.450' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Galata nine set/ })).toBeOnTheScreen();
});

it('makes one content request', async () => {
  stubHome();

  await renderScreen('Home');

  expect(api.history.get.map((request) => request.url)).toEqual(['/home']);
});

it('shows the stored content of the previous start before the network answers', async () => {
  stubHome();
  await renderScreen('Home');
  await closeApp();
  api.onGet('/home').reply(() => new Promise(() => undefined));

  await renderScreen('Home');

  expect(screen.getByRole('button', { name: /Anatolia Series/ })).toBeOnTheScreen();
});

it('replaces the stored content when the network answers', async () => {
  stubHome();
  await renderScreen('Home');
  await closeApp();
  stubHome({ newProducts: [buildProductSummary({ title: 'Kilim Tahta' })] });

  await renderScreen('Home');

  expect(screen.getByRole('button', { name: /Kilim Tahta/ })).toBeOnTheScreen();
});

it('recovers from a response that crashes the screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  stubHome({ banners: null });
  const { actor } = await renderScreen('Home');
  stubHome();

  await pressByRole(actor, 'Try again');

  logError.mockRestore();
  expect(screen.getByRole('heading', { name: 'New arrivals' })).toBeOnTheScreen();
});

it("shows a signed-in user's points", async () => {
  stubHome();

  await renderScreen('Home', { user: buildUser({ pointsBalance: 420 }) });

  expect(screen.getByRole('button', { name: '420 points' })).toBeOnTheScreen();
});

it('opens Catalog on the category of a tile', async () => {
  stubHome();
  const { actor } = await renderScreen('Home');

  await actor.press(screen.getByRole('button', { name: 'Wheels' }));
  await advanceTimers();

  expect(getLastCatalogParams()).toMatchObject({ category: 'wheels' });
});

it.each([
  [{ type: 'sale' }, { onSale: 'true' }],
  [{ type: 'search', query: 'Örs & Lodos' }, { query: 'Örs & Lodos' }],
])('opens Catalog from a banner with target %o', async (target, expectedParams) => {
  stubHome({ banners: [buildBanner({ target })] });
  const { actor } = await renderScreen('Home');

  await actor.press(screen.getByRole('button', { name: /Anatolia Series/ }));
  await advanceTimers();

  expect(getLastCatalogParams()).toMatchObject(expectedParams);
});

it('explains an empty shop', async () => {
  stubHome({ banners: [], newProducts: [], latestVideos: [] });

  await renderScreen('Home');

  expect(screen.getByRole('heading', { name: 'The shelves are being stocked' })).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  api.onGet('/home').networkErrorOnce();
  const { actor } = await renderScreen('Home');
  stubHome();

  await actor.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTimers();

  expect(screen.getByRole('heading', { name: 'New arrivals' })).toBeOnTheScreen();
});
