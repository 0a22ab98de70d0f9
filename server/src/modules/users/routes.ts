import { defineRoute } from '../../http/defineRoute.ts';
import { userChangesSchema, userSchema } from './schemas.ts';
import { staffMemberRoutes } from './staffRoutes.ts';
import { updateUser } from './updateUser.ts';

export const usersRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'user',
    response: userSchema,
    handle: ({ user }) => Promise.resolve(user),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the display name, language or notification preferences',
    access: 'user',
    body: userChangesSchema,
    response: userSchema,
    handle: ({ user, body }, dependencies) => updateUser(dependencies, user.id, body),
  }),
  ...staffMemberRoutes,
];
