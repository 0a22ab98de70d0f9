import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { identifierSchema } from './identifier.ts';
import { addStaff, listStaff, removeStaff } from './manageStaff.ts';
import { staffMemberSchema } from './schemas.ts';

export const staffMemberRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/members',
    summary: 'List all staff users',
    access: 'staff',
    response: createPageSchema(staffMemberSchema),
    handle: async (_input, dependencies) => ({ items: await listStaff(dependencies), nextCursor: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/members',
    summary: 'Make the account with this email or phone a staff user',
    access: 'staff',
    body: identifierSchema,
    response: staffMemberSchema,
    handle: ({ body }, dependencies) => addStaff(dependencies, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/members/{id}',
    summary: 'Revoke the staff role, unless the user is the last one who has it',
    access: 'staff',
    params: idParams,
    handle: ({ params }, dependencies) => removeStaff(dependencies, params.id),
  }),
];
