import { addDays, type Day } from '@callmark/contract';
import { ActionIcon, Button, Group } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { DayInput } from '../../../components/inputs/DayInput';
import { useFormat } from '../../../lib/format';
import { useT } from '../locale';

interface WeekPickerProps {
  monday: Day;
  /** Gets any day of the week, or null for this one. */
  onChange: (day: Day | null) => void;
}

export function WeekPicker({
  monday,
  onChange,
}: WeekPickerProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const days = format.period(monday, addDays(monday, 6));
  return (
    <Group gap={4} mr="auto">
      <Button variant="default" onClick={() => onChange(null)}>
        {t('common.today')}
      </Button>
      <ActionIcon
        aria-label={t('previous')}
        onClick={() => onChange(addDays(monday, -7))}
      >
        <ChevronLeft />
      </ActionIcon>
      <ActionIcon
        aria-label={t('next')}
        onClick={() => onChange(addDays(monday, 7))}
      >
        <ChevronRight />
      </ActionIcon>
      <DayInput
        radius="xl"
        aria-label={`${days}. ${t('goTo')}`}
        value={monday}
        valueFormatter={() => days}
        onChange={onChange}
      />
    </Group>
  );
}
