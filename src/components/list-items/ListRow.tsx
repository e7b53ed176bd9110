import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space } from '../../themes/metrics';
import { Tappable } from '../buttons/Tappable';
import { Stack } from '../layout/Stack';
import { type Glyph, Icon } from '../text/Icon';
import { LeadingIcon } from '../text/LeadingIcon';
import { Text } from '../text/Text';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  danger?: boolean;
  onPress?: () => void;
  /** A value, pill or switch, at the right or, under very large text, beneath. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  danger,
  onPress,
  children,
}: ListRowProps): React.JSX.Element {
  const isCramped = useIsCramped();
  const content = (
    <>
      {icon && <LeadingIcon glyph={icon} color={danger ? 'danger' : 'muted'} />}
      <Stack grow>
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {children && isCramped ? (
          <View style={styles.beneath}>{children}</View>
        ) : null}
      </Stack>
      {children && !isCramped ? (
        <View style={styles.trailing}>{children}</View>
      ) : null}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      {!danger && <Icon glyph={ChevronRight} size={18} />}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beneath: { alignItems: 'flex-start', paddingTop: space.sm },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
});
