import { hasEnded, type Shift } from '@callmark/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSelectorNow } from '../../hooks/useNow';
import {
  selectFormsOfShift,
  selectIsUnfinished,
} from '../../redux/selectors/forms';
import { selectApplicationByShift } from '../../redux/selectors/shifts';
import { FormRow } from './FormRow';

interface ShiftFormsProps {
  shift: Shift;
}

/** A shift's forms and the state of each, for its detail screen. */
export function ShiftForms({
  shift,
}: ShiftFormsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const forms = useAppSelector(state => selectFormsOfShift(state, shift));
  const done = useAppSelector(
    state => forms.filter(each => !selectIsUnfinished(state, each)).length,
  );
  const booked = useAppSelector(
    state => selectApplicationByShift(state)[shift.id]?.status === 'booked',
  );
  const over = useSelectorNow(
    (_, now) => shift.status === 'cancelled' || hasEnded(shift, now),
  );
  const open = booked || done > 0;
  if (forms.length === 0 || (over && !open)) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('forms.section')}
        detail={
          open
            ? t('forms.done', { done, total: forms.length })
            : t('forms.onceBooked')
        }
      />
      <RowGroup>
        {forms.map(({ form }) =>
          open ? (
            <FormRow key={form.id} shift={shift} form={form} />
          ) : (
            <ListRow key={form.id} icon={ClipboardList} title={form.name} />
          ),
        )}
      </RowGroup>
    </Stack>
  );
}
