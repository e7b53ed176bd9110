import type { NamedTimesheet, PersonShift, Shift } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { CalendarDays, Clock, History as HistoryIcon } from 'lucide-react';
import { api } from '../../../api';
import { useAuditColumns } from '../../../components/audit/columns';
import { useT as useAuditT } from '../../../components/audit/locale';
import { useT as useCrewT } from '../../../components/crew/locale';
import { StandingPill } from '../../../components/crew/StandingPill';
import { TwoLines } from '../../../components/display/TwoLines';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import {
  TimesheetStatus,
  useStanding,
} from '../../../components/timesheets/TimesheetStatus';
import { useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { usePerson } from '../person';
import { useT } from './locale';

function useShiftColumns(): Column<{
  shift: Pick<Shift, 'title' | 'role' | 'callTime' | 'endTime'>;
}>[] {
  const t = useT();
  const format = useFormat();
  return [
    {
      id: 'shift',
      header: t('shifts.shift'),
      value: ({ shift }) => shift.title,
      cell: ({ shift }) => (
        <TwoLines detail={shift.role}>{shift.title}</TwoLines>
      ),
    },
    {
      id: 'role',
      header: t('shifts.role'),
      value: ({ shift }) => shift.role,
      hideBelow: Infinity,
    },
    {
      id: 'when',
      header: t('shifts.when'),
      kind: 'instant',
      value: ({ shift }) => shift.callTime,
      cell: ({ shift: { callTime, endTime } }) => (
        <TwoLines detail={format.times(callTime, endTime)}>
          {format.date(callTime, 'dated')}
        </TwoLines>
      ),
      width: 130,
    },
  ];
}

export function PastShifts(): React.JSX.Element {
  const t = useT();
  const crewT = useCrewT();
  const navigate = useNavigate();
  const list = useList(
    api.browsePersonShifts,
    { params: { id: usePerson().id }, query: { when: 'past' } },
    { dependsOn: ['applications', 'shifts'] },
  );
  const columns: Column<PersonShift>[] = [
    ...useShiftColumns(),
    {
      id: 'venue',
      header: t('shifts.venue'),
      value: ({ shift }) => shift.venueName,
      hideBelow: 640,
    },
    {
      id: 'standing',
      header: t('common.status'),
      value: ({ standing }) => crewT(`standing.${standing}`),
      cell: ({ standing }) => <StandingPill standing={standing} />,
      width: 140,
      hideBelow: 400,
    },
  ];
  return (
    <DataTable
      label={t('tabs.shifts')}
      list={list}
      columns={columns}
      onOpen={({ shift: { id } }) =>
        navigate({ to: '/shifts/$id', params: { id } })
      }
      empty={
        <EmptyState icon={CalendarDays} title={t('shifts.nonePast')}>
          {t('shifts.nonePastDetail')}
        </EmptyState>
      }
    />
  );
}

export function Timesheets(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate({ from: '/people/$id' });
  const list = useList(
    api.browseTimesheets,
    { query: { talentId: usePerson().id } },
    { dependsOn: ['timesheets'] },
  );
  const columns: Column<NamedTimesheet>[] = [
    ...useShiftColumns(),
    {
      id: 'status',
      header: t('common.status'),
      value: useStanding(),
      cell: timesheet => <TimesheetStatus timesheet={timesheet} />,
      width: 160,
      hideBelow: 520,
    },
    {
      id: 'hours',
      header: t('timesheets.hours'),
      kind: 'hours',
      value: ({ hours }) => hours,
      width: 110,
      hideBelow: 640,
    },
    {
      id: 'total',
      header: t('timesheets.total'),
      kind: 'money',
      value: ({ total }) => total,
      width: 128,
    },
  ];
  return (
    <DataTable
      label={t('tabs.timesheets')}
      list={list}
      columns={columns}
      onOpen={({ shiftId, talentId }) =>
        navigate({
          to: '/people/$id/timesheets/$shiftId/$talentId',
          params: { shiftId, talentId },
          search: true,
          resetScroll: false,
        })
      }
      empty={
        <EmptyState icon={Clock} title={t('timesheets.none')}>
          {t('timesheets.noneDetail')}
        </EmptyState>
      }
    />
  );
}

export function History(): React.JSX.Element {
  const t = useAuditT();
  const list = useList(
    api.listAudit,
    { query: { talentId: usePerson().id } },
    { dependsOn: ['audit'] },
  );
  return (
    <DataTable
      label={t('title')}
      list={list}
      columns={useAuditColumns()}
      empty={
        <EmptyState icon={HistoryIcon} title={t('empty')}>
          {t('emptyDetail')}
        </EmptyState>
      }
    />
  );
}
