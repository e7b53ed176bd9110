import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { space } from '../../../themes/metrics';
import { useFontScale } from '../../../themes/text-scaling';

const NARROWEST_TITLE = 104;

interface AmountRowProps {
  title: string;
  detail?: string;
  amount?: string;
  leading?: ReactNode;
  onPress?: () => void;
  /** A pill or a warning, beneath the detail. */
  children?: ReactNode;
}

/** A line of a statement. An amount never breaks: without room beside the title, it drops below it. */
export function AmountRow({
  title,
  detail,
  amount,
  leading,
  onPress,
  children,
}: AmountRowProps): React.JSX.Element {
  const flexBasis = NARROWEST_TITLE * useFontScale();
  const content = (
    <>
      {leading ? <View style={styles.mark}>{leading}</View> : null}
      <Stack grow gap="xs">
        <Stack>
          <Row spread wrap top style={styles.headline}>
            <Text numberOfLines={3} style={[styles.title, { flexBasis }]}>
              {title}
            </Text>
            {amount ? <Text variant="strong">{amount}</Text> : null}
          </Row>
          {detail ? (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {children}
      </Stack>
    </>
  );
  return onPress ? (
    <Tappable style={styles.row} onPress={onPress}>
      {content}
      <View style={[styles.mark, styles.chevron]}>
        <Icon glyph={ChevronRight} size={18} />
      </View>
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  headline: { rowGap: 0 },
  title: { flexGrow: 1 },
  mark: { paddingTop: 2 },
  chevron: { marginLeft: -space.sm },
});
