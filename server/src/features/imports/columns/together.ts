import { groupBy, type ImportKind } from '@callmark/contract';
import { datePartOf } from '../cells/times';
import type { SheetRow } from '../files/table';
import type { Findings } from '../findings';
import { type Column, IGNORE, OWN_NAME } from './column';
import { meaningOf } from './headings';

/** Where a row leaves the best column for one of these empty, the next is read: a name in place of an email. */
const HAS_SPARES = /^(person|email)$/;
const SECOND_OF_THE_DAY = /\b(?:2|2nd|second|tarde)\b|(?<=\p{L})2$/iu;

/** Some headings mean one thing alone and another in company. */
export function readTogether(columns: Column[], kind: ImportKind): void {
  const has = (field: string): Column | undefined =>
    columns.find(column => column.field === field);
  function turn(from: string, to: string | null): void {
    for (const column of columns) {
      if (column.field === from && column.rank >= OWN_NAME) {
        column.field = to;
      }
    }
  }

  const lastName = has('lastName');
  if (lastName && has('firstName')) {
    turn('fullName', null);
  } else if (
    lastName &&
    !has('fullName')?.samples[0]?.endsWith(` ${lastName.samples[0]}`)
  ) {
    turn('fullName', 'firstName');
  }
  if (kind === 'shifts' && !has('person')) {
    turn('lastName', null);
  }
  // Under the API's own name, an address is whole.
  if (has('addressLine')?.rank === OWN_NAME) {
    turn('addressLine2', null);
    turn('town', null);
    turn('state', null);
  }
  for (const [day, time] of [
    ['date', 'callTime'],
    ['endDate', 'endTime'],
  ] as const) {
    if (!has(time) && !has('times') && has(day)?.samples.some(datePartOf)) {
      turn(day, time);
    } else if (has(time)?.samples[0] && has(time)?.samples.every(datePartOf)) {
      turn(day, null);
    }
  }
  if (has('callTime') && has('endTime')) {
    turn('times', null);
  }
}

function bestFirst(a: Column, b: Column): number {
  const isIdle = ({ rank, samples }: Column): number =>
    Number(rank > OWN_NAME && samples.length === 0);
  return isIdle(a) - isIdle(b) || a.rank - b.rank;
}

/** Leaves each field its best column and any spares, and reports any two that it cannot choose between. */
export function keepBest(
  columns: Column[],
  header: SheetRow,
  findings: Findings,
): void {
  const phones = columns
    .filter(({ field }) => field === 'phone')
    .sort(bestFirst);
  for (const spare of phones.filter(({ rank }) => rank !== phones[0]?.rank)) {
    spare.field = 'otherPhone';
  }
  const used = columns.filter(({ field }) => field && field !== IGNORE);
  for (const rivals of groupBy(used, ({ field }) => field).values()) {
    const [best, ...others] = rivals.sort(bestFirst);
    for (const other of others) {
      if (other.rank === best?.rank) {
        const values = { letter: best.letter };
        findings.fault({ code: 'repeated_column', values }, header, other);
      }
      const isSpare =
        HAS_SPARES.test(other.field ?? '') &&
        best &&
        best.rank >= OWN_NAME &&
        best.rank !== other.rank;
      other.field = isSpare ? other.field : null;
    }
  }
}

/** `Start 2` holds the other half of a split shift, which no field can take. */
export function warnOfSplitShifts(columns: Column[], findings: Findings): void {
  for (const { field, heading, samples, letter } of columns) {
    const first = heading.replace(SECOND_OF_THE_DAY, '');
    const meant =
      first !== heading && meaningOf('shifts', first, samples)?.field;
    if (
      !field &&
      samples.length > 0 &&
      (meant === 'callTime' || meant === 'times')
    ) {
      findings.warn({ code: 'split_shift', values: { letter } });
    }
  }
}
