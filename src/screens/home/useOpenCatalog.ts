import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Catalog with only `params` applied. */
export function useOpenCatalog() {
  const navigation = useNavigation();
  return (params: TabRouteParams['Catalog'] = {}) => navigation.navigate('Tabs', { screen: 'Catalog', params });
}
