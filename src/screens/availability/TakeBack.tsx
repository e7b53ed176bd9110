import { type Day, type TimeOff, whyNotTakeBack } from '@callmark/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Fact } from '../../components/text/Fact';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../redux/selectors/connection';

interface TakeBackProps {
  timeOff: TimeOff;
  today: Day;
}

/** Asks the agency to give up approved days, and then says that it has been asked. */
export function TakeBack({
  timeOff,
  today,
}: TakeBackProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { availability } = useServices();
  const online = useAppSelector(selectIsOnline);
  const days = useFormat().days(timeOff.startDate, timeOff.endDate);
  const [asking, setAsking] = useState(false);
  if (asking && timeOff.takeBackRequestedAt) {
    setAsking(false);
  }

  if (whyNotTakeBack(timeOff, today)) {
    return null;
  }
  return timeOff.takeBackRequestedAt ? (
    <Fact icon={Hourglass} color="info">
      {t('availability.timeOff.takeBack.asked')}
    </Fact>
  ) : (
    <>
      <Button
        small
        variant="secondary"
        icon={Undo2}
        label={t('availability.timeOff.takeBack.action')}
        spokenLabel={`${t('availability.timeOff.takeBack.action')}: ${days}`}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('availability.timeOff.takeBack.title')}
          message={t('availability.timeOff.takeBack.message', { days })}
          confirmLabel={t('availability.timeOff.send')}
          onConfirm={() => availability.requestTakeBack(timeOff.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
