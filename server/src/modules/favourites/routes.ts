import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { productSummarySchema } from '../catalog/schemas.ts';
import { spotSummarySchema } from '../spots/schemas.ts';
import { loadFavouriteIds } from './favouriteIds.ts';
import { addFavouriteProduct, listFavouriteProducts, removeFavouriteProduct } from './favouriteProducts.ts';
import { addFavouriteSpot, listFavouriteSpots, removeFavouriteSpot } from './favouriteSpots.ts';
import { addRestockAlert, listRestockAlerts, removeRestockAlert } from './restockAlerts.ts';
import { favouriteIdsSchema, restockAlertSchema } from './schemas.ts';

export const favouritesRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/favourites',
    summary: 'Read the ids of all saved products, saved spots and restock alerts',
    access: 'user',
    response: favouriteIdsSchema,
    handle: ({ user }, { database }) => loadFavouriteIds(database, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/favourites/products',
    summary: 'List saved products, most recently saved first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(productSummarySchema),
    handle: ({ user, query }, dependencies) => listFavouriteProducts(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/me/favourites/products/{id}',
    summary: 'Save a product',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => addFavouriteProduct(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/favourites/products/{id}',
    summary: 'Remove a saved product',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => removeFavouriteProduct(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/favourites/spots',
    summary: 'List saved spots, most recently saved first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(spotSummarySchema),
    handle: ({ user, query }, dependencies) => listFavouriteSpots(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/me/favourites/spots/{id}',
    summary: 'Save a spot',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => addFavouriteSpot(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/favourites/spots/{id}',
    summary: 'Remove a saved spot',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => removeFavouriteSpot(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/restock-alerts',
    summary: 'List the variants that the user is waiting for, newest alert first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(restockAlertSchema),
    handle: ({ user, query }, dependencies) => listRestockAlerts(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/me/restock-alerts/{id}',
    summary: 'Request one notification when a sold-out variant is back in stock',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => addRestockAlert(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/restock-alerts/{id}',
    summary: "Cancel a variant's restock alert",
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => removeRestockAlert(dependencies, user.id, params.id),
  }),
];
