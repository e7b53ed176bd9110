import type { AuditEntry } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { weekdayName } from '../../lib/weekdays';
import { FIELDS } from './field-texts';
import { useT } from './locale';

interface Change {
  label: string;
  /** Empty if it had no value before. */
  from: string;
  to: string;
}

interface AuditWording {
  who: (entry: AuditEntry) => string;
  what: (entry: AuditEntry) => string;
  changes: (entry: AuditEntry) => [label: string, change: string][];
}

/** An id or a version says nothing to a reader. */
const UNREADABLE = /(^id|Id|Version)$/;

/** The fields whose values are the API's codes, and not somebody's words. */
const CODED =
  /^(status|role|category|payUnit|paidFrom|holdReason|overriddenChecks)$|By$/;

const FIELD_ORDER = Object.keys(FIELDS.en.fields);

function rankOfField(field: string): number {
  return FIELD_ORDER.includes(field)
    ? FIELD_ORDER.indexOf(field)
    : FIELD_ORDER.length;
}

/** `callTime` or `no_show` as words, for what has no sentence of its own. */
function spelledOut(code: string): string {
  return code.replace(/[._]|(?=[A-Z])/g, ' ').toLowerCase();
}

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function useAuditWording(): AuditWording {
  const t = useT();
  const format = useFormat();

  function lookUp(
    group: 'actions' | 'fields' | 'values',
    code: string,
    values?: object,
  ): string {
    return t(`${group}.${code}` as Parameters<typeof t>[0], {
      ...values,
      defaultValue: spelledOut(code),
    });
  }

  function wordText(field: string, text: string): string {
    if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text) && Date.parse(text)) {
      return format.dateTime(text);
    }
    if (/^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text)) {
      return format.day(text, 'dated');
    }
    if (/^-?\d+\.\d\d$/.test(text)) {
      return format.decimal(text);
    }
    return CODED.test(field) && /^[a-z_]+$/.test(text)
      ? lookUp('values', text)
      : text;
  }

  function wordValue(field: string, value: unknown): string {
    if (Array.isArray(value)) {
      return field.endsWith('Ids')
        ? String(value.length || '')
        : value.map(item => wordValue(field, item)).join('; ');
    }
    if (value instanceof Object) {
      return Object.entries(value)
        .map(([part, each]) => [
          lookUp('fields', part).toLowerCase(),
          wordValue(part, each),
        ])
        .flatMap(([label, words]) => (words ? `${label} ${words}` : []))
        .join(', ');
    }
    if (field === 'weekdays' || field === 'weekStartsOn') {
      return weekdayName(format, Number(value), 'weekday');
    }
    if (typeof value === 'boolean') {
      return t(value ? 'common.yes' : 'common.no');
    }
    return typeof value === 'string'
      ? wordText(field, value)
      : String(value ?? '');
  }

  return {
    who({ actor, staffName, talentName }) {
      const name = {
        staff: staffName,
        talent: talentName,
        agency: null,
        admin: null,
      }[actor];
      return name ?? t(`actors.${actor}`);
    },
    what: ({ action, talentName, recordName, shiftTitle, shiftCallTime }) =>
      capitalised(
        lookUp('actions', action, {
          person: talentName ?? t('someone'),
          record: recordName ?? '',
          shift: shiftCallTime
            ? `${shiftTitle} (${format.date(shiftCallTime)})`
            : t('aShift'),
        }),
      ),
    changes: ({ changes }) =>
      Object.entries(changes)
        .filter(([field]) => !UNREADABLE.test(field))
        .sort(([a], [b]) => rankOfField(a) - rankOfField(b))
        .map(([field, { from, to }]): Change => ({
          label: capitalised(lookUp('fields', field)),
          from: wordValue(field, from),
          to: wordValue(field, to),
        }))
        .filter(({ from, to }) => from || to)
        .map(({ label, from, to }) => [
          label,
          from ? `${from} → ${to || '–'}` : to,
        ]),
  };
}
