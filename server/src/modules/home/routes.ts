import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createBanner, deleteBanner, reorderBanners, updateBanner } from './editBanners.ts';
import { listBanners } from './listBanners.ts';
import { loadHome } from './loadHome.ts';
import { bannerInputSchema, bannerOrderSchema, homeSchema, newBannerSchema, staffBannerListSchema } from './schemas.ts';

export const homeRoutes = [
  defineRoute({
    method: 'get',
    path: '/home',
    summary: 'Read the live banners, the new products and the latest videos',
    access: 'optional',
    response: homeSchema,
    handle: ({ user, language, response }, dependencies) => {
      response.vary('Accept-Language');
      return loadHome(dependencies, user?.id ?? null, language);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/staff/banners',
    summary: 'List every banner in display order',
    access: 'staff',
    response: staffBannerListSchema,
    handle: async (_input, { database, clock }) => ({ items: await listBanners(database, clock.now()) }),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/banners',
    summary: 'Add a banner at the end of the list',
    access: 'staff',
    status: 201,
    body: newBannerSchema,
    response: staffBannerListSchema,
    handle: ({ user, body }, dependencies) => createBanner(dependencies, user, body),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/banners/{id}',
    summary: 'Replace a banner',
    access: 'staff',
    params: idParams,
    body: bannerInputSchema,
    response: staffBannerListSchema,
    handle: ({ user, params, body }, dependencies) => updateBanner(dependencies, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/banners/{id}',
    summary: 'Delete a banner',
    access: 'staff',
    params: idParams,
    response: staffBannerListSchema,
    handle: ({ user, params }, dependencies) => deleteBanner(dependencies, user, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/banner-order',
    summary: 'Set the display order of the banners',
    access: 'staff',
    body: bannerOrderSchema,
    response: staffBannerListSchema,
    handle: ({ body }, dependencies) => reorderBanners(dependencies, body.ids),
  }),
];
