import { z } from 'zod';
import { defineRawRoute, defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { getImageFileName } from '../media/images.ts';
import { sendMediaFile } from '../media/sendMediaFile.ts';
import { blockRoutes } from './blockRoutes.ts';
import { listApprovedSpots } from './listSpots.ts';
import { loadCoverImageId, loadSpot } from './loadSpot.ts';
import {
  newSpotReportSchema,
  spotPinSchema,
  spotSchema,
  spotSearchQuery,
  spotSummarySchema,
  spotTypeSchema,
} from './schemas.ts';
import { calculatePinsChecksum, listSpotPins } from './spotPins.ts';
import { reportSpot } from './spotReports.ts';
import { staffSpotRoutes } from './staffRoutes.ts';
import { submissionRoutes } from './submissionRoutes.ts';

export const spotsRoutes = [
  defineRoute({
    method: 'get',
    path: '/spots',
    summary: 'List approved spots, newest first',
    access: 'optional',
    query: spotSearchQuery.extend({ type: spotTypeSchema.optional() }),
    response: createPageSchema(spotSummarySchema),
    handle: ({ user, query }, dependencies) => listApprovedSpots(dependencies, user?.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/spot-pins',
    summary: 'List every approved spot in compact form; answers 304 to a matching If-None-Match',
    access: 'optional',
    response: z.object({ pins: z.array(spotPinSchema) }),
    async handle({ user, request, response }, dependencies) {
      const checksum = await calculatePinsChecksum(dependencies, user?.id);
      response.set({ ETag: `W/"${checksum}"`, 'Cache-Control': 'private, no-cache' });
      // Express answers a fresh request with 304 and discards the body.
      return { pins: request.fresh ? [] : await listSpotPins(dependencies, user?.id) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/spots/{id}',
    summary: 'Get an approved spot, or a submission of the caller',
    access: 'optional',
    params: idParams,
    response: spotSchema,
    handle: ({ user, params }, dependencies) => loadSpot(dependencies, params.id, user),
  }),
  defineRawRoute({
    method: 'get',
    path: '/spots/{id}/thumbnails/{revision}',
    summary: 'Download the small cover photo of an approved spot',
    access: 'public',
    params: idParams.extend({
      revision: z.string().max(10).meta({ description: "The pin's revision, which makes the URL immutable" }),
    }),
    contentType: 'image/webp',
    async handle({ params, response }, dependencies) {
      const imageId = await loadCoverImageId(dependencies, params.id);
      await sendMediaFile(response, dependencies.mediaStorage, imageId, getImageFileName('small'));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/spots/{id}/reports',
    summary: 'Report an approved spot to staff',
    access: 'user',
    params: idParams,
    body: newSpotReportSchema,
    handle: ({ user, params, body }, dependencies) => reportSpot(dependencies, user.id, params.id, body),
  }),
  ...submissionRoutes,
  ...blockRoutes,
  ...staffSpotRoutes,
];
