import fc from 'fast-check';
import { afterAll, beforeAll, describe, vi } from 'vitest';

/** Between them: half and quarter hours, midnight and half-hour clock changes, and both sides of the date line. */
const ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'America/St_Johns',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const PHONE_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
];

export const SEEDED = { seed: 2027, numRuns: 300 };

export const anyZone = fc.constantFrom(...ZONES);

export const anyMinute = fc
  .integer({ min: 0, max: 10 * 365 * 1440 })
  .map(minutes => Date.UTC(2024, 0) + minutes * 60_000);

export function inEachZone(tests: (zone: string) => void) {
  describe.each(ZONES)('for an agency in %s', tests);
}

/** Runs the tests with the process's own clock set to each of several zones. */
export function onEachPhone(tests: () => void) {
  describe.each(PHONE_ZONES)('on a phone set to %s', zone => {
    beforeAll(() => {
      vi.stubEnv('TZ', zone);
    });
    afterAll(() => {
      vi.unstubAllEnvs();
    });
    tests();
  });
}
