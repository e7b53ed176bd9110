import { type NamedTimesheet, subtractDecimals } from '@callmark/contract';
import { Text } from '@mantine/core';
import { PersonCell } from '../../components/display/PersonCell';
import { TwoLines } from '../../components/display/TwoLines';
import type { Column } from '../../components/table/columns';
import { useT as useTimesheetT } from '../../components/timesheets/locale';
import {
  isFarFromPlan,
  msOverPlan,
  plannedHoursOf,
} from '../../components/timesheets/plan';
import { useSpanWords } from '../../components/timesheets/span-words';
import {
  TimesheetStatus,
  useStanding,
} from '../../components/timesheets/TimesheetStatus';
import { fullName, useFormat } from '../../lib/format';
import { useT } from './locale';

type Row = NamedTimesheet;

const TIMES_WIDTH = 138;
const NOTHING = '–';

function HoursCell({ row: { shift, hours } }: { row: Row }): React.JSX.Element {
  const format = useFormat();
  if (!hours) {
    return <TwoLines>{NOTHING}</TwoLines>;
  }
  const overMs = msOverPlan(shift, hours);
  return (
    <TwoLines
      detail={
        isFarFromPlan(overMs) && (
          <Text span inherit c="warning" fw={540}>
            {overMs > 0 && '+'}
            {format.hours(subtractDecimals(hours, plannedHoursOf(shift)))}
          </Text>
        )
      }
    >
      {format.hours(hours)}
    </TwoLines>
  );
}

export function useColumns(): Column<Row>[] {
  const t = useT();
  const words = useTimesheetT();
  const format = useFormat();
  const spanWords = useSpanWords();
  const standing = useStanding();

  const breakOf = ({ breakMin }: { breakMin: number }): string =>
    breakMin > 0 ? words('times.withBreak', { minutes: breakMin }) : '';

  function doubtsAbout({ flagReasons, attempts }: Row): string {
    return [
      ...flagReasons.map(reason => words(`flag.${reason}`)),
      ...(attempts.length > 0
        ? [t('attempts', { count: attempts.length })]
        : []),
    ].join(', ');
  }

  function times(
    id: 'planned' | 'clocked' | 'paid',
    hideBelow: number,
    value: (row: Row) => string,
    detail: NonNullable<Column<Row>['cell']>,
  ): Column<Row> {
    return {
      id,
      header: words(`times.${id}`),
      width: TIMES_WIDTH,
      hideBelow,
      value,
      cell: row => (
        <TwoLines detail={detail(row)}>{value(row) || NOTHING}</TwoLines>
      ),
    };
  }

  const onlyExported: Column<Row>[] = [
    {
      id: 'payrollRef',
      header: t('column.payrollRef'),
      value: row => row.person.payrollRef,
    },
    {
      id: 'day',
      header: t('column.date'),
      kind: 'day',
      value: row => row.workDate,
    },
    { id: 'event', header: t('event'), value: row => row.shift.eventName },
    { id: 'role', header: t('column.role'), value: row => row.shift.role },
    {
      id: 'plannedHours',
      header: t('column.plannedHours'),
      kind: 'hours',
      value: row => plannedHoursOf(row.shift),
    },
    {
      id: 'breakMin',
      header: t('column.breakMin'),
      kind: 'number',
      value: row => row.breakMin,
    },
    {
      id: 'owed',
      header: t('column.owed'),
      kind: 'money',
      value: row => row.owed,
    },
    { id: 'note', header: words('form.note'), value: row => row.note },
  ];

  return [
    {
      id: 'name',
      header: t('person'),
      sortable: true,
      value: row => fullName(row.person),
      cell: row => (
        <PersonCell name={fullName(row.person)} detail={row.shift.role} />
      ),
    },
    {
      id: 'date',
      header: t('column.shift'),
      sortable: true,
      value: row => row.shift.title,
      cell: row => (
        <TwoLines detail={row.shift.title}>{format.day(row.workDate)}</TwoLines>
      ),
    },
    times(
      'planned',
      820,
      ({ shift }) => spanWords(shift.callTime, shift.endTime),
      ({ shift }) => breakOf(shift),
    ),
    times(
      'clocked',
      640,
      row => spanWords(row.checkInAt, row.checkOutAt),
      row =>
        doubtsAbout(row) && (
          <Text
            span
            inherit
            title={doubtsAbout(row)}
            c={row.holdReason ? 'warning' : undefined}
          >
            {doubtsAbout(row)}
          </Text>
        ),
    ),
    times(
      'paid',
      960,
      row => (row.endAt ? spanWords(row.startAt, row.endAt) : ''),
      row => row.endAt && breakOf(row),
    ),
    {
      id: 'hours',
      header: t('column.hours'),
      kind: 'hours',
      width: 84,
      sortable: true,
      value: row => row.hours,
      cell: row => <HoursCell row={row} />,
    },
    {
      id: 'total',
      header: t('column.total'),
      kind: 'money',
      width: 104,
      hideBelow: 1080,
      sortable: true,
      value: row => (row.lines.length > 0 ? row.total : null),
    },
    {
      id: 'status',
      header: t('common.status'),
      width: 150,
      value: standing,
      cell: row => <TimesheetStatus timesheet={row} />,
    },
    ...onlyExported.map(column => ({ ...column, hideBelow: Infinity })),
  ];
}
