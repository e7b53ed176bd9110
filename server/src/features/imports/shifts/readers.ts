import {
  type Day,
  type ImportField,
  newShiftSchema,
  type PositionReading,
  readPosition,
  type Shift,
} from '@callmark/contract';
import { type Calendar, nearDay, readDay } from '../cells/days';
import * as digits from '../cells/digits';
import * as numbers from '../cells/numbers';
import { checked, folded, line, listOf } from '../cells/text';
import { readTime, readTimes, type WrittenTime } from '../cells/times';
import { CellFault } from '../faults';
import type { Run } from '../job';
import type { Readers } from '../rows';
import { endedStatus } from '../status';

interface Rate {
  amount: string;
  unit?: Shift['payUnit'];
}

/** The fields that are not plain text. */
interface Cells {
  date: Day;
  endDate: Day;
  callTime: WrittenTime;
  endTime: WrittenTime;
  times: [WrittenTime, WrittenTime];
  breakMin: number;
  spots: number;
  payRate: Rate;
  shiftRate: Rate;
  payUnit: Shift['payUnit'];
  mapLink: PositionReading;
  venueLat: number;
  venueLng: number;
  /** Their ids. */
  qualifications: string[];
  minimumAge: number;
  formIds: string[];
}

export type ShiftValues = {
  [Field in ImportField<'shifts'>]?: Field extends keyof Cells
    ? Cells[Field]
    : string;
};

export function shiftReaders(
  { caller, qualifications, sheet }: Run,
  calendar: Calendar,
): Readers<ShiftValues> {
  const { country, currency } = caller.agency;
  const { shape } = newShiftSchema;
  const text = (cell: string): string => checked(shape.title, line(cell));
  const day = (cell: string): Day =>
    nearDay(cell, calendar) ?? readDay(cell, calendar);
  const breaks = sheet.columns.find(({ field }) => field === 'breakMin');
  const hasBreaksInHours =
    breaks &&
    sheet.rows.some(({ cells }) =>
      numbers.isPartHours(cells[breaks.index] ?? ''),
    );

  function rate(cell: string, heading: string): Rate {
    const { amount, unit } = numbers.rate(cell, heading, currency);
    return { amount: checked(shape.payRate, amount), unit };
  }

  const idByName = new Map(
    qualifications.map(({ id, name }) => [folded(name), id]),
  );
  function qualificationIds(cell: string): string[] {
    return (idByName.has(folded(cell)) ? [cell] : listOf(cell)).map(name => {
      const id = idByName.get(folded(name));
      if (!id) {
        throw new CellFault('unknown_qualification', { name });
      }
      return id;
    });
  }

  return {
    reference: cell => text(digits.code(cell)),
    event: text,
    client: text,
    eventReference: cell => text(digits.code(cell)),
    title: text,
    role: text,
    date: day,
    endDate: day,
    callTime: cell => readTime(cell, calendar),
    endTime: cell => readTime(cell, calendar),
    times: cell => readTimes(cell, calendar),
    breakMin: (cell, heading) =>
      checked(
        shape.breakMin,
        numbers.breakLength(cell, heading, hasBreaksInHours),
      ),
    spots: cell => checked(shape.spots, numbers.count(cell)),
    person: cell => checked(shape.brief, cell),
    lastName: text,
    payRate: rate,
    shiftRate: rate,
    payUnit: numbers.payUnit,
    venueName: text,
    venueAddress: text,
    venuePostcode: cell => text(digits.postcode(cell, country)),
    // A link with no position is its venue's fault, however many rows hold it.
    mapLink: cell => readPosition(checked(shape.brief, cell)),
    venueLat: cell => checked(shape.venueLat, numbers.degrees(cell)),
    venueLng: cell => checked(shape.venueLng, numbers.degrees(cell)),
    qualifications: cell =>
      checked(shape.qualificationIds, qualificationIds(cell)),
    minimumAge: cell => checked(shape.minimumAge, numbers.count(cell)),
    brief: cell => checked(shape.brief, cell.replaceAll('\r\n', '\n')),
    contactName: text,
    contactPhone: cell => digits.phone(cell, country),
    whatsappLink: cell => checked(shape.whatsappLink, cell),
    formIds(cell) {
      const ids = shape.formIds.safeParse(cell.match(/[^\s,;|"[\]]+/g) ?? []);
      if (ids.error) {
        throw new CellFault('unknown_forms');
      }
      return ids.data;
    },
    status: endedStatus,
  };
}
