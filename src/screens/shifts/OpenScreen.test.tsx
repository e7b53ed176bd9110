import { endpoints } from '@callmark/contract';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import {
  anApplication,
  aShift,
  aSlot,
  inMinutes,
  someTimeOff,
} from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const shift = aShift({ ...inHours(8, 7), spots: 3, filled: 2 });
const APPLY = 'Apply for Gallery opening';
const WITHDRAW = 'Withdraw from Gallery opening';
const open = (lists = {}) =>
  renderApp({ at: 'open', lists: { shifts: [shift], ...lists } });

async function pull() {
  const control = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find(each => !isHiddenFromAccessibility(each));
  fireEvent(control, 'refresh');
  await pass(500);
}

it('shows a newly published shift, and all its terms, after a pull', async () => {
  const { server } = await open({ shifts: [] });
  server.lists.shifts = [shift];
  await pull();
  for (const words of [
    'Today',
    '18:00–01:00 (+1)',
    'The Lantern Rooms',
    'Waiter · 1 spot left',
    '£12.21 an hour',
    'About £85.47 before tax',
    'Shown in London time',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

it('applies once on a double tap, withdraws, and can apply again', async () => {
  const { user, server } = await open();
  const application = anApplication({ shiftId: shift.id, status: 'applied' });
  server.answer(endpoints.apply, () => application);
  server.answer(endpoints.withdrawApplication, () => ({
    ...application,
    status: 'withdrawn',
  }));

  await user.press(button(APPLY));
  await user.press(button(WITHDRAW));
  await pass(500);
  expect(screen.getByText('Applied')).toBeOnTheScreen();

  await user.press(button(WITHDRAW));
  await pass(500);
  expect(button(APPLY)).toBeEnabled();
});

it.each([
  [
    'This shift overlaps a shift that is already booked.',
    bookedOn(aShift({ title: 'Lunch', ...inHours(4) })),
  ],
  [
    'This shift overlaps approved time off.',
    {
      shifts: [],
      timeOff: [someTimeOff({ startDate: '2027-06-15', status: 'approved' })],
    },
  ],
])('refuses at once: %s', async (reason, lists) => {
  const { user, server } = await open({
    ...lists,
    shifts: [shift, ...lists.shifts],
  });
  await user.press(button(APPLY));
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(server.received(endpoints.apply)).toEqual([]);
});

it('keeps a shift that has just filled in view, with the reason', async () => {
  const { user, server } = await open();
  server.refuse(endpoints.apply, 'shift_full');
  server.lists.shifts = [{ ...shift, filled: 3, status: 'full' }];
  await user.press(button(APPLY));
  await pass(500);
  expect(screen.getByText('This shift is full.')).toBeOnTheScreen();
  expect(hasButton(APPLY)).toBe(false);
});

it('disables Apply offline, and says why', async () => {
  const { phone } = await open();
  act(() => phone.setOnline(false));
  await pass(1000);
  expect(button(APPLY)).toBeDisabled();
  expect(
    screen.getByText('Applying or withdrawing needs a connection'),
  ).toBeOnTheScreen();
});

it('hints at short rest and availability without barring the way', async () => {
  const lists = bookedOn(aShift(inHours(20)));
  await open({
    ...lists,
    shifts: [shift, ...lists.shifts],
    availability: [aSlot()],
  });
  expect(screen.getByText('Outside your availability')).toBeOnTheScreen();
  expect(screen.getByText('Leaves under 11 hours’ rest')).toBeOnTheScreen();
  expect(button(APPLY)).toBeEnabled();
});

it('filters by role and by dates', async () => {
  const fair = aShift({ title: 'Fair', role: 'Host', ...inHours(72) });
  const { user } = await open({ shifts: [shift, fair] });

  await user.press(button('Any role'));
  await user.press(screen.getByRole('radio', { name: /Host/ }));
  expect([hasButton(APPLY), hasButton('Apply for Fair')]).toEqual([
    false,
    true,
  ]);

  await user.press(button('Any date'));
  await user.press(button(/^Until/));
  fireEvent.changeText(screen.getByTestId('picker'), '2027-06-16');
  await user.press(button('No shifts match'));
  expect(screen.getByText('No shifts match your filters')).toBeOnTheScreen();

  await user.press(button('Show all shifts'));
  expect([hasButton(APPLY), hasButton('Apply for Fair')]).toEqual([true, true]);
});

it('says what became of each application', async () => {
  const cases = [
    ['Applied', {}, 'applied'],
    ['Waiting list', { status: 'full' }, 'applied'],
    ['Declined', {}, 'declined'],
    ['Booking cancelled', {}, 'cancelled'],
    ['Cancelled', { status: 'cancelled' }, 'cancelled'],
    ['Shift ended', inHours(-24), 'applied'],
  ];
  const shifts = cases.map(([, fields], index) =>
    aShift({ title: `Job ${index}`, ...inHours(72), ...fields }),
  );
  const applications = [
    anApplication({
      shiftId: shifts[0].id,
      status: 'withdrawn',
      createdAt: inMinutes(-90),
    }),
    ...cases.map(([, , status], index) =>
      anApplication({ shiftId: shifts[index].id, status }),
    ),
  ];
  const { user } = await renderApp({
    at: 'applications',
    lists: { shifts, applications },
  });
  cases
    .slice(0, -1)
    .forEach(([outcome], index) =>
      expect(button(new RegExp(`Job ${index}`))).toHaveTextContent(
        new RegExp(outcome),
      ),
    );

  await user.press(screen.getByRole('radio', { name: 'Past' }));
  expect(button(/Job 5/)).toHaveTextContent(/Shift ended/);
});

it.each(['open', 'shifts'])(
  'draws a few of 2,000 shifts on the %s tab, and redraws only one that changes',
  async at => {
    const shifts = Array.from({ length: 2000 }, (_, index) =>
      aShift({ title: `Job ${index}`, ...inHours(72 + index * 24) }),
    );
    const { server } = await renderApp({
      at,
      lists: at === 'open' ? { shifts } : bookedOn(...shifts),
    });
    // A row that renders again gives its title a new style array.
    const drawn = () =>
      screen.getAllByText(/^Job /).map(text => text.props.style);
    const before = drawn();
    expect(before.length).toBeLessThan(20);

    server.lists.shifts = shifts.map((each, index) =>
      index === 2 ? { ...each, venueName: 'Olympia' } : each,
    );
    await pull();
    await pass(20_000);
    expect(
      drawn().flatMap((style, index) => (style === before[index] ? [] : index)),
    ).toEqual([2]);
  },
);

it('lists later shifts as the end comes near, and counts them all from the start', async () => {
  const shifts = Array.from({ length: 130 }, (_, index) =>
    aShift(inHours(72 + index * 24)),
  );
  const { user } = await open({ shifts });
  const list = () =>
    screen.UNSAFE_getAllByType(FlatList).find(each => each.props.onEndReached);
  const listed = () => list().props.data.map(row => row.id);
  expect(listed().length).toBeLessThan(60);
  await user.press(button('Any date'));
  await user.press(await screen.findByText('Show 130 shifts'));

  for (let turn = 0; turn < 2; turn++) {
    fireEvent(list(), 'endReached');
    await pass(100);
  }
  expect(listed()).toEqual(shifts.map(({ id }) => id));
});
