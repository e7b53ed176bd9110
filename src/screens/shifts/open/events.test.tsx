import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../../test/screens/bookings';
import { expectText, openScreen } from '../../../../test/screens/open-screen';
import {
  aDocument,
  anApplication,
  aNotification,
  anOffer,
  aQualification,
  aShift,
  aSlot,
  inMinutes,
  NOW,
  profile,
} from '../../../../test/screens/records';
import { pass } from '../../../../test/screens/render-app';

const EVENT = {
  title: 'Fields Festival',
  eventId: aShift().id,
  eventName: 'Fields Festival',
};
const threeDays = (role: string, fields = {}) =>
  [96, 120, 144].map(hours =>
    aShift({ ...EVENT, role, ...inHours(hours), ...fields }),
  );
const bar = threeDays('Bartender');
const ALL = 'Apply for all days: Bartender';

async function open(lists, person = {}) {
  const app = await openScreen({
    at: 'open',
    lists,
    arrange: ({ server }) => (server.profile = { ...profile, ...person }),
  });
  app.server.answer(endpoints.apply, ({ id, shiftId }) =>
    anApplication({ id, shiftId, status: 'applied' }),
  );
  return app;
}

const headings = () =>
  screen.getAllByRole('heading').map(({ props }) => props.children);

describe('an event', () => {
  it('shows each role once with its days, and applies for them all on the terms shown', async () => {
    const sunday = { ...bar[2], payRate: '18.00', termsVersion: 4 };
    const { press, server } = await open({ shifts: [bar[0], bar[1], sunday] });
    expect(headings()).toEqual([
      'Open shifts',
      'Fri 18 Jun – Sun 20 Jun',
      'Fields Festival',
      'Bartender',
    ]);
    expectText('The Lantern Rooms');
    expect(button(/^Sun 20 Jun · 10:00–15:00/)).toHaveTextContent(
      /£18.00 an hour.*5 spots left/,
    );

    await press(ALL);
    expect(server.received(endpoints.apply)).toMatchObject([
      { shiftId: bar[0].id, termsVersion: 1 },
      { shiftId: bar[1].id, termsVersion: 1 },
      { shiftId: sunday.id, termsVersion: 4 },
    ]);
    expect(screen.getAllByText('Applied')).toHaveLength(3);
    expectText('You applied for all days');
  });

  it('says which day was refused and why, until the clash is gone', async () => {
    const { shifts, applications } = bookedOn(aShift(inHours(121)));
    const { press, server, comeBack } = await open({
      shifts: [...bar, ...shifts],
      applications,
    });
    await press(ALL);
    expect(screen.getAllByText('Applied')).toHaveLength(2);
    expectText(
      'Sat 19 Jun: This shift overlaps a shift that is already booked.',
    );

    server.lists.applications = [{ ...applications[0], status: 'cancelled' }];
    await comeBack();
    expect(screen.queryByText(/overlaps/)).toBeNull();
    await press('Apply for the rest: Bartender');
    expect(screen.getAllByText('Applied')).toHaveLength(3);
  });

  it('shows what changed on each day that the phone had not heard of, and applies only when asked again', async () => {
    const { press, server } = await open({ shifts: bar.slice(0, 2) });
    server.refuse(endpoints.apply, 'changed');
    server.lists.shifts = [
      { ...bar[0], termsVersion: 2, payRate: '11.00' },
      { ...bar[1], termsVersion: 2, ...inHours(900) },
    ];
    await press(ALL);
    expectText('These shifts have changed');
    for (const change of [
      'Rate was £12.21 an hour, and is now £11.00 an hour',
      'Time was Sat 19 Jun · 10:00–15:00, and is now Wed 21 Jul · 22:00–03:00 (+1)',
    ]) {
      expect(screen.getByLabelText(change)).toBeOnTheScreen();
    }

    server.answer(endpoints.apply, body =>
      anApplication({ ...body, status: 'applied' }),
    );
    await press('Apply on the new terms');
    expect(
      server.received(endpoints.apply).map(body => body.termsVersion),
    ).toEqual([1, 1, 2, 2]);
    expect(screen.getAllByText('Applied')).toHaveLength(2);
  });

  it("shows its crew's message only on the day that the person is booked", async () => {
    const details = {
      kind: 'message',
      about: 'Fair',
      body: 'Hi',
      eventId: EVENT.eventId,
    };
    const { user } = await open({
      ...bookedOn(bar[0]),
      shifts: bar,
      notifications: [aNotification({ kind: 'message', details })],
    });
    expect(screen.queryByText('New message')).toBeNull();
    await user.press(screen.getByRole('tab', { name: 'Shifts' }));
    expectText('New message');
  });

  it('keeps a day that filled for someone on its waiting list', async () => {
    const full = { status: 'full', filled: 5 };
    await open({
      shifts: [bar[0], { ...bar[1], ...full }, { ...bar[2], ...full }],
      applications: [anApplication({ shiftId: bar[1].id, status: 'applied' })],
    });
    expect(button(/^Sat 19 Jun/)).toHaveTextContent(
      /No spots left.*Waiting list/,
    );
    expect(hasButton(/^Sun 20 Jun/)).toBe(false);
    expectText('1 on a waiting list');
  });
});

describe('an offer', () => {
  const shift = aShift({ title: 'Regatta', ...inHours(200) });
  const offer = anOffer({ shiftId: shift.id });
  const offered = () =>
    open({ shifts: [aShift(inHours(30)), shift], offers: [offer] });

  it('comes first whatever the filters, and books when accepted', async () => {
    const { press, choose, server } = await offered();
    expect(headings()).toEqual(['Open shifts', 'Offered to you', 'Tomorrow']);
    await press('Any date');
    await choose('Today');
    await press('No shifts match');
    expectText('No shifts match your filters');

    server.answer(endpoints.apply, anApplication);
    await press('Accept Regatta');
    expect(button(/^Regatta/)).toHaveTextContent(/Booked.*Tue 22 Jun/);
    expect(hasButton(/^(Accept|Decline)/)).toBe(false);
  });

  it('joins the other open shifts when declined', async () => {
    const { press, server } = await offered();
    const declined = { ...offer, status: 'declined', updatedAt: inMinutes(0) };
    server.answer(endpoints.declineOffer, () => declined);
    server.lists.offers = [declined];
    await press('Decline Regatta');
    expect(headings()).toEqual(['Open shifts', 'Tomorrow', 'Tuesday 22 June']);
  });

  it('says which check kept the person from being booked', async () => {
    const { press, server } = await offered();
    server.refuse(endpoints.accept, 'over_weekly_limit');
    await press('Accept Regatta');
    expectText('Applied', /over the weekly limit/);
  });

  it('says why accepting failed after declining had failed', async () => {
    const { press, server } = await offered();
    server.refuse(endpoints.declineOffer, 'unavailable');
    await press('Decline Regatta');
    server.refuse(endpoints.apply, 'overlaps_time_off');
    await press('Accept Regatta');
    expectText(/time off/);
  });
});

describe('a card', () => {
  const licence = aQualification();
  const needs = { ...inHours(96), qualificationIds: [licence.id] };
  const proof = fields => [
    aDocument({ qualificationId: licence.id, ...fields }),
  ];

  it.each([
    ['Needs SIA licence: add yours', needs, proof({ status: 'rejected' }), {}],
    [
      'Needs SIA licence: renew yours',
      needs,
      proof({ expiresOn: '2027-06-17' }),
      {},
    ],
    ['Ages 18+: add your date of birth', { minimumAge: 18 }, [], {}],
    [
      'For ages 18 and over',
      { minimumAge: 18 },
      [],
      { dateOfBirth: '2009-06-15' },
    ],
    ['Over your weekly limit of hours', {}, [], { weeklyHoursLimit: '4.00' }],
    ['Applying books you at once', { autoBook: true }, [], {}],
    ['Already started', inHours(-1), [], {}],
  ])(
    'says "%s", and can still be applied for',
    async (words, fields, documents, person) => {
      await open(
        { shifts: [aShift(fields)], qualifications: [licence], documents },
        person,
      );
      expectText(words);
      expect(button('Apply for Gallery opening')).toBeEnabled();
    },
  );

  it('leads straight to the upload of what it needs, and back', async () => {
    const { press, server } = await open({
      shifts: [aShift(needs)],
      qualifications: [licence],
    });
    server.answer(endpoints.createDocument, body =>
      aDocument({ ...body, status: 'pending', reviewedAt: null }),
    );
    await press('Needs SIA licence: add yours');
    await press('Take photo: File');
    await press('Upload');
    expect(server.received(endpoints.createDocument)).toMatchObject([
      {
        qualificationId: licence.id,
        label: 'SIA licence',
        type: 'certification',
      },
    ]);
    expectText('Needs SIA licence: yours is being checked');
  });

  it('drops its error once a sync shows that the application arrived', async () => {
    const shift = aShift();
    const { press, server, comeBack } = await open({ shifts: [shift] });
    server.refuse(endpoints.apply, 'internal');
    await press('Apply for Gallery opening');
    expectText(/Try again/);

    server.lists.applications = [
      anApplication({ shiftId: shift.id, status: 'applied' }),
    ];
    await comeBack();
    expectText('Applied');
    expect(screen.queryByText(/Try again/)).toBeNull();
  });
});

describe('filters', () => {
  const titles = () =>
    screen.queryAllByText(/^Job /).map(({ props }) => props.children);

  it('keep to what suits the person, through a restart', async () => {
    const licence = aQualification();
    const job = (name: string, hours: number, fields = {}) =>
      aShift({ title: `Job ${name}`, ...inHours(hours, 1), ...fields });
    const { shifts, applications } = bookedOn(aShift(inHours(2, 1)));
    const { user, relaunch } = await open(
      {
        applications,
        shifts: [
          ...shifts,
          job('in another role', 1, { role: 'Chef' }),
          job('with a licence', 1, { qualificationIds: [licence.id] }),
          job('that clashes', 2),
          job('that suits', 4),
          job('at night', 12),
        ],
        qualifications: [licence],
        availability: [aSlot()],
      },
      { roles: ['waiter'] },
    );
    await user.press(screen.getByRole('checkbox', { name: 'Suits me' }));
    await pass(500);
    await relaunch();
    expect(screen.getByRole('checkbox', { name: 'Suits me' })).toBeChecked();
    expect(titles()).toEqual(['Job that suits']);
  });

  it('count roles within the dates, and move "Today" on at midnight', async () => {
    const { press, choose, comeBack } = await open({
      shifts: [
        aShift({ title: 'Job today', ...inHours(8) }),
        aShift({ title: 'Job tomorrow', ...inHours(30) }),
      ],
    });
    await press('Any date');
    await choose('Today');
    await press('Show 1 shift');
    await press('Any role');
    await choose('1 shift');
    expect(titles()).toEqual(['Job today']);

    jest.setSystemTime(NOW + 14 * 3_600_000);
    await comeBack();
    expect(titles()).toEqual(['Job tomorrow']);
  });
});
