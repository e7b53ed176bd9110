import { type ReactNode, use, useEffect, useSyncExternalStore } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDevice } from '../../hooks/useDevice';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { Palette } from '../../themes/palettes';
import { useColorStyles } from '../../themes/color-styles';
import { OverlayClosedContext } from '../sheets/ShieldBeneath';
import { BackgroundCover } from './BackgroundCover';
import { Deferred } from './Deferred';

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
  const { fills } = useColorStyles();
  const locked = useIsLocked();
  const { systemSheets } = useDevice();
  // Told to close while a system sheet is over it, iOS closes that sheet instead
  // and leaves this window up, empty, taking every tap.
  const underSystemSheet = useSyncExternalStore(
    systemSheets.onChange,
    systemSheets.isOpen,
  );
  const noteClosed = use(OverlayClosedContext);
  useEffect(() => noteClosed, [noteClosed]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!locked || underSystemSheet}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, fills[ground]]}>
        {/* The ground answers the tap. */}
        <Deferred>{children}</Deferred>
        <BackgroundCover />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
