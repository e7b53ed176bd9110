import { endpoints, INVITATION_LINK, wordRefusal } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { agency, profile } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const session = () => ({
  agency,
  profile,
  accessToken: 'a',
  refreshToken: 'r',
});
const button = (name: string) => screen.getByRole('button', { name });
const home = () => screen.queryByRole('tab', { name: 'Shifts' });

async function openSignedOut() {
  const app = await renderApp({ signedIn: false });
  const fill = (label: string, text: string) =>
    app.user.paste(screen.getByLabelText(label), text);
  async function press(name: string) {
    await app.user.press(button(name));
    await pass(500);
  }
  async function signIn(email = profile.email) {
    await fill('Email', email);
    await fill('Password', ' a password ');
    await press('Sign in');
  }
  return { ...app, fill, press, signIn };
}

it('tidies the email, and sends the password exactly as typed', async () => {
  const { server, signIn } = await openSignedOut();
  await signIn(' Maya@Example.test ');
  expect(server.received(endpoints.login)).toEqual([
    { email: 'maya@example.test', password: ' a password ' },
  ]);
  expect(home()).toBeSelected();
});

it('names each missing field, and sends nothing', async () => {
  const { server, press } = await openSignedOut();
  await press('Sign in');
  expect(screen.getByText('Enter an email address.')).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(server.received(endpoints.login)).toEqual([]);
});

it('hides the password until asked to show it', async () => {
  const { press } = await openSignedOut();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('says why it cannot sign in offline, and recovers with no tap', async () => {
  const { phone } = await openSignedOut();
  act(() => phone.setOnline(false));
  expect(button('Sign in')).toBeDisabled();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();

  act(() => phone.setOnline(true));
  await pass(500);
  expect(button('Sign in')).toBeEnabled();
});

it('names the chosen agency for that one attempt only', async () => {
  const { server, user, signIn } = await openSignedOut();
  server.refuse(endpoints.login, 'choose_agency', {
    agencies: [agency, { slug: 'harbour', name: 'Harbour Crew' }],
  });
  await signIn();
  expect(screen.queryByText('Choose which agency to sign in to.')).toBeNull();

  server.refuse(endpoints.login, 'too_many');
  await user.press(screen.getByRole('radio', { name: /Harbour Crew/ }));
  await pass(500);
  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();

  await signIn('someone.else@example.test');
  expect(server.received(endpoints.login).map(body => body.agency)).toEqual([
    undefined,
    'harbour',
    undefined,
  ]);
});

it('carries the email through a reset, and can send another code', async () => {
  const { server, fill, press } = await openSignedOut();
  const { email } = profile;
  server.answer(endpoints.signInOptions, () => ({ mailsCodes: true }));
  server.answer(endpoints.requestPasswordCode);
  server.answer(endpoints.setPassword, session);
  await fill('Email', email);
  await press('Forgot your password?');
  await press('Send code');
  await press('Send me a new code');
  expect(server.received(endpoints.requestPasswordCode)).toEqual([
    { email },
    { email },
  ]);

  await fill('Code', 'abcd-2345');
  await fill('New password', 'ten or more');
  await press('Save and sign in');
  expect(server.received(endpoints.setPassword)).toEqual([
    { email, code: 'ABCD2345', password: 'ten or more' },
  ]);
  expect(home()).toBeSelected();
});

it('promises no mail where the server sends none', async () => {
  const { server, fill, press } = await openSignedOut();
  server.answer(endpoints.signInOptions, () => ({ mailsCodes: false }));
  await fill('Email', profile.email);
  await press('Forgot your password?');
  await press('Send code');
  expect(screen.getByText(/does not send codes by email/)).toBeOnTheScreen();

  await press('I already have a code');
  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  expect(screen.queryByText(/on its way/)).toBeNull();
});

it("spends none of an invitation's guesses on a short password", async () => {
  const { server, fill, press } = await openSignedOut();
  await press('Accept an invitation');
  await fill('Email', profile.email);
  await fill('Code', 'ABCD2345');
  await fill('New password', 'too short');
  await press('Join your agency');
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(server.received(endpoints.setPassword)).toEqual([]);
});

it("takes closing the agency's page calmly, and reports its failure", async () => {
  const { phone, fill, press } = await openSignedOut();
  await press('Use agency single sign-on');
  await fill('Agency short name', 'northlight');
  await press('Continue');
  expect(screen.queryByText(/Try again/)).toBeNull();

  phone.sso = { outcome: 'failed' };
  await press('Continue');
  expect(screen.getByText(/could not confirm who you are/)).toBeOnTheScreen();
});

it('gives the real reason for a refused sign-on', async () => {
  const { phone, server, fill, press } = await openSignedOut();
  phone.sso = { outcome: 'authorized', code: 'code', codeVerifier: 'verifier' };
  server.refuse(endpoints.ssoToken, 'sso_email_unverified');
  await press('Use agency single sign-on');
  await fill('Agency short name', 'northlight');
  await press('Continue');
  expect(
    screen.getByText(wordRefusal('sso_email_unverified', 'en').reason),
  ).toBeOnTheScreen();
});

it('offers a choice of language, and names the agency that a password opened', async () => {
  const { server, user, fill, press } = await openSignedOut();
  await press('Language: English');
  await user.press(screen.getByRole('radio', { name: 'Español' }));
  await fill('Correo electrónico', profile.email);
  await fill('Contraseña', 'a password');
  await press('Iniciar sesión');
  expect(server.received(endpoints.editProfile)).toEqual([{ language: 'es' }]);
  expect(screen.getByText(/(en|to) Northlight Events$/)).toBeOnTheScreen();
});

it('says to wait for a sixth code, and not that one was requested', async () => {
  const { server, fill, press } = await openSignedOut();
  server.answer(endpoints.signInOptions, () => ({ mailsCodes: true }));
  server.refuse(endpoints.requestPasswordCode, 'too_many_codes');
  await fill('Email', profile.email);
  await press('Accept an invitation');
  await press('Send me a new code');
  expect(
    screen.getByText(wordRefusal('too_many_codes', 'en').reason),
  ).toBeOnTheScreen();
  expect(screen.queryByText('New code requested')).toBeNull();
});

it.each([false, true])(
  "fills in an invitation's link that reaches the running app (signed in: %s)",
  async signedIn => {
    const listen = jest.spyOn(Linking, 'addEventListener');
    listen.mockClear();
    await renderApp({ signedIn });
    const url = `${INVITATION_LINK}?email=r%26d%2B1%40pe%C3%B1a.example&code=ABCD2345`;
    await act(async () =>
      listen.mock.calls.forEach(([, listener]) => listener({ url })),
    );
    await pass(500);
    await pass(500);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'r&d+1@peña.example',
    );
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('ABCD2345');
  },
);

it('says that a password may be set when no answer comes', async () => {
  const { server, fill, press } = await openSignedOut();
  server.answer(endpoints.setPassword, () => {
    throw new Error('Connection reset');
  });
  await fill('Email', profile.email);
  await press('Accept an invitation');
  await fill('Code', 'ABCD2345');
  await fill('New password', 'ten or more');
  await press('Join your agency');
  expect(screen.getByText(/may already be set/)).toBeOnTheScreen();
});
