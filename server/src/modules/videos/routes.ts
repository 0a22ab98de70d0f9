import { createNotFoundError } from '../../http/ApiError.ts';
import { defineRawRoute, defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { findVideo } from './findVideo.ts';
import { listVideos } from './listVideos.ts';
import { videoLikeSchema, videoListQuery, videoSchema, videoSummarySchema } from './schemas.ts';
import { sendVideoFile } from './sendVideoFile.ts';
import { setVideoLike } from './setVideoLike.ts';
import { staffVideoRoutes } from './staffRoutes.ts';

export const videosRoutes = [
  defineRoute({
    method: 'get',
    path: '/videos',
    summary: 'List published videos, newest first, optionally those of a tag, spot or product',
    access: 'optional',
    query: videoListQuery,
    response: createPageSchema(videoSummarySchema),
    handle: ({ user, query }, dependencies) => listVideos(dependencies, user?.id ?? null, query),
  }),
  defineRoute({
    method: 'get',
    path: '/videos/{id}',
    summary: 'Read a published video with its spot and products',
    access: 'optional',
    params: idParams,
    response: videoSchema,
    async handle({ user, params }, dependencies) {
      const video = await findVideo(dependencies, user?.id ?? null, params.id);
      if (!video) throw createNotFoundError('video', params.id);
      return video;
    },
  }),
  defineRoute({
    method: 'put',
    path: '/videos/{id}/like',
    summary: 'Like a video; repeating it changes nothing',
    access: 'user',
    params: idParams,
    response: videoLikeSchema,
    handle: ({ user, params }, dependencies) => setVideoLike(dependencies, user.id, params.id, true),
  }),
  defineRoute({
    method: 'delete',
    path: '/videos/{id}/like',
    summary: 'Remove a like; repeating it changes nothing',
    access: 'user',
    params: idParams,
    response: videoLikeSchema,
    handle: ({ user, params }, dependencies) => setVideoLike(dependencies, user.id, params.id, false),
  }),
  defineRawRoute({
    method: 'get',
    path: '/media/videos/{id}',
    summary: 'Download a published video, with byte ranges',
    access: 'public',
    params: idParams,
    contentType: 'video/mp4',
    handle: ({ params, response }, dependencies) => sendVideoFile(dependencies, response, params.id),
  }),
  ...staffVideoRoutes,
];
