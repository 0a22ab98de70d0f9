import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { checkPin } from './findDuplicates.ts';
import { listOwnSpots } from './listSpots.ts';
import { newSpotSchema, pinCheckInputSchema, pinCheckSchema, spotEditSchema, spotSchema } from './schemas.ts';
import { deleteOwnSpot, editOwnSpot, submitSpot } from './submitSpot.ts';

export const submissionRoutes = [
  defineRoute({
    // POST keeps the position out of the URL, and so out of proxy logs.
    method: 'post',
    path: '/spot-pins/check',
    summary: 'Check that a pin is inside Türkiye, and get its province and possible duplicates',
    access: 'user',
    body: pinCheckInputSchema,
    response: pinCheckSchema,
    handle: ({ user, body }, { database }) => checkPin(database, user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/spots',
    summary: 'Submit a spot for review',
    access: 'user',
    body: newSpotSchema,
    status: 201,
    response: spotSchema,
    handle: ({ user, body }, dependencies) => submitSpot(dependencies, user, body),
  }),
  defineRoute({
    method: 'put',
    path: '/spots/{id}',
    summary: 'Edit a pending spot, or resubmit a rejected one',
    access: 'user',
    params: idParams,
    body: spotEditSchema,
    response: spotSchema,
    handle: ({ user, params, body }, dependencies) => editOwnSpot(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/spots/{id}',
    summary: 'Delete a spot of the caller',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => deleteOwnSpot(dependencies, user, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/spots',
    summary: 'List the submissions of the caller, newest first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(spotSchema),
    handle: ({ user, query }, dependencies) => listOwnSpots(dependencies, user.id, query.cursor),
  }),
];
