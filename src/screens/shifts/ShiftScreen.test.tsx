import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import {
  aForm,
  anAttendance,
  aShift,
  inMinutes,
} from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

async function show(fields = {}, arrange?) {
  const shift = aShift(fields);
  const lists = bookedOn(shift);
  const app = await renderApp({ at: `shifts/${shift.id}`, lists, arrange });
  return { ...app, booking: lists.applications[0] };
}

it('opens directions, the contact and the WhatsApp group outside the app', async () => {
  const { user, phone } = await show({
    whatsappLink: 'https://chat.whatsapp.com/crew',
    contactName: 'Priya',
    contactPhone: '+44 (0)20 7946-0123',
  });
  await user.press(button('Get directions'));
  await user.press(button(/Call Priya/));
  await user.press(button('Join WhatsApp group'));
  expect(phone.opened).toEqual([
    'directions:51.5,-0.12',
    'tel:+442079460123',
    'https://chat.whatsapp.com/crew',
  ]);
});

it.each([
  ['open', 1],
  ['cancelled', 0],
])(
  'lists forms to come only if the shift can still be booked (%s)',
  async (status, times) => {
    const form = aForm();
    const shift = aShift({ status, formIds: [form.id] });
    await renderApp({
      at: `shifts/${shift.id}`,
      lists: { shifts: [shift], forms: [form] },
    });
    expect(screen.getByText(shift.title)).toBeOnTheScreen();
    expect(screen.queryAllByText(/once you are booked/)).toHaveLength(times);
  },
);

it('offers no group without a link', async () => {
  await show();
  expect(hasButton('Join WhatsApp group')).toBe(false);
});

it("marks an end on the next day, and names a zone that is not the phone's", async () => {
  await show(inHours(12, 8));
  for (const words of [
    '22:00',
    '06:00',
    'Ends next day',
    'Tue 15 Jun',
    'Shown in London time',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

it('names no zone on a phone whose clock agrees', async () => {
  await show({}, ({ phone }) => (phone.timeZone = 'Europe/Dublin'));
  expect(screen.queryByText(/London time/)).toBeNull();
});

it.each([
  [
    25,
    /cancels your booking at once/,
    'Cancel my booking',
    'cancelled',
    'Booking cancelled',
  ],
  [23, /only a request/, 'Send request', 'booked', 'Asked to drop out'],
])(
  'says what dropping out %i hours ahead will do, then does it',
  async (hours, warning, action, status, outcome) => {
    const { user, server, booking } = await show(inHours(hours));
    const released = { ...booking, status, releaseRequestedAt: inMinutes(0) };
    server.answer(endpoints.releaseBooking, () => released);

    await user.press(button("Can't make it"));
    expect(screen.getByText(warning)).toBeOnTheScreen();
    await user.paste(screen.getByLabelText('Reason'), 'Exam');
    server.lists.applications = [released];
    await user.press(button(action));
    await pass(500);

    expect(server.received(endpoints.releaseBooking)).toEqual([
      { reason: 'Exam', requestOnly: status === 'booked' },
    ]);
    expect(screen.getByText(outcome)).toBeOnTheScreen();
    expect(hasButton("Can't make it")).toBe(false);
  },
);

it('gives a receipt of what was recorded, and why it was flagged', async () => {
  const shift = aShift(inHours(-6));
  const record = anAttendance({
    shiftId: shift.id,
    checkInAt: inMinutes(-370),
    checkInDistanceM: 1240,
    checkOutAt: inMinutes(-55),
    hours: '5.25',
    flagged: true,
    flagReasons: ['distance', 'clock'],
  });
  await renderApp({
    at: `shifts/${shift.id}`,
    lists: { ...bookedOn(shift), attendance: [record] },
  });
  for (const words of [
    'Checked in at 03:50',
    'Checked out at 09:05',
    '5 h 15 min clocked',
    /1.2 km from the venue, outside its 300 m radius. Your phone’s clock/,
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(hasButton(/^Check (in|out)/)).toBe(false);
});

it.each(['shifts/unknown', 'shifts/constructor', 'shifts/unknown/check/in'])(
  'says that there is no shift at %s',
  async at => {
    await renderApp({ at });
    expect(screen.getByText('This shift is not available')).toBeOnTheScreen();
  },
);

it('gives the year of a shift in another, and the day before when check-in opens then', async () => {
  const shift = aShift({
    callTime: '2028-02-01T00:30:00.000Z',
    endTime: '2028-02-01T06:00:00.000Z',
  });
  await renderApp({ at: `shifts/${shift.id}`, lists: bookedOn(shift) });
  expect(screen.getByText('Tue 1 Feb 2028')).toBeOnTheScreen();
  expect(
    screen.getByText('Check-in opens at 23:30 on Mon 31 Jan 2028'),
  ).toBeOnTheScreen();
});
