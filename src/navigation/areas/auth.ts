import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type AuthParamList = {
  SignIn: undefined;
};

export const authScreens: ScreenDefinitions<AuthParamList> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'public' },
};
