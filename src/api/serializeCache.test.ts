import { serializeCache } from './serializeCache';

const buildQuery = (name, data, dataUpdatedAt = 0) => ({ queryKey: [name], state: { data, dataUpdatedAt } });

const getStoredQueries = (queries) => JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

it('drops the least recently fetched query when the cache exceeds its size limit', () => {
  const largeText = 'x'.repeat(400_000);
  const queries = [
    buildQuery('middle', largeText, 2),
    buildQuery('oldest', largeText, 1),
    buildQuery('newest', largeText, 3),
  ];

  expect(getStoredQueries(queries).flatMap((query) => query.queryKey)).toEqual(['newest', 'middle']);
});

it('stores the first 5 pages of a list', () => {
  const indexes = [0, 1, 2, 3, 4, 5, 6];

  const [query] = getStoredQueries([buildQuery('list', { pages: indexes, pageParams: indexes })]);

  expect(query.state.data).toEqual({ pages: [0, 1, 2, 3, 4], pageParams: [0, 1, 2, 3, 4] });
});
