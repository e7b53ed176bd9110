import { endpoints, eventFor } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import {
  aDocument,
  anAdjustment,
  anExpense,
  aNotification,
  aPayment,
  aShift,
  someTimeOff,
} from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const shift = aShift(inHours(72));
const booked = aNotification({
  shiftId: shift.id,
  details: { kind: 'booked', shift },
});

it('counts the unread, and reads one by opening its shift', async () => {
  const lists = { ...bookedOn(shift), notifications: [booked] };
  const { user, server } = await renderApp({ lists });
  await user.press(button('Inbox, 1 unread'));
  await user.press(button(/You're booked/));
  expect(button('Get directions')).toBeOnTheScreen();
  expect(server.received(endpoints.readNotifications)).toEqual([
    { ids: [booked.id] },
  ]);
});

it('works offline, and with notifications refused', async () => {
  const { user, phone } = await renderApp({
    at: 'inbox',
    lists: { notifications: [booked, aNotification()] },
    arrange: world => (world.phone.permissions.notifications = 'blocked'),
  });
  act(() => phone.setOnline(false));
  expect(screen.getAllByText('New')).toHaveLength(2);
  await user.press(button('Mark all as read'));
  expect(screen.queryByText('New')).toBeNull();

  await user.press(button(/Turn on shift reminders/));
  await user.press(button('Open settings'));
  expect(phone.settingsOpened).toBe(1);
});

it("words each in the app's language, not the one it was sent in", async () => {
  await renderApp({
    at: 'inbox',
    lists: { notifications: [booked] },
    arrange: ({ phone }) => (phone.languages = ['es-ES']),
  });
  expect(
    screen.getByText(/Gallery opening en The Lantern Rooms, jue/),
  ).toBeOnTheScreen();
});

const facts = {
  verdict: 'approved',
  note: null,
  amount: '12.50',
  currency: 'GBP',
  label: 'Paper',
  startDate: '2027-06-21',
  endDate: '2027-06-25',
  periodStart: '2027-06-07',
  periodEnd: '2027-06-13',
};
const DETAIL = 'Only on the record';
const line = {
  shiftId: null,
  expenseId: null,
  description: DETAIL,
  amount: '12.50',
  hours: null,
  hoursThen: null,
  correction: false,
};

it.each([
  ['expense_reviewed', 'expenses', anExpense({ note: DETAIL })],
  ['document_reviewed', 'documents', aDocument({ label: DETAIL })],
  ['time_off_reviewed', 'timeOff', someTimeOff({ reason: DETAIL })],
  ['payment_paid', 'payments', aPayment({ lines: [line] })],
])('opens the record behind %s', async (kind, list, record) => {
  const notification = aNotification({
    kind,
    recordId: record.id,
    details: { kind, ...facts },
  });
  const { user } = await renderApp({
    at: 'inbox',
    lists: { notifications: [notification], [list]: [record] },
  });
  await user.press(button(/New/));
  expect(screen.getAllByText(new RegExp(DETAIL))).not.toHaveLength(0);
});

const eventId = aShift().id;
const later = aShift({ title: 'Second day', eventId, ...inHours(24) });

it.each([
  [{ kind: 'new_shifts', count: 3 }, null, 'Open shifts'],
  [
    { kind: 'pay_adjusted', description: 'Bonus', ...facts },
    null,
    'Not on a payment yet',
  ],
  [{ kind: 'message', about: 'Fair', body: 'Hi', eventId }, null, 'Second day'],
  [
    { kind: 'message', about: 'Fair', body: 'Hi', eventId: shift.id },
    null,
    'Inbox',
  ],
  [{ kind: 'offered', shift }, shift.id, shift.title],
  [{ kind: 'shift_updated', shift, parts: ['brief'] }, shift.id, shift.title],
])(
  'leads from notification %# to what it is about',
  async (details, shiftId, name) => {
    const { user } = await renderApp({
      at: 'inbox',
      lists: {
        ...bookedOn(aShift({ eventId, ...inHours(-24) }), later, shift),
        notifications: [
          aNotification({ kind: details.kind, shiftId, details }),
        ],
      },
    });
    await user.press(button(/New/));
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

it('leads from an adjustment to the payment that has taken it', async () => {
  const payment = aPayment({ lines: [line] });
  const adjustment = anAdjustment({ paymentId: payment.id });
  const kind = 'pay_adjusted';
  const details = { kind, description: 'Bonus', ...facts };
  const { user } = await renderApp({
    at: 'inbox',
    lists: {
      payments: [payment],
      adjustments: [adjustment],
      notifications: [
        aNotification({ kind, recordId: adjustment.id, details }),
      ],
    },
  });
  await user.press(button(/New/));
  expect(screen.getAllByText(new RegExp(DETAIL))).not.toHaveLength(0);
});

describe('one that arrives while the app is open', () => {
  async function receive() {
    const app = await renderApp({ lists: bookedOn(shift) });
    app.server.lists.notifications = [booked];
    act(() => app.phone.receivePush(eventFor(booked)));
    await pass(500);
    return app;
  }

  it('shows as a banner that opens its shift', async () => {
    const { user } = await receive();
    await user.press(button(/You're booked/));
    expect(button('Get directions')).toBeOnTheScreen();
    expect(hasButton(/You're booked/)).toBe(false);
  });

  it('leaves by itself, and stays unread', async () => {
    await receive();
    await pass(8000);
    expect(hasButton(/You're booked/)).toBe(false);
    expect(button('Inbox, 1 unread')).toBeOnTheScreen();
  });
});

it('raises one banner for what came with no signal, with the new time in it however long the title', async () => {
  const before = {
    ...shift,
    title: 'Worshipful Company of Shipwrights '.repeat(5),
  };
  const { user, phone, server } = await renderApp({ at: 'pay' });
  act(() => phone.setOnline(false));
  await pass(1000);
  server.lists.notifications = [
    aNotification({
      kind: 'shift_changed',
      details: {
        kind: 'shift_changed',
        before,
        shift: { ...before, ...inHours(74) },
        currency: 'GBP',
      },
    }),
    aNotification({
      kind: 'new_shifts',
      details: { kind: 'new_shifts', count: 3 },
      createdAt: inHours(0).callTime,
    }),
  ];
  act(() => phone.setOnline(true));
  await pass(1000);
  expect(button(/Shift changed/)).toHaveTextContent(
    /\+1 more.*…: The time is now Thu 17 Jun, 12:00–17:00/,
  );
  await user.press(button(/Shift changed/));
  await pass(500);
  expect(hasButton(/New shifts/)).toBe(true);
});
