import { expect, it } from 'vitest';
import { agencyChangesSchema } from './agency';

const read = (timezone: string) => agencyChangesSchema.safeParse({ timezone });

it.each([
  ['Europe/London', 'Europe/London'],
  [' europe/london ', 'Europe/London'],
  ['Europe/Amsterdam', 'Europe/Amsterdam'],
  ['America/Argentina/Salta', 'America/Argentina/Salta'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['UTC', 'UTC'],
  ['Etc/UTC', 'UTC'],
  ['US/Eastern', 'America/New_York'],
  ['Australia/Canberra', 'Australia/Sydney'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
])('stores the zone "%s" as %s', (typed, stored) => {
  expect(read(typed).data).toEqual({ timezone: stored });
});

it.each(['London', 'Mars/Olympus', 'BST', 'EST', '+01:00', 'Etc/GMT+5'])(
  'refuses "%s" as a zone',
  typed => {
    expect(read(typed).error.issues).toMatchObject([
      { message: 'bad_timezone' },
    ]);
  },
);
