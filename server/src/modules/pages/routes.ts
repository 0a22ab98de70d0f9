import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { defineRawRoute } from '../../http/defineRoute.ts';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../../public', import.meta.url));
const STATIC_FILE_NAMES = [
  'page.css',
  'icon.png',
  'wordmark.png',
  'outfit-600.ttf',
  'manrope-500.ttf',
  'manrope-800.ttf',
] as const;

export const pagesRoutes = [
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
