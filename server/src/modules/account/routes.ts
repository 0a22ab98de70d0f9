import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { timestampField } from '../../http/fields.ts';
import { userSchema } from '../users/schemas.ts';
import { deleteAccount, DELETION_STATUSES } from './deleteAccount.ts';
import { exportAccountData } from './exportAccountData.ts';
import { deletionPageRoutes } from './pageRoutes.ts';

export const accountRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account; status is pending while an order or refund is open, for at most 30 days',
    access: 'user',
    response: z.object({ status: z.enum(DELETION_STATUSES) }).meta({ id: 'AccountDeletion' }),
    handle: async ({ user }, dependencies) => ({ status: await deleteAccount(dependencies, user) }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Export everything that is stored about the user, with one property per kind of record',
    access: 'user',
    response: z.looseObject({ exportedAt: timestampField, user: userSchema }),
    handle: ({ user }, dependencies) => exportAccountData(dependencies, user),
  }),
  ...deletionPageRoutes,
];
