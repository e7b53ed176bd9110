import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../themes/metrics';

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
    <View
      {...props}
      style={[gap && { gap: space[gap] }, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
