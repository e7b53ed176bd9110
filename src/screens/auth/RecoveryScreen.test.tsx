import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { agency, anExpense } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';
import { addExpenseOffline } from '../../../test/screens/unsent-work';

/** A zone that the phone has never heard of makes rendering throw. */
async function crash() {
  const app = await renderApp({
    at: 'profile/details',
    earlier: addExpenseOffline,
  });
  const log = jest.spyOn(console, 'error').mockImplementation();
  app.server.refuse(endpoints.createExpense, 'unavailable');
  app.server.agency = { ...agency, timezone: 'Mars/Olympus_Mons' };
  act(() => app.phone.setOnline(true));
  await pass(500);
  log.mockRestore();
  return app;
}

it('reports the crash, and goes on sending what was waiting', async () => {
  const { phone, server } = await crash();
  expect(String(phone.crashes)).toMatch(/RangeError/);
  expect(phone.keptFiles.size).toBe(1);

  server.answer(endpoints.createExpense, ({ id }) => anExpense({ id }));
  await pass(10_000);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.keptFiles.size).toBe(0);
});

it('tries again at Shifts, not at the link that led to the crash', async () => {
  const { user, phone, server } = await crash();
  server.agency = agency;
  act(() => phone.moveTo('foreground'));
  await pass(500);
  await user.press(screen.getByRole('button', { name: 'Try again' }));
  await pass(500);
  expect(screen.getByRole('tab', { name: 'Shifts' })).toBeSelected();
});

it('offers signing out, warning of unsent work and keeping it', async () => {
  const { user, phone } = await crash();
  expect(screen.getByText('1 item not sent yet')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: /Sign out/ }));
  await pass(500);
  expect(screen.getByText('Welcome to Callmark')).toBeOnTheScreen();
  expect(phone.keptFiles.size).toBe(1);
});
