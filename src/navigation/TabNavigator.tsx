import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentUser } from '../api/session';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SpotMapScreen } from '../screens/spots/SpotMapScreen';
import { StaffOverviewScreen } from '../screens/staff/StaffOverviewScreen';
import { VideosScreen } from '../screens/videos/VideosScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const isStaff = useCurrentUser()?.isStaff;

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Spots" component={SpotMapScreen} />
      <Tab.Screen name="Videos" component={VideosScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
      {isStaff && <Tab.Screen name="Staff" component={StaffOverviewScreen} />}
    </Tab.Navigator>
  );
}
