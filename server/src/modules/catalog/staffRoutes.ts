import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { adjustStock } from './adjustStock.ts';
import { listStaffProducts } from './listStaffProducts.ts';
import { loadStaffProduct } from './loadStaffProduct.ts';
import { endSale, saveSale } from './sales.ts';
import { createProduct, updateProduct } from './saveProduct.ts';
import {
  newProductSchema,
  pricePeriodSchema,
  productChangesSchema,
  saleInputSchema,
  staffProductListQuery,
  staffProductSchema,
  staffProductSummarySchema,
  stockChangeInputSchema,
  stockChangeSchema,
} from './staffSchemas.ts';
import { listPricePeriods, listStockChanges } from './variantHistory.ts';

export const catalogStaffRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/products',
    summary: 'List products of any status, newest first',
    access: 'staff',
    query: staffProductListQuery,
    response: createPageSchema(staffProductSummarySchema),
    handle: ({ query }, dependencies) => listStaffProducts(dependencies, query),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/products',
    summary: 'Create a product with its variants',
    access: 'staff',
    status: 201,
    body: newProductSchema,
    response: staffProductSchema,
    handle: ({ user, body }, dependencies) => createProduct(dependencies, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/products/{id}',
    summary: 'Read a product for editing',
    access: 'staff',
    params: idParams,
    response: staffProductSchema,
    handle: ({ params }, { database, clock }) => loadStaffProduct(database, params.id, clock.now()),
  }),
  defineRoute({
    method: 'patch',
    path: '/staff/products/{id}',
    summary: 'Edit, publish or archive a product; existing stock is never changed',
    access: 'staff',
    params: idParams,
    body: productChangesSchema,
    response: staffProductSchema,
    handle: ({ user, params, body }, dependencies) => updateProduct(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/products/{id}/sale',
    summary: 'Start, schedule or replace the sale of a product',
    access: 'staff',
    params: idParams,
    body: saleInputSchema,
    response: staffProductSchema,
    handle: ({ params, body }, dependencies) => saveSale(dependencies, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/products/{id}/sale',
    summary: 'End a running sale or cancel a scheduled one',
    access: 'staff',
    params: idParams,
    response: staffProductSchema,
    handle: ({ params }, dependencies) => endSale(dependencies, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/variants/{id}/stock-changes',
    summary: 'Change the stock of a variant by a signed amount',
    access: 'staff',
    params: idParams,
    body: stockChangeInputSchema,
    response: staffProductSchema,
    handle: ({ user, params, body }, dependencies) => adjustStock(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/variants/{id}/stock-changes',
    summary: 'List the stock history of a variant, newest first',
    access: 'staff',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(stockChangeSchema),
    handle: ({ params, query }, dependencies) => listStockChanges(dependencies, params.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/variants/{id}/prices',
    summary: 'List the price history of a variant, newest first',
    access: 'staff',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(pricePeriodSchema),
    handle: ({ params, query }, dependencies) => listPricePeriods(dependencies, params.id, query.cursor),
  }),
];
