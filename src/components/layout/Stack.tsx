import { StyleSheet, View, type ViewProps } from 'react-native';
import type { space } from '../../themes/metrics';
import { gaps } from './gaps';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the rest of a row. */
  grow?: boolean;
}

/** Children one above another. */
export function Stack({
  gap,
  grow,
  style,
  ...props
}: StackProps): React.JSX.Element {
  return (
    <View {...props} style={[gap && gaps[gap], grow && styles.grow, style]} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
