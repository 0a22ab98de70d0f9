import type { Route } from './http/defineRoute.ts';
import { accountRoutes } from './modules/account/routes.ts';
import { addressesRoutes } from './modules/addresses/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { builderRoutes } from './modules/builder/routes.ts';
import { cartRoutes } from './modules/cart/routes.ts';
import { catalogRoutes } from './modules/catalog/routes.ts';
import { favouritesRoutes } from './modules/favourites/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { notificationsRoutes } from './modules/notifications/routes.ts';
import { ordersRoutes } from './modules/orders/routes.ts';
import { pagesRoutes } from './modules/pages/routes.ts';
import { paymentsRoutes } from './modules/payments/routes.ts';
import { pointsRoutes } from './modules/points/routes.ts';
import { reportsRoutes } from './modules/reports/routes.ts';
import { returnsRoutes } from './modules/returns/routes.ts';
import { settingsRoutes } from './modules/settings/routes.ts';
import { spotsRoutes } from './modules/spots/routes.ts';
import { usersRoutes } from './modules/users/routes.ts';
import { videosRoutes } from './modules/videos/routes.ts';

// Express matches routes in order, so the most requested modules come first.
export const routes: Route[] = [
  ...catalogRoutes,
  ...homeRoutes,
  ...cartRoutes,
  ...ordersRoutes,
  ...mediaRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...usersRoutes,
  ...addressesRoutes,
  ...paymentsRoutes,
  ...pointsRoutes,
  ...returnsRoutes,
  ...favouritesRoutes,
  ...spotsRoutes,
  ...videosRoutes,
  ...notificationsRoutes,
  ...builderRoutes,
  ...settingsRoutes,
  ...reportsRoutes,
  ...accountRoutes,
  ...pagesRoutes,
];
