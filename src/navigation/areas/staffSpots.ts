import { StaffSpotsScreen } from '../../screens/staffSpots/StaffSpotsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffSpotsParamList = {
  StaffSpots: { filter?: string } | undefined;
};

export const staffSpotsScreens: ScreenDefinitions<StaffSpotsParamList> = {
  StaffSpots: { component: StaffSpotsScreen, path: 'staff/spots', access: 'staff' },
};
