import { type Day, instantAt, type Shift, toMs } from '@callmark/contract';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useTranslation } from 'react-i18next';
import { LookupField } from '../../components/inputs/LookupField';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import type { Binding } from '../../hooks/useSchemaForm';
import { selectShiftsAcceptingExpenses } from '../../redux/selectors/expenses';
import { selectShift } from '../../redux/selectors/shifts';

function nearestFirst(shifts: readonly Shift[], moment: number): Shift[] {
  return shifts
    .map(shift => ({ shift, away: Math.abs(toMs(shift.callTime) - moment) }))
    .sort((a, b) => a.away - b.away)
    .map(({ shift }) => shift);
}

interface ShiftFieldProps extends Binding<string | null | undefined> {
  /** The expense's date. */
  near: Day;
}

export function ShiftField({
  near,
  ...binding
}: ShiftFieldProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useAppSelector(selectShiftsAcceptingExpenses);
  const chosen = useAppSelector(state =>
    selectShift(state, binding.value ?? ''),
  );
  if (shifts.length === 0 && !binding.value) {
    return null;
  }
  const name = chosen
    ? `${chosen.title} · ${format.date(chosen.callTime)}`
    : t('expenses.fields.shift');
  return (
    <LookupField
      {...binding}
      optional
      icon={BriefcaseBusiness}
      label={t('expenses.fields.shift')}
      placeholder={t('expenses.noShift')}
      text={binding.value ? name : undefined}
      onClear={() => binding.onChange(null)}
      lookup={{
        list: () => nearestFirst(shifts, instantAt(near, '12:00', format.zone)),
        choiceOf: ({ id, title, callTime, venueName }) => ({
          value: id,
          label: title,
          detail: `${format.date(callTime, 'dated')}, ${format.time(callTime)} · ${venueName}`,
        }),
        wordsOf: ({ title, venueName }) => `${title} ${venueName}`,
      }}
    />
  );
}
