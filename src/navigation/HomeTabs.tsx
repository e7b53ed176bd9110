import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { memo, useDeferredValue, useEffect } from 'react';
import { Deferred } from '../components/layout/Deferred';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { selectLastSyncedAt } from '../redux/selectors/connection';
import { PayScreen } from '../screens/pay/PayScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { OpenScreen } from '../screens/shifts/OpenScreen';
import { ShiftsScreen } from '../screens/shifts/ShiftsScreen';
import { isAboutRefusal } from '../services/background/refusal-notification';
import type { ScreenProps, TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return <TabBar {...props} />;
}

const TabNavigator = memo(function TabNavigatorView({
  lazy,
}: {
  lazy: boolean;
}): React.JSX.Element {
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
});

export function HomeTabs({
  navigation,
}: ScreenProps<'Home'>): React.JSX.Element {
  const { inbox } = useServices();
  useEffect(
    () =>
      inbox.onTap(tapped => {
        const { id, shiftId } = tapped;
        // News is shown under the id that it has in the inbox.
        inbox.markRead([id]);
        if (shiftId) {
          navigation.navigate('Shift', { id: shiftId });
        } else {
          navigation.navigate(isAboutRefusal(tapped) ? 'Outbox' : 'Inbox');
        }
      }),
    [inbox, navigation],
  );
  // The other tabs are drawn after the first, in a render that gives way to taps.
  // They wait for the first sync, each page of which would make them calculate again.
  const unsynced = useAppSelector(state => selectLastSyncedAt(state) === null);
  const lazy = useDeferredValue(unsynced, true);
  return (
    <Deferred>
      <TabNavigator lazy={lazy} />
    </Deferred>
  );
}
