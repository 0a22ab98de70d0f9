import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { archiveTestProduct, createTestProduct, createTestSale } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { createTestSpot } from '../builders/spots.ts';
import { createTestVideo } from '../builders/videos.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const MARKUP = '"><script>alert(1)</script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

async function getPage(path, language = 'en') {
  const response = await server.guest.get(path).set('Accept-Language', language).expect('Content-Type', /html/);
  const properties = response.text.matchAll(/<meta property="og:([\w:]+)" content="([^"]*)"/g);
  const openGraph = Object.fromEntries([...properties].map(([, name, content]) => [name, content]));
  return { status: response.status, text: response.text, openGraph };
}

describe('video page', () => {
  it('shows a guest the title, image and video', async () => {
    const video = await createTestVideo(server);
    const { text, openGraph } = await getPage(`/share/videos/${video.id}`);
    expect(text).toContain(`<h1>${video.title}</h1>`);
    expect((await fetch(openGraph.image)).headers.get('Content-Type')).toMatch(/^image/);
    expect((await fetch(openGraph.video)).headers.get('Content-Type')).toBe('video/mp4');
  });

  it('links to the app, the spot and the gear', async () => {
    const [spot, product] = [await createTestSpot(server), await createTestProduct(server)];
    const video = await createTestVideo(server, { spotId: spot.id, productIds: [product.id] });
    const { text } = await getPage(`/share/videos/${video.id}`);
    expect([...text.matchAll(/<a [^>]*href="([^"]+)"/g)].map(([, url]) => url)).toEqual([
      `rampa://videos/${video.id}`,
      `/share/spots/${spot.id}`,
      `/share/products/${product.id}`,
    ]);
  });

  it.each([
    ['tr-TR,tr;q=0.9,en;q=0.8', 'Uygulamada aç'],
    ['en-GB', 'Open in the app'],
    ['de', 'Open in the app'],
  ])('follows Accept-Language %s', async (language, expectedText) => {
    const video = await createTestVideo(server);
    expect((await getPage(`/share/videos/${video.id}`, language)).text).toContain(expectedText);
  });

  it('serves each asset that it refers to', async () => {
    const video = await createTestVideo(server);
    const { text } = await getPage(`/share/videos/${video.id}`);
    const stylesheet = (await server.guest.get('/static/page.css')).text;
    const fontPaths = [...stylesheet.matchAll(/url\('(.+)'\)/g)].map(([, fileName]) => `/static/${fileName}`);
    for (const path of [...text.match(/\/static\/[\w.]+/g), ...fontPaths]) await server.guest.get(path).expect(200);
  });
});

describe('product page', () => {
  it('previews the cover image and the sale price', async () => {
    const image = await createTestImage(server);
    const product = await createTestProduct(server, { imageIds: [image.id], variants: [{ priceKurus: 245_000 }] });
    await createTestSale(server, product.variants[0], 199_990);
    expect((await getPage(`/share/products/${product.id}`)).openGraph).toMatchObject({
      title: product.title,
      description: 'Lodos · ₺1.999,90',
      url: `${server.url}/share/products/${product.id}`,
    });
  });

  it('marks a sold-out variant', async () => {
    const product = await createTestProduct(server, { variants: [{ label: 'M' }, { label: 'L', stock: 0 }] });
    expect((await getPage(`/share/products/${product.id}`)).text).toContain('L · Sold out');
  });
});

it('the spot page shows the position to a visitor without the app', async () => {
  const spot = await createTestSpot(server);
  expect((await getPage(`/share/spots/${spot.id}`)).text).toContain('40.98100, 29.02200');
});

it('the spot page omits the name of the submitter', async () => {
  const spot = await createTestSpot(server);
  const { text } = await getPage(`/share/spots/${spot.id}`);
  expect(text).toContain(spot.name);
  expect(text).not.toContain(spot.submitter.displayName);
});

it.each([
  ['videos', () => createTestVideo(server, { title: MARKUP })],
  ['products', () => createTestProduct(server, { title: MARKUP, brand: MARKUP, description: MARKUP })],
  ['spots', () => createTestSpot(server, { name: MARKUP, description: MARKUP, surfaceNotes: MARKUP })],
])('/share/%s escapes every text', async (resource, createRow) => {
  const { text, openGraph } = await getPage(`/share/${resource}/${(await createRow()).id}`);
  expect(text).not.toContain('<script');
  expect(openGraph.title).toBe(ESCAPED_MARKUP);
});

async function createArchivedProduct() {
  const product = await createTestProduct(server);
  await archiveTestProduct(server, product.id);
  return product;
}

it.each([
  ['an unpublished video', 'videos', () => createTestVideo(server, { published: false })],
  ['an archived product', 'products', createArchivedProduct],
  ['a pending spot', 'spots', () => createTestSpot(server, { status: 'pending' })],
  ['an unknown id', 'videos', () => ({ id: randomUUID() })],
  ['a truncated id', 'videos', () => ({ id: '3f2a' })],
])('shows the not-found page for %s', async (_description, resource, createRow) => {
  const { status, text } = await getPage(`/share/${resource}/${(await createRow()).id}`);
  expect(status).toBe(404);
  expect(text).toContain('This page is no longer here');
});
