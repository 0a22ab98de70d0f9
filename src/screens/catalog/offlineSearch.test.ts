import { buildProductSummary } from '../../../test/builders/products';
import { searchProducts } from './offlineSearch';

const PRODUCTS = [
  buildProductSummary({ id: 'deck', title: 'İznik Lale Tahta', priceKurus: 245_000, previousPriceKurus: 260_000 }),
  buildProductSummary({ id: 'grip', title: 'Kilim Zımpara', brand: 'Pürüz', category: 'griptape', priceKurus: 18_000 }),
  buildProductSummary({ id: 'trucks', title: '149 Truck', category: 'trucks', priceKurus: 129_990, stock: 0 }),
];

it.each([
  [{ query: 'ZIMP' }, ['grip']],
  [{ query: 'lodos deck' }, ['deck']],
  [{ query: 'ale' }, []],
  [{ category: 'trucks' }, ['trucks']],
  [{ brand: ['Pürüz'] }, ['grip']],
  [{ inStock: 'true' }, ['deck', 'grip']],
  [{ onSale: 'true' }, ['deck']],
  [{ minPriceKurus: 18_000, maxPriceKurus: 129_990 }, ['grip', 'trucks']],
  [{ sort: 'price_asc' }, ['grip', 'trucks', 'deck']],
  [{ sort: 'price_desc' }, ['deck', 'trucks', 'grip']],
])('searchProducts with %j returns %j', (criteria, expectedIds) => {
  expect(searchProducts(PRODUCTS, criteria).map((product) => product.id)).toEqual(expectedIds);
});
