import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../themes/metrics';
import { useColorStyles } from '../../themes/color-styles';
import { SectionHeader } from '../headers/SectionHeader';
import { Stack } from '../layout/Stack';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one card, with a line between each. */
export function RowGroup({
  title,
  children,
}: RowGroupProps): React.JSX.Element {
  const { fills } = useColorStyles();
  return (
    <Stack gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <View style={styles.group}>
        {Children.map(children, row =>
          row ? <View style={fills.card}>{row}</View> : null,
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { gap: 1, borderRadius: radius.card, overflow: 'hidden' },
});
