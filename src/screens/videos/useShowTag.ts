import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Videos tab filtered by `tag`, or unfiltered without one. */
export function useShowTag() {
  const navigation = useNavigation();
  return (tag?: string) => navigation.navigate('Tabs', { screen: 'Videos', params: { tag } }, { pop: true });
}
