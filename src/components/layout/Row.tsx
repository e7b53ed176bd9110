import { StyleSheet, View, type ViewProps } from 'react-native';
import type { space } from '../../themes/metrics';
import { gaps } from './gaps';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  /** Lets children drop to the next line, as they must under large text. */
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  /** Aligns tops rather than middles. */
  top?: boolean;
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  wrap,
  spread,
  top,
  style,
  ...props
}: RowProps): React.JSX.Element {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gaps[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
