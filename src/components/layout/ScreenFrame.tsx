import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorStyles } from '../../themes/color-styles';
import { Deferred } from './Deferred';

export interface ScreenFrameProps {
  /** Clears the status bar itself. */
  header?: ReactNode;
  children: ReactNode;
}

/**
 * The header answers the tap and lets the screen start to slide in, and the children follow.
 * A form goes inside it as a component of its own, so that the header does not wait for the form's hooks.
 */
export function ScreenFrame({
  header,
  children,
}: ScreenFrameProps): React.JSX.Element {
  const { fills } = useColorStyles();
  return (
    <View style={[styles.screen, fills.page]}>
      {header}
      <Deferred>{children}</Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
