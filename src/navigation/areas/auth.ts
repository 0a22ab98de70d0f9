import { AddIdentifierScreen } from '../../screens/auth/AddIdentifierScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type AuthParamList = {
  SignIn: undefined;
  AddIdentifier: undefined;
};

export const authScreens: ScreenDefinitions<AuthParamList> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'public' },
  AddIdentifier: { component: AddIdentifierScreen, path: 'add-identifier', access: 'user' },
};
