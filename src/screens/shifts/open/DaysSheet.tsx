import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/buttons/Chip';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/sheets/Sheet';
import { useToday } from '../../../hooks/useToday';
import type { Days, Filters } from '../../../redux/types/filters';
import { daysOf, PRESETS } from './filters';
import { useRoleCounts } from './useRoleCounts';

interface DaysSheetProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

function ShowButton({
  filters,
  onClose,
}: Omit<DaysSheetProps, 'onChange'>): React.JSX.Element {
  const { t } = useTranslation();
  const count = useRoleCounts(filters)?.reduce(
    (sum, role) => sum + role.count,
    0,
  );
  const counted = count
    ? t('shifts.filters.show', { count })
    : t('shifts.filters.none');
  return (
    <Button
      label={count === undefined ? t('shifts.filters.showUncounted') : counted}
      variant={count === 0 ? 'secondary' : 'primary'}
      onPress={onClose}
    />
  );
}

const DayFields = memo(function DayFieldsView({
  filters,
  onChange,
}: Omit<DaysSheetProps, 'onClose'>): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const { from, to } = daysOf(filters, today);
  const { role, suitsMe } = filters;
  const setDays = (days: Days): void =>
    onChange({ role, suitsMe, from, to, ...days });
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('shifts.filters.from')}
        min={today}
        value={from}
        onChange={day => setDays({ from: day, to: to && to < day ? day : to })}
        onClear={() => setDays({ from: undefined })}
      />
      <DateTimeField
        mode="date"
        label={t('shifts.filters.to')}
        min={from ?? today}
        suggestion={from}
        value={to}
        onChange={day => setDays({ to: day })}
        onClear={() => setDays({ to: undefined })}
      />
    </>
  );
});

export function DaysSheet({
  filters,
  onChange,
  onClose,
}: DaysSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('shifts.filters.dates');
  const { from, to } = daysOf(filters, today);
  const { role, suitsMe } = filters;
  // A chip shows its tap first, and the fields and the count follow.
  const shown = useDeferredValue(filters);
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="lg">
        <Row wrap role="radiogroup" aria-label={title}>
          {[undefined, ...PRESETS].map(preset => (
            <Chip
              key={preset ?? 'any'}
              role="radio"
              label={t(`shifts.filters.presets.${preset ?? 'any'}`)}
              selected={preset ? preset === filters.preset : !from && !to}
              onPress={() => onChange({ role, suitsMe, preset })}
            />
          ))}
        </Row>
        <DayFields filters={shown} onChange={onChange} />
        <ShowButton filters={shown} onClose={onClose} />
      </Stack>
    </Sheet>
  );
}
