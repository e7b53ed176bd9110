import type { Shift } from '@callmark/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '../../../components/badges/StatusPill';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { Text } from '../../../components/text/Text';
import type { Stage } from '../../../redux/selectors/stage';
import { useTheme } from '../../../themes/theme';
import { Countdown } from '../parts/Countdown';
import { Flags } from '../parts/Flags';
import { NextStep } from '../parts/NextStep';
import { ShiftCard } from '../parts/ShiftCard';
import { StagePill } from '../parts/StagePill';
import { Timeline } from '../parts/Timeline';
import { ZoneNote } from '../parts/ZoneNote';

interface NextShiftCardProps {
  shift: Shift;
  stage: Stage;
}

export const NextShiftCard = memo(function NextShiftCardView({
  shift,
  stage,
}: NextShiftCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ShiftCard
      shiftId={shift.id}
      actions={<NextStep shift={shift} />}
      style={[styles.card, { borderColor: colors.accentFill }]}
    >
      <Row spread wrap>
        <Row wrap style={styles.pills}>
          {stage === 'booked' ? (
            <StatusPill tone="accent" label={t('shifts.next')} />
          ) : (
            <StagePill stage={stage} />
          )}
          <Flags shift={shift} stage={stage} />
        </Row>
        <Countdown shift={shift} stage={stage} />
      </Row>
      <Stack gap="lg">
        <Stack gap="xs">
          <Text variant="title" numberOfLines={3}>
            {shift.title}
          </Text>
          <Fact icon={MapPin}>{shift.venueName}</Fact>
        </Stack>
        <Timeline shift={shift} underWay={stage === 'working'} />
      </Stack>
      <ZoneNote at={shift.callTime} />
    </ShiftCard>
  );
});

const styles = StyleSheet.create({
  pills: { maxWidth: '100%' },
  card: { borderWidth: 1 },
});
