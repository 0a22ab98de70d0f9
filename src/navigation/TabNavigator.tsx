import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SpotMapScreen } from '../screens/spots/SpotMapScreen';
import { StaffOverviewScreen } from '../screens/staff/StaffOverviewScreen';
import { VideosScreen } from '../screens/videos/VideosScreen';
import { AccessGate } from './AccessGate';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Spots" component={SpotMapScreen} />
      <Tab.Screen name="Videos" component={VideosScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
      {/* Always registered, because a link can open it before the user has loaded. TabBar shows it only to staff. */}
      <Tab.Screen
        name="Staff"
        component={StaffOverviewScreen}
        layout={({ children }) => <AccessGate access="staff">{children}</AccessGate>}
      />
    </Tab.Navigator>
  );
}
