import type { Shift } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { ShiftCard } from '../parts/ShiftCard';
import { StagePill } from '../parts/StagePill';

interface MissingCheckOutProps {
  shift: Shift;
}

export function MissingCheckOut({
  shift,
}: MissingCheckOutProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const shiftId = shift.id;
  return (
    <ShiftCard
      shiftId={shiftId}
      actions={
        <Row wrap>
          <Button
            small
            grow
            variant="secondary"
            label={t('shifts.unfinished.enterHours')}
            onPress={() => navigate('HoursQuery', { shiftId })}
          />
          <Button
            small
            grow
            variant="secondary"
            label={t('shifts.unfinished.checkOut')}
            onPress={() => navigate('Clock', { shiftId, direction: 'out' })}
          />
        </Row>
      }
    >
      <StagePill stage="unfinished" />
      <Stack>
        <Text variant="heading" numberOfLines={2}>
          {shift.title}
        </Text>
        <Text variant="detail" color="muted">
          {t('shifts.unfinished.message', {
            date: format.date(shift.callTime),
          })}
        </Text>
      </Stack>
    </ShiftCard>
  );
}
