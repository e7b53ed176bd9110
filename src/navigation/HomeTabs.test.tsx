import { act, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { bookedOn, button, inHours } from '../../test/screens/bookings';
import { aShift } from '../../test/screens/records';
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

it.each([
  ['Shifts', FlatList, 'scrollToOffset'],
  ['Open', FlatList, 'scrollToOffset'],
  ['Pay', ScrollView, 'scrollTo'],
  ['Profile', ScrollView, 'scrollTo'],
])(
  'scrolls %s to its top when its tab is tapped again',
  async (name, view, method) => {
    const { user } = await renderApp({ at: name === 'Open' ? 'pay' : 'open' });
    const scroll = jest.spyOn(view.prototype, method as never).mockClear();
    for (const scrolls of [0, 1]) {
      await user.press(screen.getByRole('tab', { name }));
      await pass(500);
      expect(scroll).toHaveBeenCalledTimes(scrolls);
    }
  },
);

it.each([
  ['Find', []],
  ['Next', [aShift(inHours(48))]],
])('labels the idle centre button %s', async (label, shifts) => {
  await renderApp({ lists: bookedOn(...shifts) });
  expect(button(/^(Find a|See your next) shift/)).toHaveTextContent(label);
});
