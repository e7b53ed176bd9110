import { HOLD_REASONS, LIMITS } from '@callmark/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { CountFilter } from '../../components/inputs/CountFilter';
import { useT as useTimesheetT } from '../../components/timesheets/locale';
import { useFilters } from '../../lib/filters';
import { useFormat } from '../../lib/format';
import { timesheetFilters } from './filters';
import { useT } from './locale';

/** How many are held for each reason. Each count is also the filter that shows them. */
export function Holds(): React.JSX.Element {
  const t = useT();
  const words = useTimesheetT();
  const format = useFormat();
  const [filters, setFilters] = useFilters(timesheetFilters);
  const { status, hold, from, to, eventId, shiftId, talentId } = filters;
  const query = { from, to, eventId, shiftId, talentId };
  const { data } = useQuery({
    ...queryOptions(api.countHolds, { query }, { dependsOn: ['timesheets'] }),
    placeholderData: keepPreviousData,
  });
  const counts = new Map(data?.holds.map(each => [each.reason, each.count]));
  const total = [...counts.values()].reduce((sum, count) => sum + count, 0);

  function option<Value>(
    value: Value,
    label: string,
    count = 0,
  ): { value: Value; label: string; count: string; tone?: 'warning' } {
    const shown = format.number(Math.min(count, LIMITS.bulkItems));
    return {
      value,
      label,
      count: data ? `${shown}${data.capped ? '+' : ''}` : '',
      tone: count > 0 ? 'warning' : undefined,
    };
  }

  return (
    <CountFilter<NonNullable<typeof hold> | 'held'>
      label={t('heldLabel')}
      options={[
        { value: null, label: t('common.all'), count: '' },
        option('held' as const, words('status.held'), total),
        ...HOLD_REASONS.filter(
          reason => counts.has(reason) || reason === hold,
        ).map(reason =>
          option(reason, words(`hold.${reason}`), counts.get(reason)),
        ),
      ]}
      value={hold ?? (status === 'held' ? status : undefined)}
      onChange={value =>
        setFilters(
          value === 'held'
            ? { status: value, hold: null }
            : { status: null, hold: value },
        )
      }
    />
  );
}
