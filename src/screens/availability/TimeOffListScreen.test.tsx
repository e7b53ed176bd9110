import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import { pick } from '../../../test/screens/picker';
import { aShift, inMinutes, someTimeOff } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

it('warns of a booking that runs into the first day, and still sends the request', async () => {
  const { user, server } = await renderApp({
    at: 'time-off',
    lists: bookedOn(aShift(inHours(12, 8))),
  });
  server.answer(endpoints.requestTimeOff, someTimeOff);
  expect(screen.getByText('No time off planned')).toBeOnTheScreen();
  await user.press(button('Request time off'));
  await pick('Start date', '2027-06-16');
  expect(screen.queryByText(/You are booked/)).toBeNull();
  await pick('Start date', '2027-06-15');
  expect(screen.getByText(/You are booked on a shift/)).toBeOnTheScreen();

  await user.press(button('Send request'));
  await pass(500);
  expect(screen.getByText('15 Jun')).toBeOnTheScreen();
  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

it('needs both dates, in order', async () => {
  const { user, server } = await renderApp({ at: 'time-off/request' });
  await user.press(button('Send request'));
  expect(screen.getAllByText('This is required.')).toHaveLength(2);
  await pick('Start date', '2027-06-20');
  await pick('End date', '2027-06-19');
  await user.press(button('Send request'));
  expect(screen.getByText(/cannot be before the start/)).toBeOnTheScreen();
  expect(server.received(endpoints.requestTimeOff)).toEqual([]);
});

it('deletes only what is still a request', async () => {
  const approved = someTimeOff({
    status: 'approved',
    startDate: '2027-07-01',
    endDate: '2027-07-01',
  });
  const { user, server } = await renderApp({
    at: 'time-off',
    lists: { timeOff: [someTimeOff(), approved] },
  });
  server.answer(endpoints.deleteTimeOff);
  expect(hasButton('Delete the request for 1 Jul')).toBe(false);
  await user.press(button('Delete the request for 21 Jun – 25 Jun'));
  await user.press(button('Delete request'));
  await pass(100);
  expect(screen.queryByText('21 Jun – 25 Jun')).toBeNull();
  expect(screen.getByText('Approved')).toBeOnTheScreen();
});

it('moves a filled-in end with the start, and leaves a chosen one', async () => {
  await renderApp({ at: 'time-off/request' });
  await pick('Start date', '2027-08-10');
  await pick('Start date', '2027-07-10');
  expect(screen.getByText('1 day')).toBeOnTheScreen();
  await pick('End date', '2027-07-12');
  await pick('Start date', '2027-07-09');
  expect(screen.getByText('4 days')).toBeOnTheScreen();
});

it('refuses days that were already asked for, naming them, before sending', async () => {
  const { user, server } = await renderApp({
    at: 'time-off/request',
    lists: { timeOff: [someTimeOff()] },
  });
  await pick('Start date', '2027-06-25');
  await user.press(button('Send request'));
  expect(screen.getByText('21 Jun – 25 Jun · Requested')).toBeOnTheScreen();
  expect(server.received(endpoints.requestTimeOff)).toEqual([]);
  await pick('Start date', '2027-06-26');
  expect(screen.queryByText(/Requested/)).toBeNull();
});

it('asks before sending days that are wholly in the past', async () => {
  const { user, server } = await renderApp({ at: 'time-off/request' });
  server.answer(endpoints.requestTimeOff, someTimeOff);
  await pick('Start date', '2027-06-13');
  await user.press(button('Send request'));
  expect(server.received(endpoints.requestTimeOff)).toEqual([]);
  await user.press(button('Send anyway'));
  await pass(500);
  expect(server.received(endpoints.requestTimeOff)).toHaveLength(1);
});

it('asks to take back approved days that are not over', async () => {
  const approved = someTimeOff({ status: 'approved' });
  const past = someTimeOff({
    status: 'approved',
    startDate: '2027-06-01',
    endDate: '2027-06-13',
  });
  const { user, server } = await renderApp({
    at: 'time-off',
    lists: { timeOff: [approved, past] },
  });
  server.answer(endpoints.requestTakeBack, () => ({
    ...approved,
    takeBackRequestedAt: inMinutes(0),
    updatedAt: inMinutes(0),
  }));
  await user.press(button(/^Ask to take it back/));
  await user.press(button('Send request'));
  await pass(100);
  expect(screen.getByText(/You asked to take this back/)).toBeOnTheScreen();
  expect(hasButton(/^Ask to take it back/)).toBe(false);
});
