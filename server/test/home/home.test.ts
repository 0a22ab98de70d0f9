import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { archiveTestProduct, createTestProduct } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { createTestStaff } from '../builders/users.ts';
import { createTestVideo } from '../builders/videos.ts';
import { getFieldProblems, getTimeAfterMinutes } from '../catalog/catalogRequests.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let staff;
let bannerInput;
beforeEach(async () => {
  staff = await createTestStaff(server);
  bannerInput = { imageId: (await createTestImage(server, staff)).id, title: 'Seri', target: { type: 'catalog' } };
});

const postBanner = (overrides = {}) => staff.api.post('/staff/banners').send({ ...bannerInput, ...overrides });
const createBanner = async (overrides) => (await postBanner(overrides).expect(201)).body.items.at(-1);
const getHome = async (language = 'tr') => (await server.guest.get('/home').set('Accept-Language', language)).body;
const getBannerTitles = async (language) => (await getHome(language)).banners.map((banner) => banner.title);

describe('GET /home', () => {
  it('returns empty lists for an empty shop', async () => {
    expect(await getHome()).toEqual({ banners: [], newProducts: [], latestVideos: [] });
  });

  it('returns banners, new products and latest videos together', async () => {
    const banner = await createBanner();
    const product = await createTestProduct(server);
    const video = await createTestVideo(server);

    expect(await getHome()).toMatchObject({
      banners: [{ id: banner.id, image: banner.image }],
      newProducts: [{ id: product.id }],
      latestVideos: [{ id: video.id }],
    });
  });

  it.each([
    [0, []],
    [60, ['Seri']],
    [120, []],
  ])('at minute %i of a banner from minute 60 to 120 shows %o', async (minute, expectedTitles) => {
    await createBanner({ startsAt: getTimeAfterMinutes(server, 60), endsAt: getTimeAfterMinutes(server, 120) });
    server.dependencies.clock.advanceMinutes(minute);

    expect(await getBannerTitles()).toEqual(expectedTitles);
  });

  it('uses the English texts where a banner has them', async () => {
    await createBanner({ englishTitle: 'Series' });
    await createBanner({ title: 'Kargo' });

    expect(await getBannerTitles('en')).toEqual(['Series', 'Kargo']);
  });

  it('uppercases a Turkish eyebrow by Turkish rules for an English reader', async () => {
    await createBanner({ eyebrow: 'Sezon indirimi' });

    const response = await server.guest.get('/home').set('Accept-Language', 'en');

    expect(response.body.banners[0].eyebrow).toBe('SEZON İNDİRİMİ');
  });

  it('omits a banner whose target product is archived', async () => {
    const product = await createTestProduct(server);
    await createBanner({ target: { type: 'product', productId: product.id } });
    await archiveTestProduct(server, product.id);

    expect(await getBannerTitles()).toEqual([]);
  });
});

describe('/staff/banners', () => {
  it('replaces a banner', async () => {
    const banner = await createBanner();

    await staff.api.put(`/staff/banners/${banner.id}`).send({ ...bannerInput, title: 'Yeni' });

    expect(await getBannerTitles()).toEqual(['Yeni']);
  });

  it('keeps one banner, with the later texts, when a request repeats its id', async () => {
    const id = randomUUID();
    await createBanner({ id });

    await createBanner({ id, title: 'Yeni' });

    expect(await getBannerTitles()).toEqual(['Yeni']);
  });

  it('deletes a banner', async () => {
    await staff.api.delete(`/staff/banners/${(await createBanner()).id}`);

    expect(await getBannerTitles()).toEqual([]);
  });

  it('reorders banners and moves an unlisted one to the end', async () => {
    await createBanner({ title: 'Unlisted' });
    const [first, second] = [await createBanner({ title: 'First' }), await createBanner({ title: 'Second' })];

    await staff.api.put('/staff/banner-order').send({ ids: [second.id, first.id] });

    expect(await getBannerTitles()).toEqual(['Second', 'First', 'Unlisted']);
  });

  it('refuses an end before the start', async () => {
    const response = await postBanner({ endsAt: getTimeAfterMinutes(server, -1) });

    expect(getFieldProblems(response)).toEqual([['endsAt', 'end_not_after_start']]);
  });

  it('refuses an unknown target product', async () => {
    const response = await postBanner({ target: { type: 'product', productId: randomUUID() } });

    expect(getFieldProblems(response)).toEqual([['target.productId', 'unknown_product']]);
  });

  it('accepts exactly 20 of 21 concurrent banners', async () => {
    const responses = await Promise.all(Array.from({ length: 21 }, () => postBanner()));

    expect(responses.filter((response) => !response.ok).map((response) => response.body.code)).toEqual([
      'too_many_banners',
    ]);
  });
});
