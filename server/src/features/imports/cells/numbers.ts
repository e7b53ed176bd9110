import {
  memoize,
  readDecimal,
  readNumber,
  type Shift,
} from '@callmark/contract';
import { CellFault } from '../faults';
import { folded, line } from './text';

// Each reader turns a spreadsheet's spelling into what the API takes. Whether
// the value is allowed is for the contract's schema to say.

const SCIENTIFIC = /^-?\d(?:[.,]\d+)?E[+-]\d+$/i;

/** A sheet that shows `1.36E+01` saves only those digits. */
function refuseRounded(cell: string): void {
  if (SCIENTIFIC.test(cell)) {
    throw new CellFault('rounded_number');
  }
}

function number(cell: string): number {
  refuseRounded(cell);
  const reading = readNumber(cell);
  if (reading.fault) {
    throw new CellFault(reading.fault);
  }
  return reading.value;
}

/** A count is whole, so `1,200` and `1.200` can only be grouped. `1.000` could be either. */
export function count(cell: string): number {
  const text = cell.replace(/^[x×'] ?| ?[x×+]$/i, '');
  if (/^\d{1,3}[.,]000$/.test(text)) {
    throw new CellFault('ambiguous_count');
  }
  const value = number(text.replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'));
  if (!Number.isInteger(value)) {
    throw new CellFault('not_whole');
  }
  return value;
}

/** Degrees never reach a thousand, so a comma is always the decimal mark. */
export function degrees(cell: string): number {
  const text = cell.replace(',', '.').replace(/^'|°$/g, '');
  return SCIENTIFIC.test(text) ? Number(text) : number(text);
}

const PER = String.raw`(?:(?:p[eo]r|an?|la|al|el) |p?\/ ?)?`;
const UNITS = {
  hour: new RegExp(`${PER}(?:hour(?:s|ly)?|horas?|p?hr?s?)$`, 'i'),
  shift: new RegExp(
    `${PER}(?:shift|day|daily|flat|fixed|turno|d[ií]a|jornada)$`,
    'i',
  ),
};

function splitUnit(cell: string): { rest: string; unit?: Shift['payUnit'] } {
  const text = line(cell);
  const unit = (['hour', 'shift'] as const).find(each =>
    UNITS[each].test(text),
  );
  return { rest: unit ? text.replace(UNITS[unit], '').trim() : text, unit };
}

export function payUnit(cell: string): Shift['payUnit'] {
  const { rest, unit } = splitUnit(cell);
  if (!unit || rest) {
    throw new CellFault('not_a_unit');
  }
  return unit;
}

const signOf = memoize((currency: string) =>
  (0)
    .toLocaleString('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    })
    .replace(/[\s\d.]/g, '')
    .toUpperCase(),
);

/** `£13.20` or `120 per shift`. The schema drops any currency sign, which would turn €15 into £15. */
export function rate(
  cell: string,
  heading: string,
  currency: string,
): { amount: string; unit?: Shift['payUnit'] } {
  refuseRounded(cell);
  const { rest: amount, unit } = readDecimal(cell).fault
    ? splitUnit(cell)
    : { rest: cell, unit: undefined };
  const written = /[\p{L}\p{Sc}]+/u.exec(amount) ?? /\p{Sc}/u.exec(heading);
  const sign = written?.[0].toUpperCase() ?? currency;
  const isForeign = sign !== currency && !sign.endsWith(signOf(currency));
  if (isForeign && !readDecimal(amount).fault) {
    throw new CellFault('foreign_money', { currency });
  }
  return { amount, unit };
}

const HOURS = '(?:h|hrs?|hours?|horas?)';
const MINUTES = '(?:m|mins?|minutes?|minutos?)';
const LENGTH = new RegExp(
  String.raw`^(?:([\d.,]+) ?${HOURS}\.? ?)?(?:(\d+) ?(?:${MINUTES}\.?)?)?$`,
);
const AS_CLOCK = /^(\d+):([0-5]\d)(?::00)?$/;
const BARE = /^[\d.,]+$/;
/** No break is so few minutes, so a lower number is more likely hours. */
const SHORTEST_BREAK = 5;
/** In a column of hours, `0.30` may be meant as half of one. */
const LIKE_MINUTES = /^\d?[.,](15|30?|45)$/;

function minutesIn(text: string): number | undefined {
  const [match, hours = '0', minutes = '0'] =
    AS_CLOCK.exec(text) ?? LENGTH.exec(text) ?? [];
  return match ? Math.round(number(hours) * 60) + Number(minutes) : undefined;
}

/** `0.5` or `1.25`, which as a break can only be hours. */
export function isPartHours(cell: string): boolean {
  return /^\d?[.,](25|50?|75)$/.test(cell);
}

/** In minutes, as a bare number is unless its heading says hours, or it is small and `amongHours`. */
export function breakLength(
  cell: string,
  heading: string,
  amongHours = false,
): number {
  const text = folded(cell).replace(/ ?\(?unpaid\)?$/, '');
  const says = (unit: string): boolean =>
    new RegExp(`(\\b|_|break)${unit}\\b`).test(folded(heading));
  if (/^(no(ne| break)?|nil|ninguno|sin descanso)$/.test(text)) {
    return 0;
  }
  if (LIKE_MINUTES.test(text)) {
    throw new CellFault('ambiguous_break');
  }
  if (BARE.test(text) && !says(HOURS)) {
    const value = number(text);
    const isFew = value > 0 && value < SHORTEST_BREAK && !says(MINUTES);
    if (isFew && amongHours) {
      return Math.round(value * 60);
    }
    if (isFew || !Number.isInteger(value)) {
      throw new CellFault('ambiguous_break');
    }
    return value;
  }
  const minutes = minutesIn(BARE.test(text) ? `${text} h` : text);
  if (minutes === undefined) {
    throw new CellFault('not_a_break');
  }
  return minutes;
}

/** `20`, `20 hrs a week` or `37:30`. Undefined for no limit. */
export function weeklyHours(cell: string): string | undefined {
  refuseRounded(cell);
  const text = folded(cell).replace(
    / ?(?:(?:per|a|por|a la) |\/ ?|p\/?)(?:w|wk|week|semana)$/,
    '',
  );
  if (/^(no(ne| limit)?|unlimited|ninguno|sin limite)$/.test(text)) {
    return undefined;
  }
  const minutes = BARE.test(text) ? undefined : minutesIn(text);
  return minutes === undefined ? text : (minutes / 60).toFixed(2);
}
