import type { Shift } from '@callmark/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useStage } from '../../../hooks/useStage';
import { Flags } from './Flags';
import { NextStep } from './NextStep';
import { ShiftCard } from './ShiftCard';
import { StagePill } from './StagePill';

interface ShiftRowProps {
  shift: Shift;
  /** In a list of bookings, the row leaves out the "Booked" pill and shows the next step. */
  amongBookings?: boolean;
}

export const ShiftRow = memo(function ShiftRowView({
  shift,
  amongBookings,
}: ShiftRowProps): React.JSX.Element {
  const format = useFormat();
  const stage = useStage(shift);
  return (
    <ShiftCard
      shiftId={shift.id}
      actions={amongBookings && <NextStep quiet shift={shift} />}
    >
      <Row>
        <Stack grow gap="xs">
          <Row wrap>
            <Text variant="label">
              {format.times(shift.callTime, shift.endTime)}
            </Text>
            {!(amongBookings && stage === 'booked') && (
              <StagePill stage={stage} />
            )}
            <Flags shift={shift} stage={stage} />
          </Row>
          <Stack>
            <Text variant="heading" numberOfLines={2}>
              {shift.title}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={2}>
              {shift.role} · {shift.venueName}
            </Text>
          </Stack>
        </Stack>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </ShiftCard>
  );
});
