import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { createVideo } from './createVideo.ts';
import { deleteVideo } from './deleteVideo.ts';
import { listStaffVideos, loadStaffVideo } from './listStaffVideos.ts';
import { retryVideoProcessing } from './retryVideoProcessing.ts';
import { newVideoSchema, staffVideoSchema, videoChangesSchema } from './schemas.ts';
import { updateVideo } from './updateVideo.ts';

export const staffVideoRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/videos',
    summary: 'List the videos in every state, newest first',
    access: 'staff',
    query: pageQuery,
    response: createPageSchema(staffVideoSchema),
    handle: ({ query }, dependencies) => listStaffVideos(dependencies, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/videos',
    summary: 'Create a video from an upload; it is listed once it is processed',
    access: 'staff',
    status: 201,
    body: newVideoSchema,
    response: staffVideoSchema,
    handle: ({ user, body }, dependencies) => createVideo(dependencies, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/videos/{id}',
    summary: 'Read a video in any state',
    access: 'staff',
    params: idParams,
    response: staffVideoSchema,
    handle: ({ params }, dependencies) => loadStaffVideo(dependencies, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/staff/videos/{id}',
    summary: 'Edit, publish or unpublish a video',
    access: 'staff',
    params: idParams,
    body: videoChangesSchema,
    response: staffVideoSchema,
    handle: ({ params, body }, dependencies) => updateVideo(dependencies, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/videos/{id}/retry',
    summary: 'Process a failed video again',
    access: 'staff',
    params: idParams,
    response: staffVideoSchema,
    handle: ({ params }, dependencies) => retryVideoProcessing(dependencies, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/videos/{id}',
    summary: 'Delete a video with its likes and files',
    access: 'staff',
    params: idParams,
    handle: ({ params }, dependencies) => deleteVideo(dependencies, params.id),
  }),
];
