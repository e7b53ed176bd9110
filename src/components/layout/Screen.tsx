import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOOTER_SCALE, space } from '../../themes/metrics';
import { MaxScaleContext } from '../../themes/text-scaling';
import { useTheme } from '../../themes/theme';
import { Deferred } from './Deferred';

interface ScreenProps {
  /** Clears the status bar itself. */
  header?: ReactNode;
  /** Usually a `Scroll` or a `SyncedList`. */
  children: ReactNode;
  /** The main action, pinned above the home bar or the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  header,
  children,
  footer,
}: ScreenProps): React.JSX.Element {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      {header}
      {/* The header answers the tap, and lets the screen start to slide in. */}
      <Deferred>
        {children}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
            <MaxScaleContext value={FOOTER_SCALE}>{footer}</MaxScaleContext>
          </View>
        ) : null}
      </Deferred>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
