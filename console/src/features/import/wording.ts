import {
  type ImportColumn,
  type ImportField,
  type ImportKind,
  type ImportReport,
  QUALIFICATION_COLUMN,
} from '@callmark/contract';
import { useT as useFieldT } from '../../components/sheets/locale';
import { useFormat } from '../../lib/format';
import { useT } from './locale';

interface Wording {
  heading: (column: ImportColumn) => string;
  field: (field: string) => string;
  value: (field: string, value: string) => string;
  /** What is added and changed, and then what follows from it. */
  totals: (kind: ImportKind, report: ImportReport) => [string, string];
}

export function isInUse({ heading, samples }: ImportColumn): boolean {
  return heading !== '' || samples.length > 0;
}

export function useWording(): Wording {
  const t = useT();
  const fieldT = useFieldT();
  const format = useFormat();

  function value(field: string, text: string): string {
    if (!text) {
      return '—';
    }
    if (field === 'dateOfBirth' || field.startsWith(QUALIFICATION_COLUMN)) {
      return format.day(text, 'dated');
    }
    switch (field) {
      case 'callTime':
      case 'endTime':
        return format.dateTime(text, 'dated');
      case 'payRate':
        return format.money(text);
      case 'payUnit':
        return fieldT(text === 'hour' ? 'hour' : 'shift');
      case 'weeklyHoursLimit':
        return format.number(text);
      case 'status':
        return t(
          text === 'deactivated' ? 'preview.deactivated' : 'preview.rehired',
        );
      default:
        return text;
    }
  }

  function counted(counts: [Parameters<typeof t>[0], number][]): string {
    return counts
      .flatMap(([key, count]) => (count > 0 ? t(key, { count }) : []))
      .join(' · ');
  }

  return {
    value,
    heading: ({ heading, letter }) =>
      heading || t('columns.unnamed', { letter }),
    field: field =>
      field.startsWith(QUALIFICATION_COLUMN)
        ? t('columns.expiry', {
            name: field.slice(QUALIFICATION_COLUMN.length),
          })
        : fieldT(field as ImportField),
    totals: (kind, report) => [
      counted([
        [`${kind}.added`, report.added],
        [`${kind}.updated`, report.updated],
        ['totals.booked', report.booked],
      ]) || t('totals.nothing'),
      counted([
        ['totals.events', report.newEvents.length],
        ['totals.venues', report.newVenues.length],
        ['totals.qualifications', report.newQualifications.length],
        ['totals.told', report.told],
        ['totals.invited', report.invited],
        ['totals.leftOut', report.leftOut],
        [
          'totals.ignored',
          report.columns.filter(column => !column.field && isInUse(column))
            .length,
        ],
      ]),
    ],
  };
}
