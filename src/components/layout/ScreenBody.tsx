import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOOTER_SCALE, space } from '../../themes/metrics';
import { MaxScaleContext } from '../../themes/text-scaling';

export interface ScreenBodyProps {
  /** Usually a `Scroll` or a `SyncedList`. */
  children: ReactNode;
  /** The main action, pinned above the home bar or the keyboard. */
  footer?: ReactNode;
}

/** What lies beneath the header. It measures itself against its parent, so that must be a `ScreenFrame`. */
export function ScreenBody({
  children,
  footer,
}: ScreenBodyProps): React.JSX.Element {
  const { bottom } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={styles.body}
    >
      {children}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
          <MaxScaleContext value={FOOTER_SCALE}>{footer}</MaxScaleContext>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
