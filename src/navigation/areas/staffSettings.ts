import { StaffBankAccountScreen } from '../../screens/staffSettings/StaffBankAccountScreen';
import { StaffCarrierFormScreen } from '../../screens/staffSettings/StaffCarrierFormScreen';
import { StaffCarriersScreen } from '../../screens/staffSettings/StaffCarriersScreen';
import { StaffMembersScreen } from '../../screens/staffSettings/StaffMembersScreen';
import { StaffSellerScreen } from '../../screens/staffSettings/StaffSellerScreen';
import { StaffSettingsScreen } from '../../screens/staffSettings/StaffSettingsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffSettingsParamList = {
  StaffSettings: undefined;
  StaffSeller: undefined;
  StaffBankAccount: undefined;
  StaffCarriers: undefined;
  StaffCarrierForm: { carrierId?: string } | undefined;
  StaffMembers: undefined;
};

export const staffSettingsScreens: ScreenDefinitions<StaffSettingsParamList> = {
  StaffSettings: { component: StaffSettingsScreen, path: 'staff/settings', access: 'staff' },
  StaffSeller: { component: StaffSellerScreen, path: 'staff/settings/seller', access: 'staff' },
  StaffBankAccount: { component: StaffBankAccountScreen, path: 'staff/settings/bank-account', access: 'staff' },
  StaffCarriers: { component: StaffCarriersScreen, path: 'staff/settings/carriers', access: 'staff' },
  StaffCarrierForm: { component: StaffCarrierFormScreen, path: 'staff/settings/carrier', access: 'staff' },
  StaffMembers: { component: StaffMembersScreen, path: 'staff/settings/members', access: 'staff' },
};
