import { AddressesScreen } from '../../screens/profile/AddressesScreen';
import { AddressFormScreen } from '../../screens/profile/AddressFormScreen';
import { ContactScreen } from '../../screens/profile/ContactScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { PrivacyNoticeScreen, TransactionGuideScreen } from '../../screens/profile/DocumentScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type ProfileParamList = {
  EditProfile: undefined;
  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;
  DeleteAccount: undefined;
  Contact: undefined;
  TransactionGuide: undefined;
  PrivacyNotice: undefined;
};

export const profileScreens: ScreenDefinitions<ProfileParamList> = {
  EditProfile: { component: EditProfileScreen, path: 'edit-profile', access: 'user' },
  Addresses: { component: AddressesScreen, path: 'addresses', access: 'user' },
  AddressForm: { component: AddressFormScreen, path: 'address', access: 'user' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'delete-account', access: 'user' },
  Contact: { component: ContactScreen, path: 'contact', access: 'public' },
  TransactionGuide: { component: TransactionGuideScreen, path: 'transaction-guide', access: 'public' },
  PrivacyNotice: { component: PrivacyNoticeScreen, path: 'privacy', access: 'public' },
};
