import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { bookedOn, button, hasButton } from '../../../test/screens/bookings';
import { anAttendance, aShift } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

async function arrive({ location, ...others }) {
  const shift = aShift();
  const app = await renderApp({
    at: `shifts/${shift.id}/check/in`,
    lists: bookedOn(shift),
    arrange({ phone, server }) {
      Object.assign(phone, others).permissions.location = location;
      server.answer(endpoints.checkIn, () =>
        anAttendance({ shiftId: shift.id }),
      );
    },
  });
  await pass(500);
  return app;
}

it('offers only Continue before the first prompt on iOS, and a way out after a refusal', async () => {
  const { user } = await arrive({
    platform: 'ios',
    location: 'askable',
    permissionAnswer: 'blocked',
  });
  expect([hasButton('Not now'), hasButton('Close')]).toEqual([false, false]);
  await user.press(button('Continue'));
  expect([hasButton('Not now'), hasButton('Open settings')]).toEqual([
    true,
    true,
  ]);
});

it('can be put off on Android', async () => {
  await arrive({ platform: 'android', location: 'askable' });
  expect(hasButton('Not now')).toBe(true);
});

it('does not stand in the way of an iPhone with Location Services off', async () => {
  const { user, server } = await arrive({
    platform: 'ios',
    location: 'switched_off',
    located: { outcome: 'off' },
  });
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  await user.press(button(/check in/i));
  await pass(500);
  expect(server.received(endpoints.checkIn)).toMatchObject([{ lat: null }]);
});
