import { act, screen } from '@testing-library/react-native';
import { pass, renderApp } from '../../test/screens/render-app';

it('has four tabs, and opens on Shifts', async () => {
  const { user } = await renderApp();
  expect(screen.getAllByRole('tab')).toHaveLength(4);
  expect(screen.getByRole('tab', { name: 'Shifts' })).toBeSelected();

  await user.press(screen.getByRole('tab', { name: 'Pay' }));
  expect(screen.getByRole('tab', { name: 'Pay' })).toBeSelected();
});

it("says when it last updated, by the agency's clock, once offline", async () => {
  const { phone } = await renderApp({ at: 'open' });
  act(() => phone.setOnline(false));
  await pass(1000);
  expect(screen.getByText('Offline — last updated 10:00')).toBeOnTheScreen();
});

it("speaks the phone's language", async () => {
  await renderApp({ arrange: ({ phone }) => (phone.languages = ['es-MX']) });
  expect(screen.getByRole('tab', { name: 'Turnos' })).toBeOnTheScreen();
});
