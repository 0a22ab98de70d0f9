import { AddIdentifierScreen } from '../../screens/auth/AddIdentifierScreen';
import { ReplaceEmailScreen, ReplacePhoneScreen } from '../../screens/auth/ReplaceIdentifierScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type AuthParamList = {
  SignIn: undefined;
  AddIdentifier: undefined;
  ReplaceEmail: undefined;
  ReplacePhone: undefined;
};

export const authScreens: ScreenDefinitions<AuthParamList> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'public' },
  AddIdentifier: { component: AddIdentifierScreen, path: 'add-identifier', access: 'user' },
  ReplaceEmail: { component: ReplaceEmailScreen, path: 'change-email', access: 'user' },
  ReplacePhone: { component: ReplacePhoneScreen, path: 'change-phone', access: 'user' },
};
