import { randomUUID } from 'node:crypto';
import {
  agencyEndpoints,
  endpoints,
  isActive,
  overlaps,
} from '@callmark/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  applicationsOf,
  cancelBooking,
  cancelShift,
  crewOf,
  editShift,
  hoursAhead,
  inboxOf,
  reread,
} from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { interleave, outcome } from '../../../test/races';
import { accept, bookDirectly, bookMany, offer } from '../../../test/staffing';
import { lockPerson } from '../talent/lock';

it('gives the last spot to one of two', async ({ server, agency }) => {
  const shift = await agency.addShift({ spots: 1 });
  const both = await Promise.all(
    (await crewOf(agency, 2)).map(person => person.apply(shift)),
  );

  expect(
    await interleave(
      server,
      'notifications',
      both.map(each => () => agency.book(each)),
    ),
  ).toEqual(['booked', 'shift_not_open']);
  expect((await reread(agency, shift)).filled).toBe(1);
});

it('gives each of many single bookings at once its own answer', async ({
  server,
  agency,
}) => {
  const shift = await agency.addShift({ spots: 3 });
  const waiting = await Promise.all(
    (await crewOf(agency, 5)).map(person => person.apply(shift)),
  );
  const rival = await server.addAgency();
  const [first] = waiting;
  await agency.book(first);

  const outcomes = await Promise.all(
    [
      ...waiting.map(each => agency.book(each)),
      agency.book(first),
      agency.book({ id: randomUUID() }),
      rival.book(first),
    ].map(outcome),
  );
  expect(outcomes.slice(0, 5).sort()).toEqual([
    ...Array(3).fill('booked'),
    ...Array(2).fill('shift_not_open'),
  ]);
  expect(outcomes.slice(5)).toEqual(['booked', 'not_found', 'not_found']);
  const stored = await Promise.all(
    waiting.map(async ({ talentId }) => {
      const { items } = await agency.call(agencyEndpoints.listApplications, {
        query: { talentId },
      });
      return items[0].status === 'booked' ? 'booked' : 'shift_not_open';
    }),
  );
  expect(stored).toEqual(outcomes.slice(0, 5));
});

it('books one person while the booking of another, sent with it, waits for a lock', async ({
  server,
  agency,
}) => {
  const [held, free] = await Promise.all(
    (await crewOf(agency, 2)).map(async person =>
      person.apply(await agency.addShift()),
    ),
  );
  let waiting;
  await server.context.db.transaction(async tx => {
    await lockPerson(tx, held.talentId);
    waiting = agency.book(held);
    expect(await agency.book(free)).toMatchObject({ status: 'booked' });
  });
  expect(await waiting).toMatchObject({ status: 'booked' });
});

it('books a person on one of two clashing shifts', async ({
  server,
  agency,
  talent,
}) => {
  const both = [
    await talent.apply(await agency.addShift()),
    await talent.apply(await agency.addShift()),
  ];
  expect(
    await interleave(
      server,
      'notifications',
      both.map(each => () => agency.book(each)),
    ),
  ).toEqual(['booked', 'overlaps_booking']);
});

it('makes one application of a double tap', async ({
  server,
  agency,
  talent,
}) => {
  const shift = await agency.addShift();
  const tap = () => talent.apply(shift);
  expect((await interleave(server, 'applications', [tap, tap])).sort()).toEqual(
    ['already_applied', 'applied'],
  );
});

it('gives each their own answer when many apply at once, two with the same id', async ({
  agency,
}) => {
  const shift = await agency.addShift();
  const crew = await crewOf(agency, 6);
  const sameId = randomUUID();

  const answers = await Promise.all(
    crew.map((person, index) =>
      person
        .call(endpoints.apply, {
          body: { shiftId: shift.id, id: index < 2 ? sameId : randomUUID() },
        })
        .then(({ talentId }) => (talentId === person.id ? 'own' : 'other'))
        .catch(error => error.code),
    ),
  );

  expect(answers.slice(0, 2).sort()).toEqual(['not_found', 'own']);
  expect(answers.slice(2)).toEqual(['own', 'own', 'own', 'own']);
});

it('refuses an application that arrives while its shift is being cancelled', async ({
  server,
  agency,
  talent,
}) => {
  const shift = await agency.addShift();

  expect(
    await interleave(server, 'audit_entries', [
      () => cancelShift(agency, shift),
      () => talent.apply(shift),
    ]),
  ).toEqual(['cancelled', 'shift_not_open']);
  expect(await applicationsOf(talent)).toEqual([]);
});

it('tells someone of a move that arrives while they are being booked', async ({
  server,
  agency,
  talent,
}) => {
  const shift = await agency.addShift();
  const application = await talent.apply(shift);
  await interleave(server, 'audit_entries', [
    () => agency.book(application),
    () => editShift(agency, shift, hoursAhead(9)),
  ]);

  expect(await inboxOf(talent)).toMatchObject([
    { kind: 'booked' },
    { kind: 'shift_changed' },
  ]);
});

it.for(['shift', 'booking'])(
  'keeps, as refused, a check-in that arrives while its %s is being cancelled',
  async (what, { server, agency, talent }) => {
    const { shift, application } = await agency.addBooking(talent);
    const cancel = () =>
      what === 'shift'
        ? cancelShift(agency, shift)
        : cancelBooking(agency, application);

    expect(
      await interleave(server, 'audit_entries', [
        cancel,
        () => talent.checkIn(shift),
      ]),
    ).toEqual(['cancelled', 'not_booked']);
    expect(
      (await agency.call(agencyEndpoints.listRefusedAttendance)).items,
    ).toHaveLength(1);
  },
);

it.for([1, 2, 3])(
  'keeps its counts, and never deadlocks, in free-for-all %d',
  async (seed, { agency }) => {
    const crew = await crewOf(agency, 5);
    const shifts = await Promise.all(
      [0.5, 0.75, 30, 32].map(call =>
        agency.addShift({ ...hoursAhead(call), spots: 3 }),
      ),
    );
    const acts = shifts.flatMap((shift, at) => [
      () => editShift(agency, shift, { autoBook: true, spots: 2 }),
      () =>
        editShift(agency, shift, {
          ...hoursAhead(at < 2 ? 31 : 0.5),
          releaseClashes: at % 2 === 0,
        }),
      () => offer(agency, shift, ...crew),
    ]);
    const everyone = [];
    acts.push(
      () => bookMany(agency, everyone),
      () => bookMany(agency, everyone.toReversed()),
      () => cancelShift(agency, shifts[seed]),
      () =>
        agency.call(agencyEndpoints.deactivateTalent, {
          params: { id: crew[0].id },
        }),
    );
    for (const person of crew) {
      const photoKey = (await person.upload()).key;
      for (const shift of shifts) {
        const params = await person.apply(shift);
        everyone.push(params);
        acts.push(
          () => bookDirectly(agency, person, shift),
          () => accept(person, params),
          () => agency.book(params),
          () => cancelBooking(agency, params),
          () => person.call(endpoints.confirmBooking, { params }),
          () => person.call(endpoints.releaseBooking, { params }),
          () => person.apply(shift),
          () => person.checkIn(shift, { photoKey }),
        );
      }
    }

    const [shuffled] = fc.sample(
      fc.shuffledSubarray(acts, { minLength: acts.length }),
      { seed, numRuns: 1 },
    );
    const outcomes = await Promise.all(shuffled.map(act => outcome(act())));

    expect(outcomes).not.toContain('internal');
    expect(outcomes).not.toContain('unavailable');
    const { items } = await agency.call(agencyEndpoints.listApplications);
    const bookedOn = shift =>
      items
        .filter(each => each.shiftId === shift.id && each.status === 'booked')
        .map(each => each.talentId);
    const moved = await Promise.all(shifts.map(each => reread(agency, each)));
    for (const shift of moved) {
      const atThatTime = moved
        .filter(other => overlaps(shift, other))
        .flatMap(bookedOn);
      expect(new Set(atThatTime).size).toBe(atThatTime.length);
      expect(shift.filled).toBe(bookedOn(shift).length);
    }
    expect(
      items.filter(each => each.shiftId === shifts[seed].id && isActive(each)),
    ).toEqual([]);
  },
);
