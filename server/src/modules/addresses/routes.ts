import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './manageAddresses.ts';
import { PROVINCES } from './provinces.ts';
import { addressInputSchema, addressSchema, provinceSchema } from './schemas.ts';

export const addressesRoutes = [
  defineRoute({
    method: 'get',
    path: '/provinces',
    summary: 'List all provinces with their districts, in alphabetical order',
    access: 'public',
    response: createPageSchema(provinceSchema),
    handle: () => Promise.resolve({ items: PROVINCES, nextCursor: null }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/addresses',
    summary: "List all of the user's addresses, newest first",
    access: 'user',
    response: createPageSchema(addressSchema),
    handle: async ({ user }, { database }) => ({ items: await listAddresses(database, user.id), nextCursor: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/addresses',
    summary: 'Add an address',
    access: 'user',
    body: addressInputSchema,
    status: 201,
    response: addressSchema,
    handle: ({ user, body }, dependencies) => createAddress(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/addresses/{id}',
    summary: 'Replace an address; placed orders keep their own copy',
    access: 'user',
    params: idParams,
    body: addressInputSchema,
    response: addressSchema,
    handle: ({ user, params, body }, dependencies) => updateAddress(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/addresses/{id}',
    summary: 'Delete an address',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => deleteAddress(dependencies, user.id, params.id),
  }),
];
