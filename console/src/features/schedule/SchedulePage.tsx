import { addDays, mondayOf } from '@callmark/contract';
import {
  Button,
  Group,
  type GroupProps,
  SegmentedControl,
  useMatches,
} from '@mantine/core';
import { Outlet } from '@tanstack/react-router';
import { CalendarDays, Copy, Plus, Upload } from 'lucide-react';
import { api } from '../../api';
import { LinkButton } from '../../components/display/links';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatches } from '../../components/feedback/NoMatches';
import { DayRangeFilter } from '../../components/inputs/DayRangeFilter';
import { SearchInput } from '../../components/inputs/SearchInput';
import { SelectFilter } from '../../components/inputs/SelectFilter';
import { Page } from '../../components/layout/Page';
import { useFilters } from '../../lib/filters';
import { useFormat } from '../../lib/format';
import { useCan } from '../../lib/session';
import { useCopy } from './copy/copy';
import { scheduleFilters } from './filters';
import { useT } from './locale';
import { useUsualRoles } from './overview';
import { ShiftList } from './ShiftList';
import { WeekGrid } from './week/WeekGrid';
import { WeekPicker } from './week/WeekPicker';

const STATUSES = ['open', 'full', 'completed', 'cancelled'] as const;

export function SchedulePage(): React.JSX.Element {
  const t = useT();
  const today = useFormat().today();
  const mayPublish = useCan()(api.publishShifts);
  const copy = useCopy();
  const [{ view, from, to, search, role, status }, setFilters] =
    useFilters(scheduleFilters);
  const filterLayout = useMatches<GroupProps>(
    { base: {}, sm: { wrap: 'nowrap', justify: 'flex-end' } },
    { getInitialValueInEffect: false },
  );
  const narrowing = { search, role, status };
  const isNarrowed = Object.values(narrowing).some(Boolean);
  const monday = mondayOf(from ?? today);
  const week = { from: monday, to: addDays(monday, 6) };

  const empty = isNarrowed ? (
    <NoMatches
      onClear={() => setFilters({ search: null, role: null, status: null })}
    />
  ) : (
    <EmptyState icon={CalendarDays} title={t(view ? 'emptyList' : 'emptyWeek')}>
      {t(mayPublish ? 'emptyToWrite' : 'emptyToRead')}
    </EmptyState>
  );

  return (
    <Page
      title={t('common.pages.schedule')}
      layout="table"
      badge={
        <SegmentedControl
          aria-label={t('view')}
          data={[
            { value: 'week', label: t('views.week') },
            { value: 'list', label: t('views.list') },
          ]}
          value={view ?? 'week'}
          onChange={chosen =>
            setFilters(
              chosen === 'list'
                ? { view: 'list', ...(from && week) }
                : { view: null, to: null },
            )
          }
        />
      }
      actions={
        mayPublish && (
          <>
            {!view && (
              <Button
                variant="default"
                leftSection={<Copy />}
                onClick={() => copy.week({ ...week, ...narrowing }, isNarrowed)}
              >
                {t('copyWeek')}
              </Button>
            )}
            <LinkButton
              to="/import/shifts"
              variant="default"
              leftSection={<Upload />}
            >
              {t('import')}
            </LinkButton>
            <LinkButton to="/schedule/new-shift" search variant="default">
              {t('newShift')}
            </LinkButton>
            <LinkButton to="/events/new" leftSection={<Plus />}>
              {t('newEvent')}
            </LinkButton>
          </>
        )
      }
      toolbar={
        <>
          {view ? (
            <DayRangeFilter
              label={t('days')}
              allLabel={t('fromToday')}
              from={from}
              to={to}
              onChange={setFilters}
            />
          ) : (
            <WeekPicker
              monday={monday}
              onChange={day => setFilters({ from: day })}
            />
          )}
          <Group gap="xs" {...filterLayout} flex="1 1 480px">
            <SearchInput
              label={t('search')}
              value={search}
              onChange={text => setFilters({ search: text })}
            />
            <SelectFilter
              label={t('role')}
              allLabel={t('anyRole')}
              options={useUsualRoles().map(each => ({
                value: each.role,
                label: each.role,
              }))}
              value={role}
              onChange={chosen => setFilters({ role: chosen })}
            />
            <SelectFilter
              label={t('common.status')}
              allLabel={t('anyStatus')}
              options={STATUSES.map(value => ({
                value,
                label: t(`statuses.${value}`),
              }))}
              value={status}
              onChange={chosen => setFilters({ status: chosen })}
            />
          </Group>
        </>
      }
    >
      {view ? (
        <ShiftList
          query={{ from: from ?? today, to, ...narrowing }}
          empty={empty}
        />
      ) : (
        <WeekGrid query={{ from: monday, ...narrowing }} empty={empty} />
      )}
      <Outlet />
    </Page>
  );
}
