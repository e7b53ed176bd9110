import { endpoints, MINUTE_MS } from '@callmark/contract';
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { bookedOn } from '../../../test/screens/bookings';
import { anExpense, aShift, profile } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const button = (name: string) => screen.getByRole('button', { name });
const passwordField = () => screen.queryByLabelText('Password');
const personal = () => screen.queryAllByText(/maya|northlight/i);

async function reachOffer() {
  const app = await renderApp({
    at: 'profile/details',
    signedIn: false,
    arrange: ({ phone }) => (phone.biometry = 'fingerprint'),
  });
  await app.user.paste(screen.getByLabelText('Email'), profile.email);
  await app.user.paste(passwordField(), 'a password');
  await app.user.press(button('Sign in'));
  await pass(500);
  return app;
}

async function withUnlockOn() {
  const app = await reachOffer();
  await app.user.press(button('Turn on'));
  return {
    ...app,
    async leaveFor(minutes: number) {
      await act(async () => app.phone.moveTo('background'));
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      await act(async () => app.phone.moveTo('foreground'));
      await pass(500);
    },
  };
}

it('never locks when the offer is declined', async () => {
  const { user, phone, relaunch } = await reachOffer();
  await user.press(button('Not now'));
  await relaunch();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
  expect(phone.prompts).toBe(0);
});

it('prompts once on launch, and opens where it was asked to', async () => {
  const { phone, relaunch } = await withUnlockOn();
  await relaunch();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
  expect(phone.prompts).toBe(1);
});

it.each(['cancelled', 'locked_out'] as const)(
  'asks for the password, showing nothing personal, when the prompt is %s',
  async answer => {
    const { phone, relaunch } = await withUnlockOn();
    expect(personal()).not.toHaveLength(0);
    phone.promptAnswer = answer;
    await relaunch();
    expect(passwordField()).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
    expect(personal()).toHaveLength(0);
    expect(phone.prompts).toBe(1);
  },
);

it('gives way to the password at the third failure, and not before', async () => {
  const { user, phone, relaunch } = await withUnlockOn();
  phone.promptAnswer = 'failed';
  await relaunch();
  await user.press(button('Unlock with your fingerprint'));
  expect(passwordField()).toBeNull();
  await user.press(button('Unlock with your fingerprint'));
  expect(passwordField()).toBeOnTheScreen();
});

it('covers the app while it is away', async () => {
  const { phone } = await withUnlockOn();
  await act(async () => phone.moveTo('background'));
  expect(screen.getByTestId('cover')).toBeOnTheScreen();
  await act(async () => phone.moveTo('foreground'));
  expect(screen.queryByTestId('cover')).toBeNull();
});

it('covers an open sheet too, which is a window of its own', async () => {
  const { user, phone } = await withUnlockOn();
  await user.paste(screen.getByLabelText('Address'), '12 Canal Stre');
  await user.press(button('Back'));
  const sheet = within(screen.getByLabelText('Discard your changes?'));
  await act(async () => phone.moveTo('background'));
  expect(sheet.getByTestId('cover')).toBeOnTheScreen();
  await act(async () => phone.moveTo('foreground'));
  expect(sheet.queryByTestId('cover')).toBeNull();
});

it('keeps a sheet up, covered, until the system sheet over it has closed', async () => {
  const { user, phone, leaveFor } = await withUnlockOn();
  await user.paste(screen.getByLabelText('Address'), '12 Canal Stre');
  await user.press(button('Back'));
  const sheet = () =>
    screen.queryByLabelText('Discard your changes?', {
      includeHiddenElements: true,
    });
  let close;
  act(() => {
    void phone.systemSheets.track(new Promise(resolve => (close = resolve)));
  });
  phone.promptAnswer = 'failed';
  await leaveFor(6);
  expect(
    within(sheet()).getByTestId('cover', { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await act(async () => close());
  expect(sheet()).toBeNull();
});

it('fetches, once unlocked, a picture that it could not ask for behind the lock', async () => {
  const expense = anExpense({ createdAt: '2027-01-04T09:00:00.000Z' });
  const { user, phone, server } = await renderApp({
    at: `expenses/${expense.id}`,
    lists: { expenses: [expense] },
    arrange: world =>
      Object.assign(world.phone, { biometry: 'face', promptAnswer: 'failed' }),
    earlier: ({ unlock }) => unlock.setEnabled(true),
  });
  expect(server.received(endpoints.getMedia)).toHaveLength(0);
  phone.promptAnswer = 'pass';
  await user.press(button('Unlock with your face'));
  await pass(500);
  expect(server.received(endpoints.getMedia)).toHaveLength(1);
});

it('locks after five minutes away, drops the keyboard, and keeps the typing through the password', async () => {
  const { user, phone, leaveFor } = await withUnlockOn();
  await user.paste(screen.getByLabelText('Address'), '12 Canal Stre');
  await leaveFor(4);
  expect(phone.prompts).toBe(0);

  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  phone.promptAnswer = 'cancelled';
  await leaveFor(5);
  expect(dismiss).toHaveBeenCalled();
  expect(screen.queryByLabelText('Address')).toBeNull();

  await user.paste(screen.getByLabelText('Email'), profile.email);
  await user.type(passwordField(), 'pw', { submitEditing: true });
  await pass(500);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Canal Stre');
});

it('hides the screens on iOS without `display: none`, which would destroy their views and pop the stack', async () => {
  const { phone, leaveFor } = await withUnlockOn();
  phone.promptAnswer = 'failed';
  await leaveFor(5);
  const field = screen.getByLabelText('Address', {
    includeHiddenElements: true,
  });
  expect(field).not.toBeVisible();
  for (let view = field; view; view = view.parent) {
    expect(StyleSheet.flatten(view.props.style)?.display).not.toBe('none');
  }
});

it('mounts no map behind the lock', async () => {
  const shift = aShift();
  const { user, phone } = await renderApp({
    lists: bookedOn(shift),
    arrange: world =>
      Object.assign(world.phone, { biometry: 'face', promptAnswer: 'failed' }),
    earlier: ({ unlock }) => unlock.setEnabled(true),
  });
  const map = () =>
    screen.queryByLabelText(/^Map/, { includeHiddenElements: true });
  expect(map()).toBeNull();
  phone.promptAnswer = 'pass';
  await user.press(button('Unlock with your face'));
  expect(map()).toBeVisible();
});

it("keeps Android's back from the hidden screens, but not from the password's", async () => {
  const listeners = new Set<() => unknown>();
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const exit = jest.spyOn(BackHandler, 'exitApp');
  const back = () =>
    act(async () => [...listeners].reverse().some(each => each()));
  const { user, phone, leaveFor } = await withUnlockOn();
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  phone.promptAnswer = 'cancelled';
  await leaveFor(5);
  android.restore();

  await user.press(button('Forgot your password?'));
  await back();
  expect(exit).not.toHaveBeenCalled();
  await back();
  expect(exit).toHaveBeenCalledTimes(1);

  phone.promptAnswer = 'pass';
  await user.press(button('Unlock with your fingerprint'));
  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  listen.mockRestore();
});

it('never speaks of a password to someone who has only single sign-on', async () => {
  const { user, phone } = await renderApp({
    at: 'profile',
    arrange(world) {
      world.server.profile = { ...profile, hasPassword: false };
      Object.assign(world.phone, { biometry: 'face', promptAnswer: 'failed' });
    },
    earlier: ({ unlock }) => unlock.setEnabled(true),
  });
  const talk = () => screen.queryAllByText(/password/i);
  expect(talk()).toEqual([]);
  await user.press(button('Use single sign-on instead'));
  expect(button('Use agency single sign-on')).toBeOnTheScreen();
  expect(talk()).toEqual([]);

  phone.promptAnswer = 'pass';
  await user.press(button('Unlock with your face'));
  expect(screen.getByText('Face unlock')).toBeOnTheScreen();
  expect(talk()).toEqual([]);
});
