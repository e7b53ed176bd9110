import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { pick } from '../../../test/screens/picker';
import { aSlot, inMinutes } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const monday = aSlot();

async function show(availability = [monday]) {
  const app = await renderApp({
    at: 'availability',
    lists: { availability },
  });
  app.server.answer(endpoints.createSlot, aSlot);
  app.server.answer(endpoints.editSlot, changes => ({
    ...availability.find(({ weekday }) => weekday === changes.weekday),
    ...changes,
    updatedAt: inMinutes(1),
  }));
  app.server.answer(endpoints.deleteSlot);
  return {
    ...app,
    tick: name => app.user.press(screen.getByRole('checkbox', { name })),
    async press(name) {
      await app.user.press(button(name));
      await pass(100);
    },
  };
}

const week = () =>
  screen
    .queryAllByRole('button', { name: /: edit$/ })
    .map(({ props }) => props.accessibilityLabel.replace(': edit', ''));

it('adds hours to several days at once, reading an end at midnight as 24:00', async () => {
  const { press, tick } = await show();
  await press('Monday: add hours');
  await tick('Wed');
  await pick('From', '17:00');
  await pick('Until', '00:00');
  await press('Save');
  expect(week()).toEqual([
    'Monday 09:00–17:00',
    'Monday 17:00–24:00',
    'Wednesday 17:00–24:00',
  ]);
});

it('refuses an overlap on any of the days, names it, and saves nothing', async () => {
  const { press, tick, server } = await show();
  await press('Add hours');
  await press('Save');
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  await tick('Sat');
  await tick('Sun');
  await pick('From', '22:00');
  await pick('Until', '10:00');
  await press('Split at midnight');
  expect(screen.getByText(/overlaps.*Monday 09:00–17:00/s)).toBeOnTheScreen();
  expect(server.received(endpoints.createSlot)).toEqual([]);
});

it('splits an edited slot at midnight', async () => {
  const { press } = await show();
  await press(/^Monday 09:00/);
  await pick('Until', '02:00');
  expect(hasButton('Save')).toBe(false);
  await press('Split at midnight');
  expect(week()).toEqual(['Monday 09:00–24:00', 'Tuesday 00:00–02:00']);
});

it.each([
  ['its evening', /^Friday 22:00/, '21:00', '03:00'],
  ['its morning', /^Saturday 00:00/, '23:00', '05:00'],
])('edits both halves of a night from %s', async (_, half, start, end) => {
  const { press, user, server } = await show([
    aSlot({ weekday: 5, start: '22:00', end: '24:00' }),
    aSlot({ weekday: 6, start: '00:00', end: '04:00' }),
  ]);
  await press(half);
  await user.press(screen.getByRole('radio', { name: 'Fri' }));
  await pick('From', start);
  await pick('Until', end);
  await press('Split at midnight');
  expect(server.received(endpoints.editSlot)).toEqual([
    { weekday: 5, start, end: '24:00' },
    { weekday: 6, start: '00:00', end },
  ]);
});

it('does not take a whole day for the other half of a night', async () => {
  const { press } = await show([
    aSlot({ weekday: 5, start: '22:00', end: '24:00' }),
    aSlot({ weekday: 6, start: '00:00', end: '24:00' }),
  ]);
  await press(/^Friday 22:00/);
  await pick('Until', '03:00');
  await press('Split at midnight');
  expect(screen.getByText(/overlaps.*Saturday 00:00–24:00/s)).toBeOnTheScreen();
});

it('finishes a save that failed part-way, adding nothing twice', async () => {
  const { press, tick, server } = await show();
  server.answer(endpoints.createSlot, slot => {
    server.refuse(endpoints.createSlot, 'internal');
    return aSlot(slot);
  });
  await press('Tuesday: add hours');
  await tick('Wed');
  await press('Save');
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();

  server.answer(endpoints.createSlot, aSlot);
  await press('Save');
  expect(week()).toEqual([
    'Monday 09:00–17:00',
    'Tuesday 09:00–17:00',
    'Wednesday 09:00–17:00',
  ]);
});

it('deletes a slot, and then invites a first one', async () => {
  const { press } = await show();
  await press(/^Monday 09:00/);
  await press('Delete');
  expect(screen.getByText('When can you usually work?')).toBeOnTheScreen();
});

it('shows the week offline, and says why it cannot change', async () => {
  const { phone } = await show();
  await act(async () => phone.setOnline(false));
  expect(button(/^Monday 09:00/)).toBeDisabled();
  expect(button('Add hours')).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
