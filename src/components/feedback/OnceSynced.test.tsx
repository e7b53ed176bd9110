import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { button } from '../../../test/screens/bookings';
import { renderApp } from '../../../test/screens/render-app';

it('does not call a list empty before it has ever been fetched', async () => {
  const { server, user } = await renderApp({
    arrange: world => world.server.refuse(endpoints.sync, 'unavailable'),
  });
  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
  expect(screen.queryByText(/No booked shifts/)).toBeNull();

  const tries = server.received(endpoints.sync).length;
  await user.press(button('Try again'));
  expect(server.received(endpoints.sync).length).toBeGreaterThan(tries);
});
