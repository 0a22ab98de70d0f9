import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { DEEP_LINK_PREFIX } from '../lib/navigation';
import { stackScreens, type StackParamList } from './routes';

export const TAB_PATHS = {
  Home: '',
  Catalog: 'catalog',
  Spots: 'spots',
  Videos: 'videos',
  Profile: 'profile',
  Staff: 'staff',
};

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [DEEP_LINK_PREFIX],
  // The default drops the link when the phone takes over 150 ms to report it.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A screen opened from a cold start has the tabs beneath it, so that Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(Object.entries(stackScreens).map(([name, screen]) => [name, screen.path])),
    },
  },
};
