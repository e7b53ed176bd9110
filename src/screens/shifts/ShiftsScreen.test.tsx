import { endpoints, LIST_ENDPOINTS } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import {
  anAttendance,
  anHoursQuery,
  anOffer,
  aQualification,
  aShift,
  aSlot,
  aTimesheet,
  inMinutes,
} from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const titles = () =>
  screen.getAllByText(/^Shift \w$/).map(text => text.props.children);

it('sends someone with no bookings to the open shifts', async () => {
  const { user } = await renderApp();
  expect(
    screen.getByText('No booked shifts — browse open shifts'),
  ).toBeOnTheScreen();

  await user.press(button('Browse open shifts'));
  expect(screen.getByText('No open shifts right now')).toBeOnTheScreen();
});

it('counts down to the next shift, and lists the rest by day', async () => {
  const lists = bookedOn(
    aShift({ title: 'Shift C', ...inHours(72) }),
    aShift({ title: 'Shift A', ...inHours(2.25) }),
    aShift({ title: 'Shift B', ...inHours(24) }),
    aShift({ title: 'Shift Z', ...inHours(-24) }),
  );
  const { user } = await renderApp({ lists });
  // Yesterday's is no part of the list: it has a card that asks for its times.
  expect(titles()).toEqual(['Shift A', 'Shift Z', 'Shift B', 'Shift C']);
  for (const words of [
    'Starts in 2 h 15 min',
    'Tomorrow',
    'Thursday 17 June',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }

  await user.press(button('See your next shift'));
  expect(screen.getByText('Check-in opens at 11:15')).toBeOnTheScreen();
});

it('asks for no times while a first sync is still bringing attendance', async () => {
  const lists = bookedOn(
    aShift({ title: 'Shift A', ...inHours(2) }),
    aShift({ title: 'Shift Z', ...inHours(-24) }),
  );
  await renderApp({
    lists,
    arrange({ server }) {
      server.cursors.attendance = 'more';
      server.refuse(LIST_ENDPOINTS.attendance, 'internal');
    },
  });
  expect(titles()).toEqual(['Shift A']);
});

it('turns the round button to In as the window opens', async () => {
  await renderApp({ lists: bookedOn(aShift({ callTime: inMinutes(61) })) });
  expect(hasButton(/^Check in/)).toBe(false);
  await pass(70_000);
  expect(button('Check in to Gallery opening')).toHaveTextContent('In');
});

it('keeps a running shift on top, with Out at hand', async () => {
  const running = aShift({ title: 'Shift A', ...inHours(-4.5) });
  const lists = bookedOn(
    running,
    aShift({ title: 'Shift B', ...inHours(0.5) }),
  );
  await renderApp({
    lists: { ...lists, attendance: [anAttendance({ shiftId: running.id })] },
  });
  expect(titles()).toEqual(['Shift A', 'Shift B']);
  expect(screen.getByText('Ends in 30 min')).toBeOnTheScreen();
  expect(button('Check out of Shift A')).toHaveTextContent('Out');
});

it.each([
  ['has just run over', -5.5, 'Check out'],
  ['was forgotten yesterday', -24, 'Enter finish time'],
])(
  'lets a check-in go ahead of a shift that %s, and keeps both in reach',
  async (_, hours, label) => {
    const earlier = aShift({ title: 'Shift A', ...inHours(hours) });
    const lists = bookedOn(earlier, aShift({ title: 'Shift B' }));
    await renderApp({
      lists: { ...lists, attendance: [anAttendance({ shiftId: earlier.id })] },
    });
    expect(button('Check in to Shift B')).toBeEnabled();
    expect(button(label)).toBeEnabled();
  },
);

it('stops asking for a check-out once its hours are queried', async () => {
  const shift = aShift(inHours(-24));
  const of = { shiftId: shift.id };
  await renderApp({
    lists: {
      ...bookedOn(shift),
      attendance: [anAttendance(of)],
      hoursQueries: [anHoursQuery(of)],
    },
  });
  expect(screen.queryByText('Check-out missing')).toBeNull();
});

describe('a booking that ended with no check-in', () => {
  const shift = aShift(inHours(-24));
  const of = { shiftId: shift.id };
  const held = aTimesheet({
    ...of,
    status: 'held',
    holdReason: 'missing_check_in',
  });

  it.each([
    ['before the server has noticed', {}],
    ['once it is held', { timesheets: [held] }],
    [
      'again after its query is rejected',
      {
        timesheets: [held],
        hoursQueries: [anHoursQuery({ ...of, status: 'rejected' })],
      },
    ],
  ])('asks for its times %s', async (_, lists) => {
    await renderApp({ lists: { ...bookedOn(shift), ...lists } });
    expect(screen.getByText('No check-in')).toBeOnTheScreen();
    expect(button('Enter my hours')).toBeEnabled();
  });

  it.each([
    ['the person', { timesheets: [held], hoursQueries: [anHoursQuery(of)] }],
    ['the agency', { timesheets: [aTimesheet({ ...of, hours: '5.00' })] }],
  ])('stops asking once %s has given them', async (_, lists) => {
    await renderApp({ lists: { ...bookedOn(shift), ...lists } });
    expect(screen.queryByText('No check-in')).toBeNull();
  });
});

it('confirms a booking with one tap, in its last 48 hours only', async () => {
  const lists = bookedOn(aShift(inHours(47, 1)), aShift(inHours(49)));
  const { user, server } = await renderApp({ lists });
  server.answer(endpoints.confirmBooking, () => ({
    ...lists.applications[0],
    confirmedAt: inMinutes(0),
  }));
  await user.press(button("I'll be there"));
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(hasButton("I'll be there")).toBe(false);
});

it('gives a new person their first steps, and ticks off those done', async () => {
  const { user } = await renderApp({
    lists: {
      qualifications: [
        aQualification({ name: 'Right to work', requiredOfEveryone: true }),
        aQualification(),
      ],
      availability: [aSlot()],
    },
  });
  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect(hasButton(/Set your usual week/)).toBe(false);
  await user.press(button(/Upload: Right to work/));
  expect(screen.getByRole('radio', { name: 'Right to work' })).toBeChecked();
});

it('points someone who has worked to an offer, and to a required document that they lack', async () => {
  const offered = aShift(inHours(100));
  const { shifts, applications } = bookedOn(aShift(inHours(72)));
  const { user } = await renderApp({
    lists: {
      applications,
      shifts: [...shifts, offered],
      offers: [anOffer({ shiftId: offered.id })],
      qualifications: [aQualification({ requiredOfEveryone: true })],
    },
  });
  expect(screen.queryByText('Get ready to work')).toBeNull();
  expect(button(/SIA licence/)).toHaveTextContent(/needs it to book you/);
  await user.press(button(/A shift is offered to you/));
  expect(button('Accept Gallery opening')).toBeEnabled();
});

describe('reminders', () => {
  const lists = bookedOn(aShift(inHours(72)));
  const unasked = ({ phone }) => (phone.permissions.notifications = 'askable');

  it('are not offered before there is a shift to be reminded of', async () => {
    await renderApp({ arrange: unasked });
    expect(hasButton(/Turn on shift reminders/)).toBe(false);
  });

  it('are set once the reason has been read and the prompt answered', async () => {
    const { user, phone } = await renderApp({ lists, arrange: unasked });
    await user.press(button(/Turn on shift reminders/));
    expect(phone.permissions.notifications).toBe('askable');

    await user.press(button('Continue'));
    await pass(2000);
    expect(phone.reminders).toHaveLength(2);
    expect(hasButton(/Turn on shift reminders|Continue/)).toBe(false);
  });

  it('open their shift when tapped', async () => {
    const { phone } = await renderApp({ at: 'open', lists });
    act(() => phone.tapReminder(lists.shifts[0].id));
    await pass(500);
    expect(button('Get directions')).toBeOnTheScreen();
  });
});
