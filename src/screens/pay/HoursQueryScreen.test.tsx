import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { pick } from '../../../test/screens/picker';
import { anHoursQuery } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';
import {
  listsOf,
  NO_CHECK_OUT,
  reviewedAs,
  withSheet,
  workOn,
} from '../../../test/screens/work';

const ANY_QUERY = /^(Query my hours|Enter my hours|Enter finish time)$/;

async function query(work = workOn('2027-06-12', NO_CHECK_OUT)) {
  const app = await renderApp({
    at: `shifts/${work.shiftId}`,
    lists: listsOf(work),
  });
  app.server.answer(endpoints.queryHours, anHoursQuery);
  await app.user.press(button(ANY_QUERY));
  return {
    ...app,
    async send() {
      await app.user.press(button(/^Send /));
      await pass(500);
      return app.server.received(endpoints.queryHours);
    },
  };
}

const breakField = () => screen.getByLabelText('Unpaid break, in minutes');

it("sends an end past midnight in the agency's zone, having shown what it comes to", async () => {
  const { user, send } = await query();
  await pick('Finished at', '00:30');
  await user.type(breakField(), '30');
  expect(hasButton('End date: 13 Jun 2027')).toBe(true);
  expect(
    screen.getByText(/^Estimated for 14 h of paid time/),
  ).toBeOnTheScreen();
  expect(screen.getByText('£170.94')).toBeOnTheScreen();

  expect(await send()).toMatchObject([
    {
      startAt: '2027-06-12T09:00:00.000Z',
      endAt: '2027-06-12T23:30:00.000Z',
      breakMin: 30,
    },
  ]);
  expect(screen.getByText('Query open')).toBeOnTheScreen();
  expect(hasButton(ANY_QUERY)).toBe(false);
});

it('shows no difference until something is changed, whatever the seconds and the overtime', async () => {
  const times = {
    checkInAt: '2027-06-12T09:00:05.000Z',
    checkOutAt: '2027-06-12T16:20:55.000Z',
  };
  const work = workOn('2027-06-12', times, { breakMin: 20 });
  const { send } = await query(withSheet(work, { total: '100.00' }));
  expect(screen.getByRole('status')).toHaveTextContent(
    /£100.00.*The same as now/,
  );

  await pick('Finished at', '18:20');
  expect(screen.getByRole('status')).toHaveTextContent(
    /£112.09.*£12.09 more than now/,
  );
  await pick('Finished at', '17:20');
  expect(await send()).toMatchObject([
    { startAt: times.checkInAt, endAt: times.checkOutAt, breakMin: 20 },
  ]);
});

it('asks which is meant of a time that the clocks showed twice', async () => {
  const { user, send } = await query(
    workOn('2026-10-24', null, {
      callTime: '2026-10-24T19:00:00.000Z',
      endTime: '2026-10-24T23:00:00.000Z',
    }),
  );
  await pick('Finished at', '01:30');
  await user.press(screen.getByRole('radio', { name: 'After the change' }));
  expect(await send()).toMatchObject([{ endAt: '2026-10-25T01:30:00.000Z' }]);
});

it.each([
  ['0.5', 'Enter whole minutes, such as 30.'],
  ['440', 'The break must be shorter than the time worked.'],
])('refuses a break of %s', async (typed, message) => {
  const { user, send } = await query();
  await user.type(breakField(), typed);
  expect(await send()).toEqual([]);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each([
  ['2027-06-11', 'The end must be after the start.'],
  ['2027-06-15', 'The time cannot be in the future.'],
])('refuses an end on %s', async (day, message) => {
  const { send } = await query();
  await pick('End date', day);
  expect(await send()).toEqual([]);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('drops the fault at the end once the start is mended', async () => {
  const { send } = await query();
  await pick('Started at', '18:00');
  await send();
  expect(screen.getByText(/must be after the start/)).toBeOnTheScreen();
  await pick('Started at', '09:30');
  expect(screen.queryByText(/must be after the start/)).toBeNull();
});

it('claims hours that were clocked on a shift since moved to next week', async () => {
  const work = workOn('2027-06-21', null);
  const { user, server } = await renderApp({
    at: `shifts/${work.shiftId}`,
    lists: listsOf(work),
    arrange: world => world.server.refuse(endpoints.checkIn, 'outside_window'),
    earlier: async ({ outbox, device }, phone) =>
      outbox.checkIn({
        shiftId: work.shiftId,
        fix: null,
        photo: await device.files.keep(phone.temporaryFile()),
      }),
  });
  jest.setSystemTime(new Date('2027-06-14T19:00Z'));
  await user.press(button('Enter my hours'));
  expect(screen.getByText('No check-in on record')).toBeOnTheScreen();
  await pick('Finished at', '16:00');
  await user.press(button('Send to my agency'));
  await pass(500);
  expect(server.received(endpoints.queryHours)).toMatchObject([
    { startAt: '2027-06-14T09:00:00.000Z', endAt: '2027-06-14T15:00:00.000Z' },
  ]);
});

it('cannot be sent offline, and says why', async () => {
  const { phone } = await query();
  await act(async () => phone.setOnline(false));
  expect(button('Send to my agency')).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

it('shows clocked and payable hours on the shift, and how each query ended', async () => {
  const work = withSheet(reviewedAs(workOn('2027-06-12'), '8.00'), {
    decidedBy: 'query',
  });
  const { shiftId } = work;
  const reviewedAt = '2027-06-13T09:00:00.000Z';
  await renderApp({
    at: `shifts/${shiftId}`,
    lists: {
      ...listsOf(work),
      hoursQueries: [
        anHoursQuery({
          shiftId,
          reviewedAt,
          status: 'rejected',
          reviewerNote: 'The bar shut at six.',
        }),
        anHoursQuery({
          shiftId,
          reviewedAt,
          status: 'approved',
          hours: '8.00',
        }),
      ],
    },
  });
  for (const words of [
    '7 h 20 min clocked',
    'Your times, as approved',
    '+40 min',
    '8.00 h × £12.21',
    'Query approved',
    'Query rejected',
    'The bar shut at six.',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('8 h')).toHaveLength(2);
});

it.each([
  ['offers someone who was booked a', '2027-06-01T09:00:00.000Z'],
  ['offers a mere applicant no', null],
])('%s query about a cancelled shift', async (_, bookedAt) => {
  const work = workOn('2027-06-12', null, { status: 'cancelled' });
  Object.assign(work.application, { status: 'cancelled', bookedAt });
  await renderApp({ at: `shifts/${work.shiftId}`, lists: listsOf(work) });
  expect(hasButton('Enter my hours')).toBe(bookedAt !== null);
});

it('takes no query about a shift that has not begun', async () => {
  const work = workOn('2027-06-20', null);
  await renderApp({ at: `shifts/${work.shiftId}/hours`, lists: listsOf(work) });
  expect(screen.getByText('This shift has not begun yet.')).toBeOnTheScreen();
});
