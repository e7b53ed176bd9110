import { type ImportEntry, type ImportKind } from '@callmark/contract';
import { TwoLines } from '../../../components/display/TwoLines';
import type { Column } from '../../../components/table/columns';
import { inOneLine, useFormat } from '../../../lib/format';
import classes from '../import.module.css';
import { useT } from '../locale';
import { useWording } from '../wording';

const IN_OWN_COLUMN = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'dateOfBirth',
  'status',
];

/** Each person or shift as it was understood, or what differs from the stored one. */
export function useEntryColumns(
  kind: ImportKind,
  outcome: ImportEntry['outcome'],
): Column<ImportEntry>[] {
  const t = useT();
  const word = useWording();
  const format = useFormat();

  const plain = (
    field: string,
    more?: Partial<Column<ImportEntry>>,
  ): Column<ImportEntry> => ({
    id: field,
    header: word.field(field),
    value: ({ values }) => values[field],
    ...more,
  });
  const twoLines = (
    header: string,
    linesOf: (values: ImportEntry['values']) => [string, (string | false)?],
    width?: number,
  ): Column<ImportEntry> => ({
    id: header,
    header,
    width,
    value: ({ values }) => inOneLine(...linesOf(values)),
    cell: ({ values }) => (
      <TwoLines detail={linesOf(values)[1]}>{linesOf(values)[0]}</TwoLines>
    ),
  });
  const differencesOf = ({ values, before }: ImportEntry): string[] =>
    Object.entries(before).map(
      ([field, was]) =>
        `${word.field(field)}: ${word.value(field, was)} → ${word.value(field, values[field] ?? '')}`,
    );

  const row: Column<ImportEntry> = {
    id: 'row',
    header: t('row'),
    width: 68,
    value: entry => entry.row,
  };
  const who = twoLines(
    t(`${kind}.who`),
    ({ firstName, lastName = '', email, title = '', role, reference }) =>
      kind === 'talent'
        ? [`${firstName} ${lastName}`.trim(), email]
        : [title, inOneLine(role, reference)],
  );
  const when = twoLines(
    t('preview.when'),
    ({ callTime = '', endTime = '' }) => [
      format.date(callTime, 'dated'),
      format.times(callTime, endTime),
    ],
    136,
  );
  const changes: Column<ImportEntry> = {
    id: 'changes',
    header: t('preview.changes'),
    width: 400,
    value: entry => inOneLine(...differencesOf(entry)),
    cell: entry => (
      <div className={classes.differences}>
        {differencesOf(entry).join('\n')}
      </div>
    ),
  };

  if (outcome === 'updated' || outcome === 'differs') {
    return kind === 'talent' ? [row, who, changes] : [row, who, when, changes];
  }
  if (kind === 'shifts') {
    return [
      row,
      who,
      when,
      twoLines(word.field('venueName'), ({ venueName = '', venueAddress }) => [
        venueName,
        venueAddress,
      ]),
      twoLines(
        word.field('spots'),
        ({ spots = '', person }) => [spots, person],
        100,
      ),
      twoLines(
        word.field('payRate'),
        ({ payRate = '', payUnit, breakMin }) => [
          t(payUnit === 'hour' ? 'preview.perHour' : 'preview.perShift', {
            rate: word.value('payRate', payRate),
          }),
          Number(breakMin) > 0 && t('preview.break', { minutes: breakMin }),
        ],
        164,
      ),
    ];
  }
  return [
    row,
    who,
    plain('phone', { width: 140 }),
    plain('dateOfBirth', { kind: 'day', width: 140 }),
    {
      id: 'details',
      header: t('preview.details'),
      value: ({ values }) =>
        inOneLine(
          ...Object.entries(values).map(
            ([field, value]) =>
              value &&
              !IN_OWN_COLUMN.includes(field) &&
              word.value(field, value),
          ),
        ),
    },
  ];
}
