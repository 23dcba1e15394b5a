import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Payments" getComponent={() => PaymentsScreen} />
      <Tab.Screen name="Cards" getComponent={() => CardsScreen} />
      <Tab.Screen name="Inbox" getComponent={() => InboxScreen} />
      <Tab.Screen name="Menu" getComponent={() => MenuScreen} />
    </Tab.Navigator>
  );
}
