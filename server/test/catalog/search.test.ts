import { beforeEach, describe, expect, it } from 'vitest';
import { createTestProduct } from '../builders/catalog.ts';
import { useTestServer } from '../support/testServer.ts';
import { listTitles } from './catalogRequests.ts';

const server = useTestServer();

beforeEach(async () => {
  await createTestProduct(server, { title: 'Düz Zımpara', category: 'other', brand: 'Pürüz' });
  await createTestProduct(server, { title: 'İZMİR', category: 'deck', variants: [{ label: '8.25"' }] });
  await createTestProduct(server, { title: 'ABEC 7 (sekizli)', category: 'bearings', brand: 'Fırıldak' });
  await createTestProduct(server, { title: '%100 Pamuk', category: 'apparel', brand: 'Tekir' });
  await createTestProduct(server, { title: 'Sokak 54', category: 'wheels', brand: 'Misket' });
});

describe('GET /products?query=', () => {
  it.each([
    ...['zimpara', 'ZIMPARA', 'zımpara', 'ZİMPARA', 'zimpra', 'zım', '  puruz   DÜZ '].map((query) => [
      query,
      'Düz Zımpara',
    ]),
    ...['izmir', 'İzmir', 'ızmır', 'tahta', 'deck', 'lodos', '8.25', '8,25', '8.25"'].map((query) => [query, 'İZMİR']),
    ...['rulman', 'bearing', 'bearings', 'berings', 'sekizli', 'abec-7'].map((query) => [query, 'ABEC 7 (sekizli)']),
    ...['tekerlek', 'wheel', 'sokak 54', 'sokka 54'].map((query) => [query, 'Sokak 54']),
    ['%', '%100 Pamuk'],
  ])('finds only the expected product for "%s"', async (query, expectedTitle) => {
    expect(await listTitles(server, { query })).toEqual([expectedTitle]);
  });

  it.each(['_', '＿', '%%', '\\', "' or 1=1 --", 'sokak 55', 'zimpara izmir', 'bisiklet'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await listTitles(server, { query })).toEqual([]);
    },
  );

  it('omits similar words when the query matches exactly', async () => {
    expect(await listTitles(server, { query: 'tekir' })).toEqual(['%100 Pamuk']);
  });

  it('omits similar words when only a filter hides the exact match', async () => {
    expect(await listTitles(server, { query: 'tekir', category: 'wheels' })).toEqual([]);
  });

  it('treats a blank query as no query', async () => {
    expect(await listTitles(server, { query: '   ' })).toHaveLength(5);
  });
});

describe('GET /catalog/counts?query=', () => {
  it('counts the products that a query with a typo lists', async () => {
    const response = await server.guest.get('/catalog/counts').query({ query: 'zimpra' });

    expect(response.body).toEqual({ total: 1, categories: [{ category: 'other', count: 1 }] });
  });
});
