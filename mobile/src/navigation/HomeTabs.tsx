import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useTotalUnreadCount } from '../hooks/conversations';
import { MeScreen } from '../screens/account/MeScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { FlatmatesScreen } from '../screens/flatmates/FlatmatesScreen';
import { ListingsScreen } from '../screens/listings/ListingsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { HomeTabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactElement {
  const unreadCount = useTotalUnreadCount();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Listings" component={ListingsScreen} />
      <Tab.Screen name="Flatmates" component={FlatmatesScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadCount > 0 ? unreadCount : undefined }}
      />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
