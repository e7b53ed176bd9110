import { isEarlyCheckOut, toMs } from '@callmark/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonWarning } from '../../components/feedback/ButtonWarning';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { Action } from '../../hooks/useAction';
import { useMeasures } from '../../hooks/useMeasures';
import { useNow } from '../../hooks/useNow';
import { useStage } from '../../hooks/useStage';
import type { ClockAction } from './why-not-clock';

interface SubmitButtonProps {
  clockAction: ClockAction;
  /** The tap also takes the photo. */
  withPhoto: boolean;
  withoutPosition: boolean;
  flagged: boolean;
  disabled: boolean;
  submit: Action;
}

/** It asks again about a check-out that is far from the shift's end, on either side. */
export function SubmitButton({
  clockAction: { shift, direction },
  withPhoto,
  withoutPosition,
  flagged,
  disabled,
  submit,
}: SubmitButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duration } = useMeasures();
  const now = useNow();
  const late = useStage(shift) === 'unfinished';
  const doubtful = direction === 'out' && (late || isEarlyCheckOut(shift, now));
  const doubt = late ? 'late' : 'early';
  const [asking, setAsking] = useState(false);
  const plainly = withPhoto ? 'withPhoto' : 'title';

  function queryHours(): void {
    setAsking(false);
    navigation.dispatch(
      StackActions.replace('HoursQuery', { shiftId: shift.id }),
    );
  }

  return (
    <>
      <Notice title={t('attendance.notSaved')} message={submit.error} />
      {flagged && <ButtonWarning>{t('attendance.willFlag')}</ButtonWarning>}
      <Button
        label={t(
          `attendance.${direction}.${withoutPosition ? 'withoutPosition' : plainly}`,
        )}
        disabled={disabled && !submit.busy}
        busy={submit.busy}
        onPress={doubtful ? () => setAsking(true) : submit.run}
      />
      {asking && (
        <ConfirmSheet
          danger={late}
          title={t(`attendance.${doubt}.title`)}
          message={t(`attendance.${doubt}.message`, {
            time: duration(Math.abs(toMs(shift.endTime) - now)),
          })}
          confirmLabel={t('attendance.checkOutNow')}
          cancelLabel={t(`attendance.${doubt}.cancel`)}
          onConfirm={() => {
            // Not awaited, so that the sheet has closed before the screen leaves.
            void submit.run();
          }}
          onClose={() => setAsking(false)}
        >
          {late && (
            <Button label={t('pay.query.titles.finish')} onPress={queryHours} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
