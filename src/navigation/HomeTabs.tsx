import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useDeferredValue } from 'react';
import { PayScreen } from '../screens/pay/PayScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { OpenScreen } from '../screens/shifts/OpenScreen';
import { ShiftsScreen } from '../screens/shifts/ShiftsScreen';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return <TabBar {...props} />;
}

export function HomeTabs(): React.JSX.Element {
  useReminderTaps();
  // The other tabs are drawn after the first, in a render that gives way to taps.
  const lazy = useDeferredValue(false, true);
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, lazy }}
    >
      <Tabs.Screen name="Shifts" component={ShiftsScreen} />
      <Tabs.Screen name="Open" component={OpenScreen} />
      <Tabs.Screen name="Pay" component={PayScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
