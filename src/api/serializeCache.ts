import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// The cache is one AsyncStorage row, and Android cannot read a row above 2 MB.
const MAX_TEXT_LENGTH = 1_000_000;
// A restored list refetches its pages one after another.
const MAX_PAGE_COUNT = 5;

function limitPages(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return query;
  const data = { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
  return { ...query, state: { ...query.state, data } };
}

/** Stores the most recently fetched queries that fit in MAX_TEXT_LENGTH, and only the first pages of a list. */
export function serializeCache(client: PersistedClient): string {
  const newestQueries = client.clientState.queries
    .map(limitPages)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let textLength = 0;
  for (const query of newestQueries) {
    textLength += JSON.stringify(query).length;
    if (textLength > MAX_TEXT_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
