import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text/Text';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { type Hours, shareOfDay } from './week';

const MARKS = ['06:00', '12:00', '18:00'];

const percent = (share: number): `${number}%` => `${100 * share}%`;

/** Names the marks on the tracks beneath it. */
export function TrackScale(): React.JSX.Element {
  return (
    <View aria-hidden style={styles.scale}>
      {MARKS.map(mark => (
        <Text
          key={mark}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          centered
          grow
        >
          {mark.slice(0, 2)}
        </Text>
      ))}
    </View>
  );
}

interface DayTrackProps {
  slots: readonly Hours[];
}

/** A day from midnight to midnight. Decoration: the times are written beside it. */
export function DayTrack({ slots }: DayTrackProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.mutedTint }]}
    >
      {MARKS.map(mark => (
        <View
          key={mark}
          style={[
            styles.piece,
            styles.mark,
            { left: percent(shareOfDay(mark)), backgroundColor: colors.card },
          ]}
        />
      ))}
      {slots.map(({ start, end }) => (
        <View
          key={start}
          style={[
            styles.piece,
            styles.slot,
            {
              left: percent(shareOfDay(start)),
              width: percent(shareOfDay(end) - shareOfDay(start)),
              backgroundColor: colors.accentFill,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', width: '75%', alignSelf: 'center' },
  track: {
    height: space.md,
    borderRadius: space.xs,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', top: 0, bottom: 0 },
  mark: { width: 2, marginLeft: -1 },
  slot: { minWidth: space.xs, borderRadius: space.xs },
});
