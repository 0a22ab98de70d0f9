import type { NavigatorScreenParams } from '@react-navigation/native';
import { NotFoundScreen } from '../screens/shared/NotFoundScreen';
import { authScreens, type AuthParamList } from './areas/auth';
import { builderScreens, type BuilderParamList } from './areas/builder';
import { cartScreens, type CartParamList } from './areas/cart';
import { catalogScreens, type CatalogParamList } from './areas/catalog';
import { checkoutScreens, type CheckoutParamList } from './areas/checkout';
import { favouritesScreens, type FavouritesParamList } from './areas/favourites';
import { notificationsScreens, type NotificationsParamList } from './areas/notifications';
import { ordersScreens, type OrdersParamList } from './areas/orders';
import { pointsScreens, type PointsParamList } from './areas/points';
import { profileScreens, type ProfileParamList } from './areas/profile';
import { spotsScreens, type SpotsParamList } from './areas/spots';
import { staffScreens, type StaffParamList } from './areas/staff';
import { staffBannersScreens, type StaffBannersParamList } from './areas/staffBanners';
import { staffOrdersScreens, type StaffOrdersParamList } from './areas/staffOrders';
import { staffProductsScreens, type StaffProductsParamList } from './areas/staffProducts';
import { staffSettingsScreens, type StaffSettingsParamList } from './areas/staffSettings';
import { staffSpotsScreens, type StaffSpotsParamList } from './areas/staffSpots';
import { staffVideosScreens, type StaffVideosParamList } from './areas/staffVideos';
import { videosScreens, type VideosParamList } from './areas/videos';

export type TabParamList = {
  Home: undefined;
  Catalog: { category?: string; query?: string; onSale?: 'true'; focus?: 'search' } | undefined;
  Spots: { spotId?: string } | undefined;
  Videos: { tag?: string } | undefined;
  Profile: undefined;
  Staff: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NotFound: undefined;
} & AuthParamList &
  CatalogParamList &
  CartParamList &
  CheckoutParamList &
  OrdersParamList &
  PointsParamList &
  SpotsParamList &
  VideosParamList &
  NotificationsParamList &
  ProfileParamList &
  BuilderParamList &
  FavouritesParamList &
  StaffParamList &
  StaffOrdersParamList &
  StaffProductsParamList &
  StaffBannersParamList &
  StaffSpotsParamList &
  StaffVideosParamList &
  StaffSettingsParamList;

export const stackScreens = {
  ...authScreens,
  ...catalogScreens,
  ...cartScreens,
  ...checkoutScreens,
  ...ordersScreens,
  ...pointsScreens,
  ...spotsScreens,
  ...videosScreens,
  ...notificationsScreens,
  ...profileScreens,
  ...builderScreens,
  ...favouritesScreens,
  ...staffScreens,
  ...staffOrdersScreens,
  ...staffProductsScreens,
  ...staffBannersScreens,
  ...staffSpotsScreens,
  ...staffVideosScreens,
  ...staffSettingsScreens,
  NotFound: { component: NotFoundScreen, path: '*', access: 'public' } as const,
};
