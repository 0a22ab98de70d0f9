import { z } from 'zod';
import { defineRawRoute, defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { getImageFileName, IMAGE_SIZES } from './images.ts';
import { uploadSchema } from './schemas.ts';
import { sendMediaFile } from './sendMediaFile.ts';
import { uploadMedia } from './uploadMedia.ts';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo (JPEG, PNG or HEIC, 5 MB) or, as staff, a video (MP4 or MOV, 200 MB)',
    access: 'user',
    bodyEncoding: 'multipart',
    status: 201,
    response: uploadSchema,
    handle: ({ user, request, response }, dependencies) => uploadMedia(dependencies, user, request, response),
  }),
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
