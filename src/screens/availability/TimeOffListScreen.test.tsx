import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import { pick } from '../../../test/screens/picker';
import { aShift, someTimeOff } from '../../../test/screens/records';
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
  expect(screen.getByText('15 Jun – 16 Jun')).toBeOnTheScreen();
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
