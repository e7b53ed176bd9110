import { type ReactNode, useSyncExternalStore } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDevice } from '../../hooks/useDevice';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { Palette } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { BackgroundCover } from './BackgroundCover';

interface OverlayProps {
  label: string;
  ground: keyof Palette;
  onClose: () => void;
  children: ReactNode;
}

/** A window of its own over the app, so it needs its own gesture root and must hide behind the lock. */
export function Overlay({
  label,
  ground,
  onClose,
  children,
}: OverlayProps): React.JSX.Element {
  const { colors } = useTheme();
  const locked = useIsLocked();
  const { systemSheets } = useDevice();
  // Told to close while a system sheet is over it, iOS closes that sheet instead
  // and leaves this window up, empty, taking every tap.
  const underSystemSheet = useSyncExternalStore(
    systemSheets.onChange,
    systemSheets.isOpen,
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!locked || underSystemSheet}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors[ground] }]}
      >
        {children}
        <BackgroundCover />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
