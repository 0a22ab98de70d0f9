import type { LinkingOptions } from '@react-navigation/native';
import { DEEP_LINK_PREFIX } from '../lib/navigation';
import { stackScreens, type StackParamList } from './routes';

const TAB_PATHS = {
  Home: '',
  Catalog: 'catalog',
  Spots: 'spots',
  Videos: 'videos',
  Profile: 'profile',
  Staff: 'staff',
};

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    // A screen opened from a cold start has the tabs beneath it, so that Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(Object.entries(stackScreens).map(([name, screen]) => [name, screen.path])),
    },
  },
};
