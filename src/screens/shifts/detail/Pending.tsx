import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useTheme } from '../../../themes/theme';

interface PendingProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** A card for something that the person and the agency have yet to settle. */
export function Pending({
  title,
  message,
  children,
}: PendingProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.warning }]}>
      <Stack gap="xs">
        <Text role="heading" aria-level={3} variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
});
