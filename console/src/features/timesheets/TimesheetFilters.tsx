import { TIMESHEET_STATUSES } from '@callmark/contract';
import { Button } from '@mantine/core';
import { X } from 'lucide-react';
import { DayRangeFilter } from '../../components/inputs/DayRangeFilter';
import {
  asFilter,
  EventSelect,
  PersonSelect,
} from '../../components/inputs/RecordSelect';
import { SelectFilter } from '../../components/inputs/SelectFilter';
import { useT as useTimesheetT } from '../../components/timesheets/locale';
import { useFilters } from '../../lib/filters';
import { timesheetFilters } from './filters';
import { useT } from './locale';

export function TimesheetFilters(): React.JSX.Element {
  const t = useT();
  const words = useTimesheetT();
  const [filters, setFilters] = useFilters(timesheetFilters);
  return (
    <>
      <DayRangeFilter
        label={t('days')}
        allLabel={t('anyDay')}
        from={filters.from}
        to={filters.to}
        onChange={setFilters}
      />
      <EventSelect
        {...asFilter(t('event'), t('anyEvent'))}
        value={filters.eventId}
        onChange={eventId => setFilters({ eventId })}
      />
      <PersonSelect
        {...asFilter(t('person'), t('anyone'))}
        value={filters.talentId}
        onChange={talentId => setFilters({ talentId })}
      />
      <SelectFilter
        label={t('common.status')}
        allLabel={t('anyStatus')}
        options={TIMESHEET_STATUSES.map(value => ({
          value,
          label: words(`status.${value}`),
        }))}
        value={filters.status}
        onChange={status => setFilters({ status, hold: null })}
      />
      {filters.shiftId && (
        <Button
          variant="light"
          rightSection={<X />}
          onClick={() => setFilters({ shiftId: null })}
        >
          {t('oneShift')}
        </Button>
      )}
    </>
  );
}
