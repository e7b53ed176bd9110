import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

interface FieldBoxProps {
  focused?: boolean;
  faulty: boolean;
  children: ReactNode;
}

/** The filled box of a field. It gains an edge only in focus or in error. */
export function FieldBox({
  focused,
  faulty,
  children,
}: FieldBoxProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.well,
        { backgroundColor: colors.field, borderColor: colors.field },
        focused && { borderColor: colors.accent },
        faulty && { borderColor: colors.danger },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
