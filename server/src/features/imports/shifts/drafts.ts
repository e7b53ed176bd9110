import { isDeepStrictEqual } from 'node:util';
import type { Shift } from '@callmark/contract';
import { eachInSlices, mapInSlices } from '../../../platform/slices';
import { type Directory, nameOf, type Person } from '../directory';
import type { SheetRow } from '../files/table';
import type { Run } from '../job';
import { attempt, faultAt, hasField, type Row } from '../rows';
import { peopleIn, personCell } from './crew';
import type { ShiftValues } from './readers';
import type { Span, spanReader } from './spans';
import { type Mention, mentionReader } from './venues';

/** A shift as the file has it, in one row or in a row for each person. */
export interface Draft extends Row<ShiftValues> {
  title?: string;
  /** Null if its times have a fault. */
  span?: Span | null;
  venue?: Mention;
  payRate?: string;
  payUnit?: Shift['payUnit'];
  rows: number;
  crew: { person: Person; source: SheetRow }[];
  /** The shift that it turned out to be. */
  stored?: Shift;
}

export const TITLE = ['title', 'event', 'client'];
export const RATE = ['payRate', 'shiftRate'];

/** What the rows of one shift may leave empty, but not contradict. */
const SHARED = [
  'client',
  'eventReference',
  'spots',
  'qualifications',
  'minimumAge',
  'brief',
  'contactName',
  'contactPhone',
  'whatsappLink',
  'formIds',
] as const;

/** Two shifts that agree in this are the same. A sheet shows no seconds, so they do not count. */
export function likenessOf(
  shift: Partial<Pick<Shift, 'title' | 'role' | 'venueName'> & Span>,
): string {
  const { title, role, venueName, callTime, endTime } = shift;
  return [title, role, venueName, callTime?.slice(0, 16), endTime?.slice(0, 16)]
    .join('\0')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

function payOf(
  run: Run,
  { source, values }: Row<ShiftValues>,
): Pick<Draft, 'payRate' | 'payUnit'> {
  const { payRate, shiftRate, payUnit } = values;
  const rate = payRate ?? shiftRate;
  const written =
    rate?.unit ?? (rate && rate === shiftRate ? 'shift' : undefined);
  const hasBoth = payRate && shiftRate && !payUnit;
  if (hasBoth || (written && payUnit && written !== payUnit)) {
    faultAt(run, source, ['shiftRate', 'payRate'], { code: 'two_rates' });
  }
  return { payRate: rate?.amount, payUnit: payUnit ?? written };
}

export function draftShifts(
  run: Run,
  rows: readonly Row<ShiftValues>[],
  spanOf: ReturnType<typeof spanReader>,
): Promise<Draft[]> {
  const venueOf = mentionReader(run);
  const isUntitled = !hasField(run, ...TITLE);
  // Beside a column of rates for a shift, the other is for an hour.
  const usualUnit = hasField(run, 'shiftRate') ? 'hour' : undefined;
  return mapInSlices(rows, (row): Draft => {
    const { title, event, client, role } = row.values;
    const { payRate, payUnit } = payOf(run, row);
    return {
      source: row.source,
      values: row.values,
      unread: row.unread,
      title: title ?? event ?? client ?? (isUntitled ? role : undefined),
      span: spanOf(row),
      venue: venueOf(row.values),
      payRate,
      payUnit: payUnit ?? (payRate ? usualUnit : undefined),
      rows: 1,
      crew: [],
      stored: undefined,
    };
  });
}

function absorb(run: Run, first: Draft, next: Draft): void {
  const values = { row: first.source.row };
  first.rows++;
  for (const field of SHARED) {
    const [own, other] = [first.values[field], next.values[field]];
    if (own === undefined) {
      Object.assign(first.values, { [field]: other });
    } else if (other !== undefined && !isDeepStrictEqual(own, other)) {
      faultAt(run, next.source, [field], {
        code: 'differs_within_shift',
        values,
      });
    }
  }
}

/** For a file with a row for each person: rows on the same terms become one shift, with their people as its crew. */
export async function gatherCrews(
  run: Run,
  directory: Directory,
  drafts: readonly Draft[],
  addressOf: (draft: Draft) => string | undefined,
): Promise<Draft[]> {
  const shifts = new Map<unknown, Draft>();
  const placed = new Map<string, SheetRow>();

  await eachInSlices(drafts, draft => {
    const { source, values, title, venue, span, payRate, payUnit } = draft;
    const { role, reference, event, breakMin, status } = values;
    const likeness = likenessOf({
      title,
      role,
      venueName: venue?.key,
      ...span,
    });
    const times = span
      ? ''
      : JSON.stringify([
          values.date,
          values.callTime,
          values.endTime,
          values.times,
        ]);
    const key = draft.unread
      ? draft
      : [
          likeness,
          times,
          addressOf(draft),
          reference,
          event,
          breakMin,
          payRate,
          payUnit,
          status,
        ]
          .join('\0')
          .toLowerCase();
    const shift = shifts.get(key) ?? draft;
    shifts.set(key, shift);
    if (shift !== draft) {
      absorb(run, shift, draft);
    }

    const cell = personCell(values);
    const people =
      cell &&
      !status &&
      attempt(run, source, ['person'], () => peopleIn(directory, cell));
    for (const person of people || []) {
      if (person === 'erased') {
        run.findings.warn({ code: 'erased_not_booked' }, source);
        continue;
      }
      const earlier = placed.get(`${shift.source.row} ${person.id}`);
      if (earlier) {
        faultAt(run, source, ['person'], {
          code: 'person_twice',
          values: { name: nameOf(person), row: earlier.row },
        });
      } else {
        placed.set(`${shift.source.row} ${person.id}`, source);
        shift.crew.push({ person, source });
      }
    }
  });
  return [...shifts.values()];
}
