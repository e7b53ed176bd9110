import {
  type Day,
  dayOf,
  type EventOverview,
  type ScheduledShift,
} from '@callmark/contract';
import { ActionIcon, Group, Text } from '@mantine/core';
import { CalendarDays, ChevronLeft, ChevronRight, Plus } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loaded } from '../../../components/feedback/Loaded';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { useCan } from '../../../lib/session';
import { DayGrid, GridFrame } from '../fill/DayGrid';
import { FillTile } from '../fill/FillTile';
import { crewFilters } from '../filters';
import { useRateWording } from '../rate';
import { FILLED_BY, fillOf, nearestDay } from '../shift-facts';
import { useT } from './locale';

const DAYS_AT_ONCE = 7;

/** An event's roles by its days. A long event is read seven of its days at a time. */
export function ShiftGrid({
  event,
  days,
  fill,
}: EventOverview): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const wordRate = useRateWording();
  const mayAdd = useCan()(api.publishShifts);
  const [{ from = format.today() }, setFilters] = useFilters(crewFilters);
  const wanted = Math.max(0, days.indexOf(nearestDay(days, from)));
  const start = wanted - (wanted % DAYS_AT_ONCE);
  const shown = days.slice(start, start + DAYS_AT_ONCE);
  const query = useAll(
    api.getSchedule,
    { query: { eventId: event.id, from: shown[0], to: shown.at(-1) } },
    FILLED_BY,
  );

  function rowsOf(
    shifts: ScheduledShift[],
  ): ComponentProps<typeof DayGrid>['rows'] {
    const roles = [...new Set(shifts.map(({ role }) => role))].sort((a, b) =>
      a.localeCompare(b),
    );
    return roles.map(role => {
      const own = shifts.filter(shift => shift.role === role);
      return {
        key: role,
        name: role,
        detail: [...new Set(own.map(wordRate))].join(', '),
        cellOf: day =>
          own
            .filter(({ callTime }) => dayOf(callTime, format.zone) === day)
            .map(shift => (
              <FillTile
                key={shift.id}
                work={{ ...shift, ...fillOf(shift) }}
                to="/shifts/$id"
                params={{ id: shift.id }}
              />
            )),
      };
    });
  }

  const turn = (
    label: string,
    icon: ReactNode,
    day: Day | undefined,
  ): ReactNode =>
    days.length > DAYS_AT_ONCE && (
      <ActionIcon
        variant="default"
        aria-label={label}
        disabled={!day}
        onClick={() => setFilters({ from: day })}
      >
        {icon}
      </ActionIcon>
    );
  const add = (label: string, adding: 'days' | 'roles'): ReactNode =>
    mayAdd && (
      <LinkButton
        to="/events/$id/add"
        params={{ id: event.id }}
        search={{ adding }}
        variant="default"
        leftSection={<Plus />}
      >
        {label}
      </LinkButton>
    );

  return (
    <>
      <Group gap="xs">
        {turn(t('earlier'), <ChevronLeft />, days[start - 1])}
        {turn(t('later'), <ChevronRight />, days[start + DAYS_AT_ONCE])}
        <Text size="sm" c="dimmed" mr="auto">
          {fill.spots > 0 &&
            t('booked', { filled: fill.filled, spots: fill.spots })}
        </Text>
        {add(t('addDays'), 'days')}
        {add(t('addRoles'), 'roles')}
      </Group>
      <GridFrame>
        <Loaded query={query}>
          {shifts =>
            shifts.length > 0 ? (
              <DayGrid
                rowLabel={t('role')}
                days={shown}
                rows={rowsOf(shifts)}
              />
            ) : (
              <EmptyState icon={CalendarDays} title={t('empty')}>
                {t('emptyDetail')}
              </EmptyState>
            )
          }
        </Loaded>
      </GridFrame>
    </>
  );
}
