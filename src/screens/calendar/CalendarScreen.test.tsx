import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { bookedOn, hasButton, inHours } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import {
  anApplication,
  aShift,
  someTimeOff,
} from '../../../test/screens/records';

const markedDays = () =>
  screen
    .getAllByRole('radio')
    .map(day => day.props.accessibilityLabel)
    .filter(label => label.includes(','));

it("marks bookings, applications, time off and open work on the agency's days", async () => {
  const afterMidnight = aShift(inHours(14.5));
  const overnight = aShift(inHours(24 * 2 + 12, 9));
  const weekend = aShift({ title: 'Festival', ...inHours(24 * 5, 31) });
  const applied = aShift(inHours(24 * 4));
  const cancelled = aShift({ ...inHours(24 * 14), status: 'cancelled' });
  const { shifts, applications } = bookedOn(
    afterMidnight,
    overnight,
    weekend,
    cancelled,
  );
  const { press, choose } = await openScreen({
    lists: {
      shifts: [
        ...shifts,
        applied,
        aShift(inHours(24 * 4)),
        aShift({ ...inHours(24 * 15), status: 'full' }),
      ],
      applications: [
        ...applications,
        anApplication({ shiftId: applied.id, status: 'applied' }),
      ],
      timeOff: [
        someTimeOff({ endDate: '2027-06-22', status: 'approved' }),
        someTimeOff({ startDate: '2027-06-24', status: 'rejected' }),
        someTimeOff({ startDate: '2027-06-30', endDate: '2027-07-01' }),
      ],
    },
  });
  await press('Month calendar');
  expect(markedDays()).toEqual([
    'Monday 14 June, today',
    'Tuesday 15 June, 1 booking',
    'Wednesday 16 June, 1 booking',
    'Friday 18 June, 1 application, 1 open shift',
    'Saturday 19 June, 1 booking',
    'Sunday 20 June, 1 booking',
    'Monday 21 June, time off',
    'Tuesday 22 June, time off',
    'Wednesday 30 June, time off requested',
  ]);

  await choose(/^Sunday 20/);
  expectText('Continues from Sat 19 Jun', 'Festival');
  await press('Next month');
  expectText('July 2027', '30 Jun – 1 Jul', 'Time off requested');
  expect(hasButton('Ask for this day off')).toBe(false);
  await press(/^Go to today/);
  expectText('Monday 14 June');
});

it('asks for a day off, unless it has passed', async () => {
  const { server, press, choose } = await openScreen({ at: 'calendar' });
  await choose(/^Sunday 13/);
  expect(hasButton('Ask for this day off')).toBe(false);
  await choose(/^Thursday 24/);
  await press('Ask for this day off');
  server.answer(endpoints.requestTimeOff, someTimeOff);
  await press('Send request');
  expect(server.received(endpoints.requestTimeOff)).toMatchObject([
    { startDate: '2027-06-24', endDate: '2027-06-24' },
  ]);
  expectText('24 Jun', 'Time off requested');
});

it('draws a few of 16,000 shifts, and keeps one in its place when it is applied for', async () => {
  const shifts = Array.from({ length: 16_000 }, (_, n) =>
    aShift({ title: `Gala ${n}`, ...inHours(1 + 24 * (n % 200)) }),
  );
  const { server, press } = await openScreen({
    at: 'calendar',
    lists: { shifts },
  });
  expect(markedDays()[0]).toBe('Monday 14 June, today, 80 open shifts');
  expect(screen.getAllByText(/^Gala/).length).toBeLessThan(10);

  server.answer(endpoints.apply, ({ shiftId }) =>
    anApplication({ shiftId, status: 'applied' }),
  );
  await press(/^Apply.*Gala 200$/);
  expect(markedDays()[0]).toMatch(/1 application, 79 open shifts$/);
  expect(screen.getAllByText(/^Gala/)[1]).toHaveTextContent('Gala 200');
  expect(hasButton(/^Withdraw/)).toBe(true);
});
