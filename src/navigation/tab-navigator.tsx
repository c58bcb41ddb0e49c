import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ArchiveScreen } from '@/screens/archive-screen';
import { ExploreScreen } from '@/screens/explore-screen';
import { ProfileScreen } from '@/screens/profile-screen';
import { TodayScreen } from '@/screens/today-screen';
import { WriteScreen } from '@/screens/write-screen';

import { renderLibraryLayout } from './library-layout';
import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Write" component={WriteScreen} />
      <Tabs.Screen name="Archive" component={ArchiveScreen} layout={renderLibraryLayout} />
      <Tabs.Screen name="Explore" component={ExploreScreen} layout={renderLibraryLayout} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
