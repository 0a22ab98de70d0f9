import { StaffSettingsScreen } from '../../screens/staffSettings/StaffSettingsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffSettingsParamList = {
  StaffSettings: undefined;
};

export const staffSettingsScreens: ScreenDefinitions<StaffSettingsParamList> = {
  StaffSettings: { component: StaffSettingsScreen, path: 'staff/settings', access: 'staff' },
};
