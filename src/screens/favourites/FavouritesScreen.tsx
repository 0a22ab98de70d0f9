import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function FavouritesScreen() {
  return (
    <Screen>
      <Header title="Favourites" />
    </Screen>
  );
}
