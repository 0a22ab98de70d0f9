import { FavouritesScreen } from '../../screens/favourites/FavouritesScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type FavouritesParamList = {
  Favourites: undefined;
};

export const favouritesScreens: ScreenDefinitions<FavouritesParamList> = {
  Favourites: { component: FavouritesScreen, path: 'favourites', access: 'user' },
};
