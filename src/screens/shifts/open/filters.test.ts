import { expect, it } from 'vitest';
import { aShift } from '../../../../test/screens/records';
import { applyFilters, presetsOn, rolesOf } from './filters';

const ZONE = 'Europe/London';

it("takes a day from midnight to midnight on the agency's clocks", () => {
  const shifts = ['13T22:59', '13T23:00', '14T22:59', '14T23:00'].map(at =>
    aShift({ callTime: `2027-06-${at}:00.000Z` }),
  );
  const days = { from: '2027-06-14', to: '2027-06-14' };
  expect(applyFilters(shifts, days, ZONE)).toEqual(shifts.slice(1, 3));
});

it('counts a role once however it was capitalised', () => {
  const shifts = ['Host', 'Bar staff', 'Bar Staff'].map(role =>
    aShift({ role }),
  );
  expect(rolesOf(shifts)).toEqual([
    { role: 'Bar staff', count: 2 },
    { role: 'Host', count: 1 },
  ]);
  expect(applyFilters(shifts, { role: 'Bar staff' }, ZONE)).toHaveLength(2);
});

it.each(['2027-06-14', '2027-06-19', '2027-06-20'])(
  'means 19 and 20 June by "this weekend" on %s',
  today => {
    expect(presetsOn(today)).toContainEqual({
      name: 'weekend',
      from: '2027-06-19',
      to: '2027-06-20',
    });
  },
);
