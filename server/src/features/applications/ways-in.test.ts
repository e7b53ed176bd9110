import {
  agencyEndpoints,
  DAY_MS,
  endpoints,
  toIso,
  toMs,
} from '@callmark/contract';
import { expect } from 'vitest';
import { applicationsOf, editShift, reread } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { reviewOf } from '../../../test/paperwork';
import { interleave } from '../../../test/races';
import {
  accept,
  addQualification,
  bookDirectly,
  bookMany,
  causeOf,
  copy,
  invite,
  july,
  offer,
} from '../../../test/staffing';
import { addDocument } from '../../../test/to-do';

const firstOf = ({ skipped }) =>
  skipped[0] ? Promise.reject(skipped[0]) : { status: 'booked' };

/** Each prepares, and gives the call that would book the person on the shift. */
const WAYS_ONTO_A_SHIFT = {
  async book(agency, talent, shift) {
    const application = await talent.apply(shift);
    return () => agency.book(application);
  },
  async bookMany(agency, talent, shift) {
    const application = await talent.apply(shift);
    return () => bookMany(agency, [application]).then(firstOf);
  },
  direct: (agency, talent, shift) => () => bookDirectly(agency, talent, shift),
  async offer(agency, talent, shift) {
    await offer(agency, shift, talent);
    return () => talent.apply(shift);
  },
  async accept(agency, talent, shift) {
    const application = await talent.apply(shift);
    await offer(agency, shift, talent);
    return () => accept(talent, application);
  },
  async autoBook(agency, talent, shift) {
    await editShift(agency, shift, { autoBook: true });
    return () => talent.apply(shift);
  },
};

const later = (fields, days) => ({
  ...fields,
  callTime: toIso(toMs(fields.callTime) + days * DAY_MS),
  endTime: toIso(toMs(fields.endTime) + days * DAY_MS),
});

/** The same for a new shift with these fields, which a copy can make too. */
async function prepare(way, agency, talent, fields, daysLater = 7) {
  if (way !== 'copy') {
    return WAYS_ONTO_A_SHIFT[way](
      agency,
      talent,
      await agency.addShift(fields),
    );
  }
  const source = await agency.addShift(later(fields, -daysLater));
  await bookDirectly(agency, talent, source, {
    override: { reason: 'Agreed' },
  });
  return () =>
    copy(agency, [source], { daysLater, withCrew: true }).then(firstOf);
}

const WAYS = [...Object.keys(WAYS_ONTO_A_SHIFT), 'copy'];
const pairsOf = ways =>
  ways.flatMap((first, at) => ways.slice(at).map(second => [first, second]));

/** Someone who applies and fails a check stays an applicant. */
const refusalBy = (way, check) =>
  way === 'offer' || way === 'autoBook' ? 'applied' : check;

it('gives the last spot to one person, by every pair of ways in', async ({
  server,
  agency,
  talent,
}) => {
  const rival = await agency.addTalent();
  for (const [day, ways] of pairsOf(Object.keys(WAYS_ONTO_A_SHIFT)).entries()) {
    const shift = await agency.addShift(
      later({ ...july('13T09:00', '13T17:00'), spots: 1 }, day),
    );
    const calls = [
      await WAYS_ONTO_A_SHIFT[ways[0]](agency, talent, shift),
      await WAYS_ONTO_A_SHIFT[ways[1]](agency, rival, shift),
    ];
    expect(
      await interleave(server, 'audit_entries', calls),
      ways.join(),
    ).toEqual(['booked', 'shift_not_open']);
  }
});

it.for([
  ['overlaps_booking', july('13T16:00', '13T20:00'), null],
  ['too_many_hours', july('13T18:00', '14T03:00'), null],
  ['over_weekly_limit', july('15T08:00', '15T17:00'), 20],
])(
  'lets no pair of ways in beat %s',
  async ([check, second, weeklyHoursLimit], { server }) => {
    const agency = await server.addAgency({ timezone: 'Asia/Tokyo' });
    const talent = await agency.addTalent({ weeklyHoursLimit });
    for (const [round, ways] of pairsOf(WAYS).entries()) {
      const calls = await Promise.all(
        [july('13T06:00', '13T18:00'), second].map((times, at) =>
          prepare(
            ways[at],
            agency,
            talent,
            later(times, round * 21),
            7 + 7 * at,
          ),
        ),
      );
      expect(
        await interleave(server, 'applications', calls),
        ways.join(),
      ).toEqual([
        'booked',
        check === 'overlaps_booking' ? check : refusalBy(ways[1], check),
      ]);
    }
  },
);

/** Each gives a call that makes a booking fail the check. */
const SPOILERS = [
  [
    'a rejected licence',
    'missing_qualification',
    ({ agency, document }) =>
      reviewOf('Document')(agency, document, 'rejected'),
  ],
  [
    'a move past its expiry',
    'missing_qualification',
    ({ agency, shift }) =>
      editShift(agency, shift, july('14T09:00', '14T17:00')),
  ],
  [
    'a higher minimum age',
    'under_age',
    ({ agency, shift }) => editShift(agency, shift, { minimumAge: 100 }),
  ],
  [
    'a cleared date of birth',
    'under_age',
    ({ agency, talent }) =>
      agency.call(agencyEndpoints.editTalent, {
        params: talent,
        body: { dateOfBirth: null },
      }),
  ],
];

it.for(SPOILERS)(
  'lets no way in beat %s',
  async ([name, check, spoil], { server, agency, talent }) => {
    const licence = await addQualification(agency);
    const document = await addDocument(talent, {
      qualificationId: licence.id,
      expiresOn: '2151-07-13',
    });
    const dateOfBirth = `${new Date().getFullYear() - 30}-01-01`;

    for (const [way, prepareWay] of Object.entries(WAYS_ONTO_A_SHIFT)) {
      await reviewOf('Document')(agency, document);
      await talent.call(endpoints.editProfile, { body: { dateOfBirth } });
      const shift = await agency.addShift({
        qualificationIds: [licence.id],
        minimumAge: 18,
      });
      const [, booking] = await interleave(server, 'audit_entries', [
        () => spoil({ agency, talent, shift, document }),
        await prepareWay(agency, talent, shift),
      ]);
      // Accepting new terms succeeds even when it books nobody.
      const acceptsTerms = way === 'accept' && name.includes('move');
      expect(booking, way).toBe(
        acceptsTerms ? 'applied' : refusalBy(way, check),
      );
    }
  },
);

it('checks qualifications and age by every way in', async ({
  agency,
  talent,
}) => {
  const needs = {
    missing_qualification: {
      qualificationIds: [(await addQualification(agency)).id],
    },
    under_age: { minimumAge: 18 },
  };
  for (const [day, [check, fields]] of Object.entries(needs).entries()) {
    for (const way of WAYS) {
      const call = await prepare(
        way,
        agency,
        talent,
        later({ ...july('13T09:00', '13T17:00'), ...fields }, day),
      );
      expect(await causeOf(call()), way).toBe(refusalBy(way, check));
    }
  }
});

it.for([
  [
    ['move', 'book'],
    ['open', 'overlaps_booking'],
  ],
  [
    ['book', 'move'],
    ['booked', 'overlaps_booking'],
  ],
])(
  'lets one of %j put a person on those hours',
  async ([order, outcomes], { server, agency }) => {
    const person = await invite(agency);
    const [moved, other] = [
      await agency.addShift(july('13T09:00', '13T17:00')),
      await agency.addShift(july('14T09:00', '14T17:00')),
    ];
    await bookDirectly(agency, person, moved);
    const calls = {
      move: () => editShift(agency, moved, july('14T10:00', '14T18:00')),
      book: () => bookDirectly(agency, person, other),
    };
    expect(
      await interleave(
        server,
        'audit_entries',
        order.map(name => calls[name]),
      ),
    ).toEqual(outcomes);
  },
);

it('finds the clash of someone who is booked just as their shift is moved', async ({
  server,
  agency,
}) => {
  const person = await invite(agency);
  const [moved, other] = [
    await agency.addShift(july('13T09:00', '13T17:00')),
    await agency.addShift(july('14T09:00', '14T17:00')),
  ];
  const outcomes = await interleave(server, 'audit_entries', [
    () => bookDirectly(agency, person, moved),
    () => bookDirectly(agency, person, other),
    () => editShift(agency, moved, july('14T10:00', '14T18:00')),
  ]);
  expect([
    ['booked', 'booked', 'overlaps_booking'],
    ['booked', 'overlaps_booking', 'open'],
  ]).toContainEqual(outcomes);
});

it('takes no application on terms, or for a spot, that go while it is on its way', async ({
  server,
  agency,
  talent,
}) => {
  const [shift, rival] = [
    await agency.addShift({ spots: 1 }),
    await invite(agency),
  ];
  const apply = termsVersion => () =>
    talent.call(endpoints.apply, { body: { shiftId: shift.id, termsVersion } });

  expect(
    await interleave(server, 'audit_entries', [
      () => editShift(agency, shift, { payRate: '9.00' }),
      apply(1),
    ]),
  ).toEqual(['open', 'changed']);
  expect(
    await interleave(server, 'audit_entries', [
      () => bookDirectly(agency, rival, shift),
      apply(2),
    ]),
  ).toEqual(['booked', 'shift_not_open']);
  expect(await applicationsOf(talent)).toEqual([]);
  expect((await reread(agency, shift)).filled).toBe(1);
});
