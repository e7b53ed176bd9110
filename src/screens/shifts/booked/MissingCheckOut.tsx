import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { capitalised } from '../../../utils/capitalised';
import { QueryButton } from '../../pay/parts/QueryButton';
import { ShiftCard } from '../parts/ShiftCard';
import { StagePill } from '../parts/StagePill';

interface MissingCheckOutProps {
  shift: Shift;
}

export function MissingCheckOut({
  shift,
}: MissingCheckOutProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ShiftCard shiftId={shift.id} actions={<QueryButton shift={shift} />}>
      <StagePill stage="unfinished" />
      <Stack>
        <Text variant="heading" numberOfLines={2}>
          {shift.title}
        </Text>
        <Text variant="detail" color="muted">
          {t('shifts.unfinished.message', {
            date: capitalised(format.date(shift.callTime)),
          })}
        </Text>
      </Stack>
    </ShiftCard>
  );
}
