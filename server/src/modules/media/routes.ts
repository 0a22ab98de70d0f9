import { z } from 'zod';
import { defineRawRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { getImageFileName, IMAGE_SIZES } from './images.ts';
import { sendMediaFile } from './sendMediaFile.ts';

export const mediaRoutes = [
  defineRawRoute({
    method: 'get',
    path: '/media/images/{id}',
    summary: 'Download an image whose longest edge is at most 256, 560 or 1600 pixels',
    access: 'public',
    params: idParams,
    query: z.object({ size: z.enum(IMAGE_SIZES).default('large') }),
    contentType: 'image/webp',
    handle: ({ params, query, response }, { mediaStorage }) =>
      sendMediaFile(response, mediaStorage, params.id, getImageFileName(query.size)),
  }),
];
