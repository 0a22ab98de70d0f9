import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { blockedUserSchema } from './schemas.ts';
import { blockUser, listBlockedUsers, unblockUser } from './userBlocks.ts';

export const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    summary: 'List the users whom the caller has blocked',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(blockedUserSchema),
    handle: ({ user, query }, dependencies) => listBlockedUsers(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/me/blocks/{id}',
    summary: 'Block a submitter, which hides their spots from the caller',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => blockUser(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/blocks/{id}',
    summary: 'Unblock a user',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => unblockUser(dependencies, user.id, params.id),
  }),
];
