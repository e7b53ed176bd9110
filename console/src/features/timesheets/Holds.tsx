import { HOLD_REASONS, LIMITS } from '@callmark/contract';
import { Button, Group, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import { api, queryOptions } from '../../api';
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
  const [{ status, hold, sort: _sort, ...query }, setFilters] =
    useFilters(timesheetFilters);
  const { data } = useQuery({
    ...queryOptions(api.countHolds, { query }, { dependsOn: ['timesheets'] }),
    placeholderData: keepPreviousData,
  });
  const counts = new Map(data?.holds.map(each => [each.reason, each.count]));
  const total = [...counts.values()].reduce((sum, count) => sum + count, 0);

  function chip(label: string, reason?: typeof hold): React.JSX.Element {
    const isOn = hold === reason && (Boolean(hold) || status === 'held');
    return (
      <Button
        key={reason}
        size="xs"
        color="warning"
        variant={isOn ? 'filled' : 'light'}
        aria-pressed={isOn}
        onClick={() =>
          setFilters({
            hold: isOn ? null : (reason ?? null),
            status: isOn || reason ? null : 'held',
          })
        }
      >
        {label}
      </Button>
    );
  }

  return (
    <Group
      gap={6}
      mih={28}
      role="group"
      aria-label={t('heldLabel')}
      data-screen-only
    >
      {data && total === 0 && (
        <>
          <CircleCheck color="var(--accent)" />
          <Text size="sm" c="dimmed" mr="xs">
            {t('noneHeld')}
          </Text>
        </>
      )}
      {total > 0 &&
        chip(
          data?.capped
            ? t('heldCapped', { limit: LIMITS.bulkItems })
            : t('held', { count: total }),
        )}
      {HOLD_REASONS.filter(reason => counts.has(reason) || reason === hold).map(
        reason =>
          chip(
            `${words(`hold.${reason}`)} · ${format.number(counts.get(reason) ?? 0)}`,
            reason,
          ),
      )}
    </Group>
  );
}
