import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useDeferredValue, useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { PayScreen } from '../screens/pay/PayScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { OpenScreen } from '../screens/shifts/OpenScreen';
import { ShiftsScreen } from '../screens/shifts/ShiftsScreen';
import type { ScreenProps, TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return <TabBar {...props} />;
}

export function HomeTabs({
  navigation,
}: ScreenProps<'Home'>): React.JSX.Element {
  const { device, inbox } = useServices();
  useEffect(
    () =>
      device.notifications.onOpen(({ id, shiftId }) => {
        // News is shown under the id that it has in the inbox.
        inbox.markRead([id]);
        if (shiftId) {
          navigation.navigate('Shift', { id: shiftId });
        } else {
          navigation.navigate('Inbox');
        }
      }),
    [device, inbox, navigation],
  );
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
