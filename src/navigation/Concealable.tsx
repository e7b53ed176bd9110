import { type ReactNode, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { ConcealedContext } from '../hooks/useConcealed';

interface ConcealableProps {
  concealed: boolean;
  children: ReactNode;
}

function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Concealed, the app stays mounted but undrawn and out of reach, so what was being typed is kept. */
export function Concealable({
  concealed,
  children,
}: ConcealableProps): React.JSX.Element {
  useEffect(() => {
    if (!concealed) {
      return;
    }
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // The newest listener is asked first: this one before the hidden
      // navigator's, and that of the password screens before this one.
      const back = BackHandler.addEventListener('hardwareBackPress', leaveApp);
      return () => back.remove();
    }
  }, [concealed]);

  return (
    <View
      collapsable={false}
      aria-hidden={concealed}
      style={concealed ? styles.concealed : styles.shown}
    >
      <ConcealedContext value={concealed}>{children}</ConcealedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // iOS destroys the views under `display: none`, and the stack takes that for a swipe back.
  concealed:
    Platform.OS === 'ios'
      ? { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
