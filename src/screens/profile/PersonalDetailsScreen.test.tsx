import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { pick } from '../../../test/screens/picker';
import { profile } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

async function openDetails() {
  const { user, server, phone } = await renderApp({
    at: 'profile/details',
    arrange(world) {
      world.server.profile = {
        ...profile,
        bankLast4: '4821',
        dateOfBirth: '1998-03-01',
      };
    },
  });
  return {
    server,
    phone,
    fill: (label: string, text: string) =>
      user.paste(screen.getByLabelText(label), text),
    async press(name: string) {
      await user.press(screen.getByRole('button', { name }));
      await pass(500);
    },
  };
}

it("shows the email and bank digits as the agency's to set", async () => {
  await openDetails();
  expect(screen.getByText(profile.email)).toBeOnTheScreen();
  expect(screen.getByText('Ending in 4821')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/maya@|4821/)).toBeNull();
});

it('sends only what changed, and then leaves without asking', async () => {
  const { server, fill, press } = await openDetails();
  expect(screen.getByText('1 Mar 1998')).toBeOnTheScreen();
  await fill('Phone', ' +44 7700 900123 ');
  await press('Clear Date of birth');
  await press('Save');
  expect(server.received(endpoints.editProfile)).toEqual([
    { phone: '+44 7700 900123', dateOfBirth: null },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Phone')).toBeNull();
});

it('puts each fault at its field, and sends nothing', async () => {
  const { server, fill, press } = await openDetails();
  await fill('First name', '  ');
  await fill('Phone', 'ask my sister');
  await pick('Date of birth', '2098-03-01');
  await press('Save');
  expect(screen.getByText(/cannot be in the future/)).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
  expect(server.received(endpoints.editProfile)).toEqual([]);
});

it('keeps what a failed save held, and asks before losing it', async () => {
  const { server, fill, press } = await openDetails();
  server.refuse(endpoints.editProfile, 'internal');
  await fill('Postcode', 'E8 3PH');
  await press('Save');
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('E8 3PH');
  await press('Back');
  await press('Discard');
  expect(screen.queryByLabelText('Postcode')).toBeNull();
});

it("asks before the other agency's notification drops what was typed", async () => {
  const { phone, fill, press } = await openDetails();
  async function tap() {
    await act(async () =>
      phone.tapNotification({ id: 'news', shiftId: null, slot: 'second' }),
    );
    await pass(500);
  }
  await fill('Address', '12 Canal Stre');
  await tap();
  await press('Keep editing');
  expect(screen.getByDisplayValue('12 Canal Stre')).toBeOnTheScreen();

  await tap();
  await press('Discard');
  expect(screen.queryByDisplayValue('12 Canal Stre')).toBeNull();
});
