import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { OutboxEntry } from '../../redux/types/outbox';
import { space, TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { IconDisc } from '../badges/IconDisc';
import { Tappable } from '../buttons/Tappable';
import { Delivery } from '../feedback/Delivery';
import { UploadBar } from '../feedback/UploadBar';
import { Card } from '../layout/Card';
import { Stack } from '../layout/Stack';
import type { Glyph } from '../text/Icon';
import { Text } from '../text/Text';

interface RecordCardProps {
  record: { reviewerNote: string | null; entry?: OutboxEntry };
  icon: Glyph;
  title: string;
  /** At the right of the title. */
  amount?: string;
  detail: string;
  /** Its pill, which gives way to the outbox's while the record is unsent. */
  status: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** In a list, something that was sent for review or is on its way. */
export function RecordCard({
  record: { reviewerNote, entry },
  icon,
  title,
  amount,
  detail,
  status,
  onPress,
  children,
}: RecordCardProps): React.JSX.Element {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const note = reviewerNote ?? entry?.refusal?.reason;
  return (
    <Card style={styles.card}>
      <Tappable style={styles.face} onPress={onPress}>
        <IconDisc icon={icon} tone="muted" />
        <Stack grow gap="sm">
          <Stack>
            <View style={styles.headline}>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              {amount ? <Text variant="strong">{amount}</Text> : null}
            </View>
            <Text variant="detail" color="muted" numberOfLines={3}>
              {detail}
            </Text>
          </Stack>
          {!entry && status}
          {children}
          {note ? (
            <Text
              variant="detail"
              numberOfLines={3}
              style={[styles.note, { borderColor: colors.line }]}
            >
              {note}
            </Text>
          ) : null}
        </Stack>
      </Tappable>
      {entry && (
        <Stack gap="sm" style={!isCompact && styles.delivery}>
          <Delivery id={entry.id} />
          <UploadBar id={entry.id} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  face: {
    flexDirection: 'row',
    gap: space.md,
    margin: -space.lg,
    padding: space.lg,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  note: { paddingLeft: space.sm, borderLeftWidth: 2 },
  delivery: { marginLeft: TARGET + space.md },
});
