import type { Shift } from '@callmark/contract';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useStage } from '../../../hooks/useStage';
import { space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { Hints } from '../parts/Hints';
import { ShiftCard } from '../parts/ShiftCard';
import { StagePill } from '../parts/StagePill';
import { useApplying } from '../parts/useApplying';
import { useTerms } from '../parts/useTerms';

interface OpenShiftCardProps {
  shift: Shift;
  onRefused: (shiftId: string) => void;
}

function Offer({ shift, onRefused }: OpenShiftCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const terms = useTerms(shift);
  const { move, online, ...action } = useApplying(shift, onRefused);
  return (
    <Stack gap="md" style={[styles.offer, { borderColor: colors.line }]}>
      <Row spread wrap>
        <Stack style={styles.pay}>
          <Text variant="strong">{terms.rate}</Text>
          <Text variant="detail" color="muted">
            {terms.estimate}
          </Text>
        </Stack>
        {move && (
          <Button
            small
            variant={move === 'apply' ? 'primary' : 'secondary'}
            label={t(`shifts.${move}.action`)}
            spokenLabel={t(`shifts.${move}.spoken`, { title: shift.title })}
            disabled={!online}
            busy={action.busy}
            onPress={action.run}
          />
        )}
      </Row>
      <Notice message={action.error} />
    </Stack>
  );
}

export const OpenShiftCard = memo(function OpenShiftCardView(
  props: OpenShiftCardProps,
): React.JSX.Element {
  const { shift } = props;
  const format = useFormat();
  const stage = useStage(shift);
  const { spots } = useTerms(shift);
  return (
    <ShiftCard shiftId={shift.id} actions={<Offer {...props} />}>
      <Row spread wrap>
        <Text variant="heading" numberOfLines={3}>
          {shift.title}
        </Text>
        {stage !== 'open' && <StagePill stage={stage} />}
      </Row>
      <Stack gap="xs">
        <Fact icon={Clock} color="text">
          {`${format.date(shift.callTime)} · ${format.times(shift.callTime, shift.endTime)}`}
        </Fact>
        <Fact icon={MapPin}>{shift.venueName}</Fact>
        <Fact icon={UsersRound}>{`${shift.role} · ${spots}`}</Fact>
        <Hints shift={shift} />
      </Stack>
    </ShiftCard>
  );
});

const styles = StyleSheet.create({
  offer: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  pay: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
