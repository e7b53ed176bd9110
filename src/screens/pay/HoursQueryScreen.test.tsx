import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { pick } from '../../../test/screens/picker';
import { anHoursQuery } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';
import { listsOf, NO_CHECK_OUT, workOn } from '../../../test/screens/work';

async function query(work = workOn('2027-06-12', NO_CHECK_OUT)) {
  const app = await renderApp({
    at: `shifts/${work.shiftId}`,
    lists: listsOf(work),
  });
  app.server.answer(endpoints.queryHours, anHoursQuery);
  await app.user.press(button('Query my hours'));
  return {
    ...app,
    async send() {
      await app.user.press(button('Send query'));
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
  expect(screen.getByText('14.00 h × £12.21, before tax')).toBeOnTheScreen();
  expect(screen.getByText('£170.94')).toBeOnTheScreen();

  expect(await send()).toMatchObject([
    {
      startAt: '2027-06-12T09:00:00.000Z',
      endAt: '2027-06-12T23:30:00.000Z',
      breakMin: 30,
    },
  ]);
  expect(screen.getByText('Query open')).toBeOnTheScreen();
  expect(hasButton('Query my hours')).toBe(false);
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

it('starts from the time of a check-in that was refused', async () => {
  const work = workOn('2027-06-14', null, {
    callTime: '2027-06-14T08:00:00.000Z',
  });
  await renderApp({
    at: `shifts/${work.shiftId}/hours`,
    lists: listsOf(work),
    arrange: ({ server }) => server.refuse(endpoints.checkIn, 'outside_window'),
    earlier: async ({ outbox, device }, phone) =>
      outbox.checkIn({
        shiftId: work.shiftId,
        fix: null,
        photo: await device.files.keep(phone.temporaryFile()),
      }),
  });
  expect(screen.getByText('No check-in on record')).toBeOnTheScreen();
  expect(hasButton('Started at: 10:00')).toBe(true);
});

it('cannot be sent offline, and says why', async () => {
  const { phone } = await query();
  await act(async () => phone.setOnline(false));
  expect(button('Send query')).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

it('shows clocked and payable hours on the shift, and how each query ended', async () => {
  const work = workOn('2027-06-12');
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
    '7.33 h',
    '£97.68',
    'Query approved',
    'Query rejected',
    'The bar shut at six.',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('8.00 h')).toHaveLength(2);
});

it.each([
  ['offers someone who was booked a', '2027-06-01T09:00:00.000Z'],
  ['offers a mere applicant no', null],
])('%s query about a cancelled shift', async (_, bookedAt) => {
  const work = workOn('2027-06-12', null, { status: 'cancelled' });
  Object.assign(work.application, { status: 'cancelled', bookedAt });
  await renderApp({ at: `shifts/${work.shiftId}`, lists: listsOf(work) });
  expect(hasButton('Query my hours')).toBe(bookedAt !== null);
});

it('takes no query about a shift that has not begun', async () => {
  const work = workOn('2027-06-20', null);
  await renderApp({ at: `shifts/${work.shiftId}/hours`, lists: listsOf(work) });
  expect(screen.getByText('This shift has not begun yet.')).toBeOnTheScreen();
});
