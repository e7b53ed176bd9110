import {
  agencyEndpoints as api,
  CHANGE_KINDS,
  endpoints,
} from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { signInStaff } from '../../../test/staff';

/** Takes a mark now. Each call of the result gives the kinds that changed since the last. */
async function watch({ call }) {
  let { asOf } = await call(api.getChanges);
  return async () => {
    const changes = await call(api.getChanges, { query: { since: asOf } });
    asOf = changes.asOf;
    return changes.kinds;
  };
}

it('names every kind without a mark that it can honour', async ({ agency }) => {
  for (const since of [undefined, 'restored.5']) {
    expect(
      (await agency.call(api.getChanges, { query: { since } })).kinds,
    ).toEqual(CHANGE_KINDS);
  }
});

it('tells of a write and a deletion once each, and only the roles that may read them', async ({
  server,
  agency,
  talent,
}) => {
  const callers = [
    agency,
    await signInStaff(agency, 'payroll'),
    await signInStaff(agency, 'booker'),
    await server.addAgency(),
  ];
  const watchers = await Promise.all(callers.map(watch));
  const heard = () => Promise.all(watchers.map(next => next()));

  const { id } = await talent.addExpense();
  expect(await heard()).toEqual([['expenses'], ['expenses'], [], []]);
  expect(await heard()).toEqual([[], [], [], []]);

  await talent.call(endpoints.deleteExpense, { params: { id } });
  expect(await heard()).toEqual([['expenses'], ['expenses'], [], []]);
});

it('tells a supervisor of their own events and account alone', async ({
  agency,
  talent,
}) => {
  const [own, other] = await Promise.all(
    ['Gala', 'Expo'].map(name =>
      agency.call(api.createEvent, { body: { name } }),
    ),
  );
  const atGate = await signInStaff(agency, 'supervisor', {
    eventIds: [own.id],
  });
  const elsewhere = await signInStaff(agency, 'supervisor', {
    eventIds: [other.id],
  });
  const { shift } = await agency.addBooking(talent, { eventId: own.id });
  const [heardAtGate, heardElsewhere] = await Promise.all(
    [atGate, elsewhere].map(watch),
  );

  await talent.checkIn(shift);
  expect(await heardAtGate()).toContain('attendance');
  expect(await heardElsewhere()).toEqual([]);

  await agency.call(api.editStaff, {
    params: { id: elsewhere.id },
    body: { eventIds: [] },
  });
  expect(await heardAtGate()).not.toContain('account');
  expect(await heardElsewhere()).toEqual(['account']);
});

it('does not miss a write that began before the mark and committed after it', async ({
  server,
  agency,
}) => {
  const { id } = await agency.addShift();
  const slow = await server.context.pool.connect();
  await slow.query('begin');
  await slow.query('update shifts set spots = 9 where id = $1', [id]);
  const heard = await watch(agency);

  expect(await heard()).toEqual([]);
  await slow.query('commit');
  slow.release();
  expect(await heard()).toEqual(['shifts']);
});
