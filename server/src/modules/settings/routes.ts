import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { loadShopConfig } from './loadShopConfig.ts';
import { loadShopSettings } from './loadShopSettings.ts';
import {
  bankAccountInputSchema,
  carrierIdField,
  carrierInputSchema,
  newCarrierSchema,
  sellerInputSchema,
  shopConfigSchema,
  shopSettingsSchema,
} from './schemas.ts';
import { createCarrier, updateBankAccount, updateCarrier, updateSeller } from './updateShopSettings.ts';

export const settingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/config',
    summary: 'Read the public shop details and the sign-in and payment methods on offer',
    access: 'public',
    response: shopConfigSchema,
    handle: (_input, dependencies) => loadShopConfig(dependencies),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/settings',
    summary: 'Read the seller details, bank account and carriers',
    access: 'staff',
    response: shopSettingsSchema,
    handle: (_input, { database }) => loadShopSettings(database),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/settings/seller',
    summary: 'Set the seller details and the return carrier',
    access: 'staff',
    body: sellerInputSchema,
    response: shopSettingsSchema,
    handle: ({ body }, dependencies) => updateSeller(dependencies, body),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/settings/bank-account',
    summary: 'Set the bank account, which enables payment by transfer',
    access: 'staff',
    body: bankAccountInputSchema,
    response: shopSettingsSchema,
    handle: ({ body }, dependencies) => updateBankAccount(dependencies, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/settings/bank-account',
    summary: 'Remove the bank account, which disables payment by transfer',
    access: 'staff',
    response: shopSettingsSchema,
    handle: (_input, dependencies) => updateBankAccount(dependencies, null),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/settings/carriers',
    summary: 'Add a carrier',
    access: 'staff',
    body: newCarrierSchema,
    status: 201,
    response: shopSettingsSchema,
    handle: ({ body }, dependencies) => createCarrier(dependencies, body),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/settings/carriers/{id}',
    summary: 'Change or deactivate a carrier',
    access: 'staff',
    params: z.object({ id: carrierIdField }),
    body: carrierInputSchema,
    response: shopSettingsSchema,
    handle: ({ params, body }, dependencies) => updateCarrier(dependencies, params.id, body),
  }),
];
