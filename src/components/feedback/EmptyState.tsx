import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Stack } from '../layout/Stack';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): React.JSX.Element {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <View style={[styles.empty, isCramped && styles.wide]}>
      <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
        <Icon glyph={icon} size={32} color="accent" />
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="muted" centered>
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  wide: { paddingHorizontal: 0 },
  disc: { padding: 20, borderRadius: radius.pill },
  words: { alignSelf: 'stretch' },
});
