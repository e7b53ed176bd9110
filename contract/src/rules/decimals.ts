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

/** A decimal of any length as a whole number over a power of ten. */
function fractionOf(decimal: string): [bigint, bigint] {
  const [whole = '', fraction = ''] = decimal.split('.');
  return [BigInt(whole + fraction), BigInt(10 ** fraction.length)];
}

/**
 * The product of the factors over that of the divisors, which are positive. It is exact until
 * its one rounding to `places`, half away from zero, and is written with at least two decimals.
 */
export function ratioOf(
  factors: readonly string[],
  divisors: readonly string[],
  places: number,
): string {
  let [dividend, divisor] = [BigInt(10 ** places), 1n];
  for (const [above, below] of factors.map(fractionOf)) {
    dividend *= above;
    divisor *= below;
  }
  for (const [above, below] of divisors.map(fractionOf)) {
    dividend *= below;
    divisor *= above;
  }
  const size = dividend < 0n ? -dividend : dividend;
  const rounded = (2n * size + divisor) / (2n * divisor);
  const sign = dividend < 0n && rounded > 0n ? '-' : '';
  const digits = String(rounded).padStart(places + 1, '0');
  const point = digits.length - places;
  const fraction = digits.slice(point).replace(/0+$/, '').padEnd(2, '0');
  return `${sign}${digits.slice(0, point)}.${fraction}`;
}

export function multiplyDecimals(a: string, b: string, places = 2): string {
  return ratioOf([a, b], [], places);
}

export function hoursIn(ms: number): string {
  return fromHundredths(divideHalfUp(ms, HOUR_MS / 100));
}

export function msIn(hours: string): number {
  return toHundredths(hours) * (HOUR_MS / 100);
}

export function hoursBetween(start: Moment, end: Moment, breakMin = 0): string {
  return hoursIn(toMs(end) - toMs(start) - breakMin * MINUTE_MS);
}
