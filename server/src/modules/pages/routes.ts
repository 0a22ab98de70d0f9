import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { defineRawRoute } from '../../http/defineRoute.ts';
import { idField } from '../../http/fields.ts';
import { createNotFoundPage } from './notFoundPage.ts';
import { createProductPage } from './productPage.ts';
import { sendPage } from './sendPage.ts';
import { createSpotPage } from './spotPage.ts';
import { createVideoPage } from './videoPage.ts';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../../public', import.meta.url));
const STATIC_FILE_NAMES = [
  'page.css',
  'icon.png',
  'wordmark.png',
  'not-found.webp',
  'outfit-600.ttf',
  'manrope-500.ttf',
  'manrope-800.ttf',
] as const;

function defineShareRoute(resourceName: string, createPage: typeof createVideoPage) {
  return defineRawRoute({
    method: 'get',
    path: `/share/${resourceName}s/{id}`,
    summary: `Show the public page of a ${resourceName}`,
    access: 'public',
    // Any text passes, so that a truncated link gets the not-found page instead of a JSON error.
    params: z.object({ id: z.string() }),
    contentType: 'text/html',
    async handle({ params, language, response }, dependencies) {
      const id = idField.safeParse(params.id).data;
      const page = id ? await createPage(dependencies, id, language) : null;
      sendPage(response, page ?? createNotFoundPage(language));
    },
  });
}

export const pagesRoutes = [
  defineShareRoute('video', createVideoPage),
  defineShareRoute('product', createProductPage),
  defineShareRoute('spot', createSpotPage),
  defineRawRoute({
    method: 'get',
    path: '/static/{fileName}',
    summary: 'Download the stylesheet, a font or a logo of the public pages',
    access: 'public',
    params: z.object({ fileName: z.enum(STATIC_FILE_NAMES) }),
    contentType: 'application/octet-stream',
    handle: ({ params, response }) => response.sendFile(params.fileName, { root: PUBLIC_DIRECTORY, maxAge: '1d' }),
  }),
];
