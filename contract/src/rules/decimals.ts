import { HOUR_MS, MINUTE_MS, type Moment, toMs } from './agency-time';

// Money and hours travel as strings with two decimals, and are calculated as
// whole hundredths.

export function toHundredths(decimal: string): number {
  const [whole = '', fraction = ''] = decimal.split('.');
  return Number(whole + fraction.padEnd(2, '0'));
}

export function fromHundredths(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumDecimals(decimals: readonly string[]): string {
  return fromHundredths(
    decimals.reduce((sum, decimal) => sum + toHundredths(decimal), 0),
  );
}

export function subtractDecimals(a: string, b: string): string {
  return fromHundredths(toHundredths(a) - toHundredths(b));
}

function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((dividend + divisor / 2) / divisor);
}

/** In two parts, since the whole product can pass the largest exact integer. */
export function multiplyDecimals(a: string, b: string): string {
  const [x, y] = [toHundredths(a), toHundredths(b)];
  return fromHundredths(
    x * Math.trunc(y / 100) + divideHalfUp(x * (y % 100), 100),
  );
}

export function hoursBetween(start: Moment, end: Moment, breakMin = 0): string {
  const workedMs = toMs(end) - toMs(start) - breakMin * MINUTE_MS;
  return fromHundredths(divideHalfUp(workedMs, HOUR_MS / 100));
}
