import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
}

/** Decoration: the words beside it say how far along it is. */
export function ProgressBar({ share }: ProgressBarProps): React.JSX.Element {
  const { colors } = useTheme();
  const width = `${100 * Math.max(0, Math.min(1, share))}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }]}>
      <View style={[styles.bar, { width, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.xs, borderRadius: radius.pill },
});
