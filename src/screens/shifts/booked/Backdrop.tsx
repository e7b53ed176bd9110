import type { Shift } from '@callmark/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MapFade } from '../../../components/map/MapFade';
import { ShiftMap } from '../../../components/map/ShiftMap';
import { space } from '../../../themes/metrics';
import { OutboxPill } from '../../outbox/OutboxPill';
import { useShiftsHeaderHeight } from './ShiftsHeader';

const MIN_MAP = 104;
const MAX_HEIGHT = 320;

interface BackdropProps {
  shift: Shift | undefined;
  /** Beneath the map, and like it from edge to edge. */
  children: ReactNode;
}

/** The top of the Shifts tab: the next venue's map, or else only room for the header. */
export function Backdrop({
  shift,
  children,
}: BackdropProps): React.JSX.Element {
  const headerHeight = useShiftsHeaderHeight();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.bleed}>
      <View
        style={[
          styles.top,
          { paddingTop: headerHeight + space.sm },
          shift && {
            minHeight: Math.max(
              Math.min(height / 3, MAX_HEIGHT),
              headerHeight + MIN_MAP,
            ),
          },
        ]}
      >
        {shift && (
          <>
            <ShiftMap
              shift={shift}
              covered={{ top: headerHeight - space.lg, bottom: space.md }}
              style={StyleSheet.absoluteFill}
            />
            <MapFade />
          </>
        )}
        <OutboxPill />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg, marginTop: -space.sm },
  top: { justifyContent: 'flex-end' },
});
