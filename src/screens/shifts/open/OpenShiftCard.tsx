import type { Shift } from '@callmark/contract';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useStage } from '../../../hooks/useStage';
import { space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { Estimate } from '../parts/Estimate';
import { Flags } from '../parts/Flags';
import { Hints } from '../parts/Hints';
import { Needs } from '../parts/Needs';
import { OfferButtons } from '../parts/OfferButtons';
import { ShiftCard } from '../parts/ShiftCard';
import { StagePill } from '../parts/StagePill';
import { useApplying } from '../parts/useApplying';
import { useShiftWords } from '../parts/useShiftWords';
import { MoveButton } from './MoveButton';

interface OpenShiftCardProps {
  shift: Shift;
  /** For a card whose heading is not its day. */
  dated?: boolean;
}

function Actions({ shift }: OpenShiftCardProps): React.JSX.Element {
  const { colors } = useTheme();
  const words = useShiftWords();
  const applying = useApplying(shift);
  const offered = applying.move === 'accept';
  return (
    <>
      {applying.move && <Needs shifts={[shift]} />}
      <Stack gap="md" style={[styles.actions, { borderColor: colors.line }]}>
        <Row spread wrap>
          <Stack style={styles.pay}>
            <Text variant="strong">{words.rate(shift)}</Text>
            <Estimate shift={shift} />
          </Stack>
          {!offered && (
            <MoveButton
              variant="primary"
              applying={applying}
              title={shift.title}
            />
          )}
        </Row>
        {offered ? (
          <OfferButtons small shift={shift} accept={applying} />
        ) : (
          <Notice message={applying.error} />
        )}
      </Stack>
    </>
  );
}

export const OpenShiftCard = memo(function OpenShiftCardView({
  shift,
  dated,
}: OpenShiftCardProps): React.JSX.Element {
  const format = useFormat();
  const words = useShiftWords();
  const stage = useStage(shift);
  return (
    <ShiftCard shiftId={shift.id} actions={<Actions shift={shift} />}>
      <Row wrap>
        <Text variant="heading" numberOfLines={3} style={styles.title}>
          {shift.title}
        </Text>
        {stage !== 'open' && <StagePill stage={stage} />}
        <Flags shift={shift} stage={stage} />
      </Row>
      <Stack gap="xs">
        <Fact
          icon={UsersRound}
          color="text"
        >{`${shift.role} · ${words.spots(shift)}`}</Fact>
        <Fact icon={Clock} color="text">
          {dated
            ? words.when(shift)
            : format.times(shift.callTime, shift.endTime)}
        </Fact>
        <Fact icon={MapPin}>{shift.venueName}</Fact>
        <Hints shift={shift} />
      </Stack>
    </ShiftCard>
  );
});

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  actions: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  pay: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
