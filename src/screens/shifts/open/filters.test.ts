import { expect, it, vi } from 'vitest';
import { createDice } from '../../../../test/simulation/dice';
import { aShift } from '../../../../test/screens/records';
import { byCallTime } from '../../../redux/selectors/shifts';
import type { Steps } from '../../../utils/steps';
import { countRoles, daysOf, matcherFor } from './filters';
import { listSoonest } from './listing';
import { rowsOf } from './rows';

const ZONE = 'Europe/London';
const viewer = {
  today: '2027-06-13',
  zone: ZONE,
  roles: [],
  hintsOf: () => [],
};

function finish<Result>(steps: Steps<Result>) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

it("takes a day from midnight to midnight on the agency's clocks", () => {
  const shifts = ['13T22:59', '13T23:00', '14T22:59', '14T23:00'].map(at =>
    aShift({ callTime: `2027-06-${at}:00.000Z` }),
  );
  const days = { from: '2027-06-14', to: '2027-06-14' };
  expect(shifts.filter(matcherFor(days, viewer))).toEqual(shifts.slice(1, 3));
});

it('counts a role once however it was capitalised', () => {
  const shifts = ['Host', 'Bar staff', 'Bar Staff'].map(role =>
    aShift({ role }),
  );
  expect(finish(countRoles(shifts, () => true))).toEqual([
    { role: 'Bar staff', count: 2 },
    { role: 'Host', count: 1 },
  ]);
  expect(shifts.filter(matcherFor({ role: 'Bar staff' }, viewer))).toHaveLength(
    2,
  );
});

it.each(['2027-06-14', '2027-06-19', '2027-06-20'])(
  'means 19 and 20 June by "this weekend" on %s',
  today => {
    expect(daysOf({ preset: 'weekend' }, today)).toEqual({
      from: '2027-06-19',
      to: '2027-06-20',
    });
  },
);

it('forgets chosen dates once they have gone by', () => {
  const days = { from: '2027-06-10', to: '2027-06-13' };
  expect(daysOf(days, '2027-06-13')).toEqual(days);
  expect(daysOf(days, '2027-06-14')).toEqual({});
});

const at = (id: string, when: string, eventId: string | null, role = 'Host') =>
  aShift({ id, eventId, role, callTime: `2027-06-${when}:00:00.000Z` });
const outline = (...shifts) =>
  rowsOf(shifts, ZONE).map(row =>
    'shift' in row ? `${row.kind} ${row.id}` : row.kind,
  );

it('lists an event by role, after the single shifts of its first day', () => {
  expect(
    outline(
      at('a', '14T08', 'fair', 'Steward'),
      at('b', '14T09', 'fair'),
      at('late', '14T22', null),
      at('midnight', '14T23', null),
      at('c', '15T08', 'fair', 'steward'),
    ),
  ).toEqual([
    'shift late',
    'event',
    ...['role', 'day b', 'applyToAll'],
    ...['role', 'day a', 'day c', 'applyToAll'],
    'shift midnight',
  ]);
});

it('lists a season a week at a time, and a lone shift as any other', () => {
  expect(
    outline(
      at('a', '01T08', 'season'),
      at('b', '07T22', 'season'),
      at('c', '07T23', 'season'),
    ),
  ).toEqual(['event', 'role', 'day a', 'day b', 'applyToAll', 'shift c']);
});

it.each([ZONE, 'Pacific/Auckland', 'America/Los_Angeles'])(
  'lists the soonest days in %s as the whole list begins, and judges few of the rest',
  zone => {
    const dice = createDice(1);
    const all = Array.from({ length: 1000 }, () =>
      aShift({
        eventId: dice.pick([null, null, 'season', `fair ${dice.below(40)}`]),
        role: dice.pick(['Host', 'Steward', 'Chef']),
        callTime: new Date(
          Date.UTC(2027, 2, 10, dice.below(90 * 24)),
        ).toISOString(),
      }),
    );
    const wanted = all.filter(({ role }) => role !== 'Chef').sort(byCallTime);
    const whole = rowsOf(wanted, zone).map(row => row.id);
    function list(count: number) {
      const isWanted = vi.fn(({ role }) => role !== 'Chef');
      const { shifts, until } = finish(listSoonest(all, isWanted, count, zone));
      const ids = rowsOf(shifts, zone, until).map(row => row.id);
      return { ids, judged: isWanted.mock.calls.length };
    }

    for (let count = 1; count < wanted.length; count += 13) {
      const { ids } = list(count);
      expect(ids).toEqual(whole.slice(0, ids.length));
      expect(ids).toContain(wanted[count - 1].id);
    }
    expect(list(wanted.length + 1).ids).toEqual(whole);
    expect(list(20).judged).toBeLessThan(150);
  },
);
