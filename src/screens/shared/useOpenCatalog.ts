import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Catalog, from a tab or a stack screen, with only `params` applied. */
export function useOpenCatalog() {
  const navigation = useNavigation();
  return (params: TabRouteParams['Catalog'] = {}) =>
    navigation.navigate('Tabs', { screen: 'Catalog', params }, { pop: true });
}
