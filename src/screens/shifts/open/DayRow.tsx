import type { Shift } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useStage } from '../../../hooks/useStage';
import { space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { Estimate } from '../parts/Estimate';
import { Flags } from '../parts/Flags';
import { Hints } from '../parts/Hints';
import { StagePill } from '../parts/StagePill';
import { useApplying } from '../parts/useApplying';
import { useShiftWords } from '../parts/useShiftWords';
import { MoveButton } from './MoveButton';

interface DayRowProps {
  shift: Shift;
  /** Each of these three is set where no heading above has said it. */
  withDate: boolean;
  withPlace: boolean;
  withRate: boolean;
  /** The role has no other shift, so this holds the card's main button. */
  alone: boolean;
}

/** One shift on a role's card. */
export const DayRow = memo(function DayRowView({
  shift,
  withDate,
  withPlace,
  withRate,
  alone,
}: DayRowProps): React.JSX.Element {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const format = useFormat();
  const words = useShiftWords();
  const isCompact = useIsCompact();
  const stage = useStage(shift);
  const applying = useApplying(shift);
  const button = (
    <MoveButton
      variant={alone ? 'primary' : 'tinted'}
      applying={applying}
      title={`${shift.title}, ${shift.role}, ${words.when(shift)}`}
    />
  );

  return (
    <View style={[styles.slice, { backgroundColor: colors.card }]}>
      <Stack gap="xs" style={[styles.row, { borderColor: colors.line }]}>
        <View style={styles.beside}>
          <Tappable
            style={styles.face}
            onPress={() => navigate('Shift', { id: shift.id })}
          >
            <Text variant="label">
              {withDate
                ? words.when(shift)
                : format.times(shift.callTime, shift.endTime)}
            </Text>
            {withPlace && (
              <Text variant="detail">{`${shift.title} · ${shift.venueName}`}</Text>
            )}
            {withRate && <Text variant="detail">{words.rate(shift)}</Text>}
            <Row wrap style={styles.standing}>
              <Text variant="detail" color="muted">
                {words.spots(shift)}
              </Text>
              {stage !== 'open' && <StagePill stage={stage} />}
              <Flags shift={shift} stage={stage} />
            </Row>
          </Tappable>
          {!isCompact && button}
        </View>
        <Stack>
          <Estimate shift={shift} />
        </Stack>
        <Hints shift={shift} />
        {isCompact && button}
        <Notice message={applying.error} />
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.lg },
  row: { paddingVertical: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  face: { flexGrow: 1, flexShrink: 1 },
  // As tall as a pill, so that applying moves nothing under the thumb.
  standing: { minHeight: space.xl },
});
