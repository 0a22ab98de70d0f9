import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { countProducts } from './countProducts.ts';
import { listProducts, productListQuery } from './listProducts.ts';
import { loadFilterOptions } from './loadFilterOptions.ts';
import { loadProduct } from './loadProduct.ts';
import { productFiltersQuery } from './productFilters.ts';
import {
  categorySchema,
  filterOptionsSchema,
  productCountsSchema,
  productDetailSchema,
  productSummarySchema,
} from './schemas.ts';
import { catalogStaffRoutes } from './staffRoutes.ts';

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    summary: 'List, search and filter the published products',
    access: 'public',
    query: productListQuery,
    response: createPageSchema(productSummarySchema),
    handle: ({ query }, dependencies) => listProducts(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/products/{id}',
    summary: 'Read a published product with its variants',
    access: 'public',
    params: idParams,
    response: productDetailSchema,
    handle: ({ params }, dependencies) => loadProduct(dependencies, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/counts',
    summary: 'Count the products that match the filters, per category',
    access: 'public',
    query: productFiltersQuery,
    response: productCountsSchema,
    handle: ({ query }, dependencies) => countProducts(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/filters',
    summary: 'List the brands, sizes, dimensions and price range to filter on',
    access: 'public',
    query: z.object({ category: categorySchema.optional() }),
    response: filterOptionsSchema,
    handle: ({ query }, dependencies) => loadFilterOptions(dependencies, query.category),
  }),
  ...catalogStaffRoutes,
];
