import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { radius } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import type { Mark } from './month-plan';

export const SYMBOL_SIZE = 13;

export const MARK_LOOKS = {
  booked: { icon: Check, tone: 'accent' },
  timeOff: { icon: TreePalm, tone: 'warning' },
  applied: { icon: Clock, tone: 'info' },
} as const;

interface MarkSymbolProps {
  mark: Mark;
}

/** Each mark has a shape of its own, so none is told by its colour alone. */
export function MarkSymbol({ mark }: MarkSymbolProps): React.JSX.Element {
  const { colors } = useTheme();
  if (mark === 'open') {
    return <View style={[styles.dot, { backgroundColor: colors.muted }]} />;
  }
  const { icon, tone } = MARK_LOOKS[mark];
  return <Icon glyph={icon} size={SYMBOL_SIZE} color={tone} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, margin: 2, borderRadius: radius.pill },
});
