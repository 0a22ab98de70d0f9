import { AddressFormScreen } from '../../screens/profile/AddressFormScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type ProfileParamList = {
  AddressForm: { addressId?: string } | undefined;
};

export const profileScreens: ScreenDefinitions<ProfileParamList> = {
  AddressForm: { component: AddressFormScreen, path: 'address', access: 'user' },
};
