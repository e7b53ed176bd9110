import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { selectIsHistoryLoading } from '../../redux/selectors/connection';
import { selectOutstandingFormsAt } from '../../redux/selectors/forms';
import { FormRow } from './FormRow';

const AT_A_TIME = 3;

/** Keeps a worked shift's unfinished forms on the Shifts tab. */
export function OutstandingForms(): React.JSX.Element | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  // A form whose answers are still on their way would look unfinished.
  const outstanding = useAppSelector(state =>
    selectIsHistoryLoading(state) ? null : selectOutstandingFormsAt(state),
  )?.(now);
  const [shown, setShown] = useState(AT_A_TIME);
  if (!outstanding?.length) {
    return null;
  }
  return (
    <RowGroup title={t('forms.outstanding')}>
      {outstanding.slice(0, shown).map(({ shift, form }) => (
        <FormRow
          key={shift.id + form.id}
          shift={shift}
          form={form}
          detail={`${format.date(shift.callTime)} · ${shift.title}`}
        />
      ))}
      {outstanding.length > shown && (
        <Button
          small
          variant="quiet"
          label={t('common.showMore')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </RowGroup>
  );
}
