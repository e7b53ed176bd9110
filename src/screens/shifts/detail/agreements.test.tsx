import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { hasButton, inHours } from '../../../../test/screens/bookings';
import { expectText, openScreen } from '../../../../test/screens/open-screen';
import {
  agency,
  anApplication,
  aNotification,
  aShift,
  inMinutes,
} from '../../../../test/screens/records';
import { pass } from '../../../../test/screens/render-app';

async function show(shiftFields, applicationFields = {}, lists = {}) {
  const shift = aShift(shiftFields);
  const booking = anApplication({ shiftId: shift.id, ...applicationFields });
  const app = await openScreen({
    at: `shifts/${shift.id}`,
    lists: { shifts: [shift], applications: [booking], ...lists },
    arrange: ({ server }) =>
      (server.agency = {
        ...agency,
        phone: '020 7946 0100',
        email: 'crew@northlight.test',
      }),
  });
  function answer(endpoint, changes) {
    app.server.answer(endpoint, () => {
      const changed = { ...booking, ...changes, updatedAt: inMinutes(0) };
      app.server.lists.applications = [changed];
      return changed;
    });
  }
  return { ...app, shift, booking, answer };
}

describe('new terms', () => {
  const moved = {
    ...inHours(3),
    payRate: '15.00',
    venueName: 'Gate C',
    termsVersion: 3,
  };
  const agreedTerms = aShift({ ...inHours(3), payRate: '21.50' });

  it.each(['booked', 'applied'])(
    'are shown as old and new to someone %s, who accepts them',
    async status => {
      const { press, answer, server } = await show(moved, {
        status,
        agreedTerms,
      });
      for (const change of [
        'Rate was £21.50 an hour, and is now £15.00 an hour',
        'Venue was The Lantern Rooms, and is now Gate C',
      ]) {
        expect(screen.getByLabelText(change)).toBeOnTheScreen();
      }
      expect(hasButton("I'll be there")).toBe(false);

      answer(endpoints.accept, { agreedTerms: null });
      await press('Accept the new terms');
      expect(server.received(endpoints.accept)).toEqual([{ termsVersion: 3 }]);
      expect(screen.queryByText('New terms')).toBeNull();
    },
  );

  it('let a person drop out at once inside the notice period', async () => {
    const { press, answer, server } = await show(moved, { agreedTerms });
    answer(endpoints.releaseBooking, { status: 'cancelled' });
    await press("Can't make it");
    expectText(/You have not accepted the new terms/);
    await press('Cancel my booking');
    expect(server.received(endpoints.releaseBooking)).toMatchObject([
      { requestOnly: false },
    ]);
  });

  it('that the phone had not heard of stop "I\'ll be there", even when they move the shift far off', async () => {
    const { press, server, shift, booking } = await show(inHours(30));
    server.refuse(endpoints.confirmBooking, 'changed');
    server.lists.shifts = [{ ...shift, ...inHours(126), termsVersion: 2 }];
    server.lists.applications = [{ ...booking, agreedTerms: shift }];
    await press("I'll be there");
    expectText('This shift has changed');

    await press('Not now');
    expect(server.received(endpoints.confirmBooking)).toEqual([
      { termsVersion: 1 },
    ]);
    await press('Back');
    expectText('New terms', 'See what changed');
  });
});

describe('a request to drop out', () => {
  it.each([
    ['in the last hour', 0.5],
    ['once the shift has begun', -1],
    ['after the shift is postponed', 500],
  ])('shows %s, and can be taken back', async (_, hours) => {
    const { press, answer } = await show(inHours(hours), {
      releaseRequestedAt: inMinutes(-90),
      releaseReason: 'Flu',
    });
    expectText('Asked to drop out', 'Your reason: Flu');
    answer(endpoints.takeBackRelease, { releaseRequestedAt: null });
    await press('Take back my request');
    expect(screen.queryByText(/drop out/)).toBeNull();
  });

  it('stays a request when the agency shortens its notice under the open sheet', async () => {
    const { press, answer, server, comeBack } = await show(inHours(20));
    answer(endpoints.releaseBooking, { releaseRequestedAt: inMinutes(0) });
    await press("Can't make it");
    server.agency = { ...server.agency, releaseNoticeHours: 2 };
    await comeBack();
    await press('Send request');
    expect(server.received(endpoints.releaseBooking)).toMatchObject([
      { requestOnly: true },
    ]);
  });

  it("leads to the agency's phone and email", async () => {
    const { press, phone } = await show(inHours(3), {
      releaseRequestedAt: inMinutes(-5),
    });
    await press('Contact your agency');
    await press(/Call the office/);
    await press(/Send an email/);
    expect(phone.opened).toEqual([
      'tel:02079460100',
      'mailto:crew@northlight.test',
    ]);
  });
});

it.each([
  [
    'Cancelled',
    { status: 'cancelled', cancelReason: 'Because' },
    { status: 'cancelled' },
    false,
  ],
  ['Booking cancelled', {}, { status: 'cancelled', reason: 'Because' }, false],
  [
    'No-show',
    {},
    { status: 'cancelled', cancelledBy: 'no_show', reason: 'Because' },
    true,
  ],
  ['Declined', {}, { status: 'declined', reason: 'Because' }, true],
])(
  "gives the agency's reason under %s",
  async (stage, shift, application, directions) => {
    await show(shift, application);
    expectText(stage, 'Because');
    expect(hasButton('Get directions')).toBe(directions);
  },
);

it("leads with the shift's and its event's messages, the contact and the brief, and marks those messages read", async () => {
  const [{ id }, { id: eventId }, { id: elsewhere }] = [
    aShift(),
    aShift(),
    aShift(),
  ];
  const message = (body: string, minutes: number, to) =>
    aNotification({
      kind: 'message',
      createdAt: inMinutes(minutes),
      shiftId: to.shiftId ?? null,
      read: Boolean(to.read),
      details: {
        kind: 'message',
        about: 'Fair',
        body,
        eventId: to.eventId ?? null,
      },
    });
  const notifications = [
    message('Text: use gate C', -1, { eventId }),
    message('Text: bring a coat', -2, { shiftId: id }),
    message('Text: no parking', -3, { eventId }),
    message('Text: welcome', -4, { eventId, read: true }),
    message('Text: for another crew', -5, { eventId: elsewhere }),
  ];
  const { press, server } = await show(
    { id, eventId, brief: 'Text: all black', contactName: 'Text: Priya' },
    {},
    { notifications },
  );
  expect(
    screen
      .getAllByText(/^Text: |Wharf Lane/)
      .map(({ props }) => props.children),
  ).toEqual([
    'Text: use gate C',
    'Text: bring a coat',
    'Text: no parking',
    'Text: Priya',
    'Text: all black',
    '14 Wharf Lane, London',
  ]);
  expect(server.received(endpoints.readNotifications)).toEqual([
    { ids: notifications.slice(0, 3).map(each => each.id) },
  ]);
  await press('Show earlier messages');
  expectText('Text: welcome');
});

it('leaves a message unread that arrives while the phone is in a pocket', async () => {
  const { shift, phone, server, comeBack } = await show({});
  const message = aNotification({
    kind: 'message',
    shiftId: shift.id,
    read: false,
    details: {
      kind: 'message',
      about: 'Fair',
      body: 'Use gate C',
      eventId: null,
    },
  });
  act(() => phone.moveTo('background'));
  server.lists.notifications = [message];
  void phone.runInBackground();
  await pass(5000);
  expectText('Use gate C');
  expect(server.received(endpoints.readNotifications)).toEqual([]);

  await comeBack();
  expect(server.received(endpoints.readNotifications)).toEqual([
    { ids: [message.id] },
  ]);
});
