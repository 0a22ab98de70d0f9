import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { HeaderActions } from '../shared/HeaderActions';

export function CatalogScreen() {
  return (
    <Screen>
      <TabHeader title="Catalog">
        <HeaderActions />
      </TabHeader>
    </Screen>
  );
}
