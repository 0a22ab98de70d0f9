import { BlockedUsersScreen } from '../../screens/spots/BlockedUsersScreen';
import { SpotDetailScreen } from '../../screens/spots/detail/SpotDetailScreen';
import { AddSpotScreen } from '../../screens/spots/form/AddSpotScreen';
import { EditSpotScreen } from '../../screens/spots/form/EditSpotScreen';
import { StaffAddSpotScreen } from '../../screens/spots/form/StaffAddSpotScreen';
import { MySpotsScreen } from '../../screens/spots/MySpotsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type SpotsParamList = {
  SpotDetail: { spotId: string };
  AddSpot: undefined;
  StaffAddSpot: undefined;
  EditSpot: { spotId: string };
  MySpots: undefined;
  BlockedUsers: undefined;
};

export const spotsScreens: ScreenDefinitions<SpotsParamList> = {
  SpotDetail: { component: SpotDetailScreen, path: 'spots/:spotId', access: 'public' },
  AddSpot: { component: AddSpotScreen, path: 'add-spot', access: 'user' },
  StaffAddSpot: { component: StaffAddSpotScreen, path: 'staff/add-spot', access: 'staff' },
  EditSpot: { component: EditSpotScreen, path: 'spots/:spotId/edit', access: 'user' },
  MySpots: { component: MySpotsScreen, path: 'my-spots', access: 'user' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users', access: 'user' },
};
