import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../hooks/useDevice';

/** A tapped reminder opens its shift. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useDevice();
  useEffect(
    () => notifications.onOpen(id => navigation.navigate('Shift', { id })),
    [notifications, navigation],
  );
}
