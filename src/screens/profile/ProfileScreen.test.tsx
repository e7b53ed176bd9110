import { endpoints } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { inMinutes, profile } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';
import { addExpenseOffline } from '../../../test/screens/unsent-work';

const button = (name: string | RegExp) =>
  screen.getAllByRole('button', { name }).at(-1);
const toggle = (name: string | RegExp) =>
  screen.queryByRole('switch', { name });

async function openProfile(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ at: 'profile', ...options });
  async function press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await app.user.press(button(name));
      await pass(500);
    }
  }
  return { ...app, press };
}

it('shows the person, their agency and the version', async () => {
  await openProfile();
  for (const text of ['Maya Okafor', 'Northlight Events', 'Callmark 1.0.0']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('keeps the chosen theme and language through a relaunch', async () => {
  const { user, server, press, relaunch } = await openProfile();
  server.answer(
    endpoints.editProfile,
    ({ language }) =>
      (server.profile = { ...profile, language, languageChosen: true }),
  );
  await press(/Theme/);
  await user.press(screen.getByRole('radio', { name: 'Dark' }));
  await press(/Language/);
  await user.press(screen.getByRole('radio', { name: 'Español' }));
  await relaunch();
  expect(button(/Tema/)).toHaveTextContent(/Oscuro/);
  expect(screen.getByText('Maya Okafor')).toHaveStyle({ color: '#FFFFFF' });
});

it('has a biometric switch only once something is enrolled', async () => {
  const { user, phone } = await openProfile();
  expect(toggle(/unlock/)).toBeNull();

  phone.biometry = 'face';
  await act(async () => phone.moveTo('foreground'));
  await user.press(toggle('Face unlock'));
  expect(toggle('Face unlock')).toBeChecked();
  expect(phone.vault.gated).toBe(true);
  await user.press(toggle('Face unlock'));
  expect(phone.vault.gated).toBe(false);
});

it('asks for the permission to turn reminders on, and leads to settings to turn them off', async () => {
  const app = await openProfile({
    arrange: ({ phone }) => (phone.permissions.notifications = 'askable'),
  });
  await app.user.press(toggle('Shift reminders'));
  await app.press('Continue');
  expect(toggle('Shift reminders')).toBeChecked();

  await app.user.press(toggle('Shift reminders'));
  await app.press('Open settings');
  expect(app.phone.settingsOpened).toBe(1);
});

it('subscribes to and shares one calendar link, though the sheet is closed between', async () => {
  const { phone, server, press } = await openProfile();
  server.answer(endpoints.createCalendarFeed, () => ({
    url: 'https://callmark.invalid/calendar/secret',
  }));
  await press('Calendar feed', 'Make a link', 'Add to calendar', 'Close');
  await press('Calendar feed', 'Share link');
  expect(phone.opened).toEqual([
    'webcal://callmark.invalid/calendar/secret',
    'share:https://callmark.invalid/calendar/secret',
  ]);
  expect(server.received(endpoints.createCalendarFeed)).toHaveLength(1);
});

it("sends Android to Google Calendar's website, and copies the link", async () => {
  const { phone, server, press } = await openProfile();
  phone.platform = 'android';
  server.answer(endpoints.createCalendarFeed, () => ({
    url: 'https://callmark.invalid/c',
  }));
  await press('Calendar feed', 'Make a link', 'Add to calendar', 'Copy link');
  expect(phone.opened).toEqual([
    'https://calendar.google.com/calendar/render?cid=webcal%3A%2F%2Fcallmark.invalid%2Fc',
    'copy:https://callmark.invalid/c',
  ]);
});

it('offers the alarm setting while reminders may come late', async () => {
  const { phone, press } = await openProfile();
  const comeBack = punctual =>
    act(async () => {
      phone.punctual = punctual;
      phone.moveTo('background');
      phone.moveTo('foreground');
    });
  await comeBack(false);
  await press(/Get reminders on time/);
  expect(phone.settingsOpened).toBe(1);
  await comeBack(true);
  expect(screen.queryByText('Get reminders on time')).toBeNull();
});

it("gives the system's bars and dialogs the chosen theme", async () => {
  const { phone, press, user } = await openProfile();
  await press(/^Theme/);
  await user.press(screen.getByRole('radio', { name: 'Light' }));
  expect(phone.theme).toBe('light');
});

it.each([
  ['Calendar feed', 'Make a link', endpoints.createCalendarFeed],
  ['Download my data', 'Save a copy', endpoints.exportData],
  ['Request data deletion', 'Request deletion', endpoints.requestDeletion],
])(
  'says why "%s" failed, and waits while offline',
  async (row, action, endpoint) => {
    const { phone, server, press } = await openProfile();
    server.refuse(endpoint, 'too_many');
    await press(row, action);
    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();

    act(() => phone.setOnline(false));
    expect(button(action)).toBeDisabled();
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  },
);

it('remembers when deletion was requested', async () => {
  const { server, press } = await openProfile();
  server.answer(endpoints.requestDeletion, () => ({
    ...profile,
    updatedAt: inMinutes(0),
    deletionRequestedAt: inMinutes(0),
  }));
  await press('Request data deletion');
  expect(
    screen.getByText(/been paid and 6 years have passed/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/trace of your name, email/)).toBeOnTheScreen();
  await press('Request deletion');
  expect(screen.getByText('Your agency will process this')).toBeOnTheScreen();
  await press('Stay signed in');
  expect(screen.getByText('Requested on 14 Jun 2027')).toBeOnTheScreen();
});

it('warns of unsent work before signing out, and keeps it', async () => {
  const { phone, press } = await openProfile({ earlier: addExpenseOffline });
  await press('Sign out');
  expect(screen.getByText('1 item not sent yet')).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(screen.getByText('Welcome to Callmark')).toBeOnTheScreen();
  expect(phone.keptFiles.size).toBe(1);
});

it('starts the next session at Shifts, whatever link launched the app', async () => {
  const { user, press } = await openProfile();
  await press('Sign out', 'Sign out');
  await user.paste(screen.getByLabelText('Email'), profile.email);
  await user.paste(screen.getByLabelText('Password'), 'a password');
  await press('Sign in');
  expect(screen.getByRole('tab', { name: 'Shifts' })).toBeSelected();
});

it('turns new-shift alerts off, and leaves them as they were when that fails', async () => {
  const { user, server } = await openProfile();
  await user.press(toggle(/New shift alerts/));
  expect(server.received(endpoints.editProfile)).toEqual([
    { newShiftAlerts: false },
  ]);
  expect(toggle(/New shift alerts/)).not.toBeChecked();

  server.refuse(endpoints.editProfile, 'internal');
  await user.press(toggle(/New shift alerts/));
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(toggle(/New shift alerts/)).not.toBeChecked();
});
