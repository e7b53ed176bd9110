import {
  type Day,
  type ImportField,
  type Language,
  newTalentSchema,
  pastDayFault,
} from '@callmark/contract';
import {
  type Calendar,
  isDate,
  ISO_DAY,
  lacksYear,
  readDay,
} from '../cells/days';
import * as digits from '../cells/digits';
import { emailIn, type Name, splitName } from '../cells/names';
import { weeklyHours } from '../cells/numbers';
import { checked, folded, line, listOf } from '../cells/text';
import type { Person } from '../directory';
import { CellFault, CellWarning } from '../faults';
import type { Run } from '../job';
import { endedStatus } from '../status';

type Details = {
  [Field in Exclude<keyof Person, 'id' | 'status'>]: NonNullable<Person[Field]>;
};

interface Cells extends Details {
  fullName: Name;
  secondLastName: string;
  otherPhone: string;
  addressLine2: string;
  town: string;
  state: string;
  status: string;
}

/** With each qualification's expiry, which is null if it has none. */
export type TalentValues = Partial<Cells> & {
  [Column in `qualification:${string}`]?: Day | null;
};

type TalentReaders = {
  [Field in ImportField<'talent'>]: (
    cell: string,
    heading: string,
  ) => Cells[Field] | undefined;
};

/** What Outlook, Apple and databases write for a birthday with no year, or none at all. */
const PLACEHOLDER_DATE = /^[0/.-]+$|\b(0000|1604|4501)\b/;

function birthday(cell: string, calendar: Calendar, zone: string): Day {
  const hasYear = ISO_DAY.test(cell) || isDate(cell) || !lacksYear(cell);
  if (PLACEHOLDER_DATE.test(cell) || !hasYear) {
    throw new CellWarning('no_birth_year');
  }
  const day = readDay(cell, calendar);
  const fault = pastDayFault(day, zone, Date.now());
  if (fault) {
    throw new CellFault(fault);
  }
  return day;
}

function language(cell: string): Language {
  if (/^(en([-_]\w+)?|english|ingles)$/.test(folded(cell))) {
    return 'en';
  }
  if (/^(es([-_]\w+)?|spanish|espanol|castellano)$/.test(folded(cell))) {
    return 'es';
  }
  throw new CellFault('not_a_language');
}

export function expiry(
  cell: string,
  calendar: Calendar,
): Day | null | undefined {
  const text = folded(cell);
  if (
    /^(never|no expiry|indefinite|permanent|no caduca|indefinid[oa])$/.test(
      text,
    )
  ) {
    return null;
  }
  return /^(no|none|ningun[oa])$/.test(text)
    ? undefined
    : readDay(cell, calendar);
}

export function talentReaders(
  { caller }: Run,
  calendar: Calendar,
): TalentReaders {
  const { country, timezone } = caller.agency;
  const { shape } = newTalentSchema;
  const pastCalendar = { ...calendar, latestYear: new Date().getFullYear() };
  const text = (cell: string): string => checked(shape.firstName, line(cell));
  return {
    fullName: (cell, heading) => splitName(text(cell), heading),
    firstName: text,
    lastName: text,
    secondLastName: text,
    email: cell => checked(shape.email, emailIn(cell)),
    phone: cell => digits.phone(cell, country),
    // Read only where it is needed, so that a note in a column of spare numbers stops nothing.
    otherPhone: line,
    dateOfBirth: cell => birthday(cell, pastCalendar, timezone),
    addressLine: text,
    addressLine2: text,
    town: text,
    state: text,
    postcode: cell => checked(shape.postcode, digits.postcode(cell, country)),
    payrollRef: cell => text(digits.code(cell)),
    roles: cell => checked(shape.roles, listOf(cell)),
    weeklyHoursLimit: cell =>
      checked(shape.weeklyHoursLimit, weeklyHours(cell)),
    bankLast4: cell => checked(shape.bankLast4, digits.lastFour(cell)),
    language,
    status: endedStatus,
  };
}
