import { type ReactNode, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { LockedContext } from '../hooks/useIsLocked';

interface HiddenWhileLockedProps {
  locked: boolean;
  children: ReactNode;
}

function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** While locked, the app stays mounted but hidden and inaccessible, so what was being typed is kept. */
export function HiddenWhileLocked({
  locked,
  children,
}: HiddenWhileLockedProps): React.JSX.Element {
  useEffect(() => {
    if (!locked) {
      return;
    }
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // The newest listener is asked first: this one before the hidden
      // navigator's, and that of the password screens before this one.
      const back = BackHandler.addEventListener('hardwareBackPress', leaveApp);
      return () => back.remove();
    }
  }, [locked]);

  return (
    <View
      collapsable={false}
      aria-hidden={locked}
      style={locked ? styles.locked : styles.shown}
    >
      <LockedContext value={locked}>{children}</LockedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // iOS destroys the views under `display: none`, and the stack takes that for a swipe back.
  locked:
    Platform.OS === 'ios'
      ? { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
