import { BlockedUsersScreen } from '../../screens/spots/BlockedUsersScreen';
import { MySpotsScreen } from '../../screens/spots/MySpotsScreen';
import { SpotDetailScreen } from '../../screens/spots/SpotDetailScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type SpotsParamList = {
  SpotDetail: { spotId: string };
  MySpots: undefined;
  BlockedUsers: undefined;
};

export const spotsScreens: ScreenDefinitions<SpotsParamList> = {
  SpotDetail: { component: SpotDetailScreen, path: 'spots/:spotId', access: 'public' },
  MySpots: { component: MySpotsScreen, path: 'my-spots', access: 'user' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users', access: 'user' },
};
