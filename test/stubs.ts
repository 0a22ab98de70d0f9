import { api } from './renderScreen';

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

/** Answers a paged route with a single page. */
export const stubPage = (url, items) => api.onGet(url).reply(200, buildPage(items));
