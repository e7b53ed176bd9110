import { dayOf, type ScheduledShift } from '@callmark/contract';
import { Button } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { Remark } from '../../components/crew/Remark';
import { TwoLines } from '../../components/display/TwoLines';
import { useShiftSheet } from '../../components/sheets/sheet-columns';
import type { Column } from '../../components/table/columns';
import { DataTable } from '../../components/table/DataTable';
import { inOneLine, useFormat } from '../../lib/format';
import { useList } from '../../lib/list';
import { useCan } from '../../lib/session';
import { useCancel } from './cancel/cancel';
import { useCopy } from './copy/copy';
import { FillPill } from './fill/FillPill';
import { useFillWording } from './fill/wording';
import { useT } from './locale';
import { FILLED_BY, fillOf } from './shift-facts';
import type { ShiftQuery } from './WithShifts';

interface ShiftListProps {
  query: ShiftQuery;
  empty: ReactNode;
}

export function ShiftList({ query, empty }: ShiftListProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const navigate = useNavigate();
  const word = useFillWording();
  const copy = useCopy();
  const cancel = useCancel();
  const sheet = useShiftSheet();

  const rate: Column<ScheduledShift> = {
    id: 'rate',
    header: t('list.rate'),
    kind: 'money',
    width: 90,
    hideBelow: 900,
    value: shift => shift.payRate,
    cell: ({ payRate, payUnit }) => (
      <TwoLines detail={payUnit === 'shift' && t('list.perShift')}>
        {format.money(payRate)}
      </TwoLines>
    ),
  };
  const columns: Column<ScheduledShift>[] = [
    {
      id: 'shift',
      header: t('list.shift'),
      value: shift => inOneLine(shift.eventName ?? shift.title, shift.role),
      cell: shift => (
        <TwoLines detail={shift.role}>
          {shift.eventName ?? shift.title}
        </TwoLines>
      ),
    },
    {
      id: 'day',
      header: t('list.day'),
      kind: 'day',
      width: 110,
      value: shift => dayOf(shift.callTime, format.zone),
      cell: shift => format.date(shift.callTime),
    },
    {
      id: 'times',
      header: t('list.times'),
      width: 136,
      value: shift => format.times(shift.callTime, shift.endTime),
    },
    {
      id: 'venue',
      header: t('list.venue'),
      value: shift => shift.venueName,
      hideBelow: 800,
    },
    {
      id: 'client',
      header: t('list.client'),
      value: shift => shift.client,
      hideBelow: 1100,
    },
    ...(can('confidential') ? [rate] : []),
    {
      id: 'booked',
      header: t('list.booked'),
      kind: 'number',
      width: 84,
      value: shift => shift.filled,
      cell: shift => word.count(shift),
    },
    {
      id: 'fill',
      header: t('common.status'),
      width: 160,
      value: shift => word.state(fillOf(shift)).words,
      cell: shift => (
        <>
          <FillPill fill={fillOf(shift)} />
          <Remark>
            {inOneLine(word.applicants(shift), word.dropOuts(shift))}
          </Remark>
        </>
      ),
    },
  ];

  function bulkActions(shifts: ScheduledShift[]): ReactNode {
    return (
      <>
        <Button variant="default" onClick={() => copy.shifts(shifts)}>
          {t('list.copy')}
        </Button>
        <Button
          variant="light"
          color="danger"
          onClick={() => cancel.shifts(shifts)}
        >
          {t('list.cancel')}
        </Button>
      </>
    );
  }

  return (
    <DataTable
      label={t('list.label')}
      list={useList(api.getSchedule, { query }, FILLED_BY)}
      columns={columns}
      exportColumns={[
        ...sheet,
        ...columns.filter(({ id }) => id === 'booked' || id === 'fill'),
      ]}
      empty={empty}
      onOpen={({ id }) => navigate({ to: '/shifts/$id', params: { id } })}
      bulkActions={can(api.copyShifts) ? bulkActions : undefined}
    />
  );
}
