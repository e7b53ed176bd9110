export const auth = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordRule: 'At least {{least}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: {
    welcome: 'Welcome to Callmark',
    welcomeBack: 'Welcome back',
    message: 'Your shifts, hours and pay in one place.',
    locked: 'Use your password to unlock Callmark.',
    expired:
      'Your session has ended. Sign in again, and anything that was waiting will be sent.',
    submit: 'Sign in',
    forgotten: 'Forgot your password?',
    sso: 'Use agency single sign-on',
    invitation: 'Accept an invitation',
    chooseAgency: 'Choose your agency',
  },
  notInvited: {
    title: "Your agency hasn't invited you yet",
    message:
      'Accounts come from your agency. Ask them to invite you, or to check which email they have for you.',
    back: 'Back to sign in',
  },
  sso: {
    title: 'Single sign-on',
    message:
      'If your agency gave you a work account, you can sign in on their own page.',
    shortName: 'Agency short name',
    hint: 'Not sure? Ask your agency. You only enter it once.',
  },
  forgotten: {
    title: 'Reset your password',
    message: 'To get a code, enter the email your agency has for you.',
    submit: 'Send code',
    haveCode: 'I already have a code',
  },
  invitation: {
    title: 'Accept your invitation',
    message:
      'Enter the code from your agency’s invitation, and choose a password.',
    submit: 'Join your agency',
  },
  reset: {
    title: 'Check your email',
    message:
      'If this address has an account, a code is on its way. Enter it here, and choose a new password.',
    submit: 'Save and sign in',
  },
  codeInHand: {
    title: 'Enter your code',
    message: 'Enter the code that you were given, and choose a new password.',
    submit: 'Save and sign in',
  },
  code: {
    label: 'Code',
    hint: 'No code? Look in spam, or ask your agency.',
    resend: 'Send me a new code',
    resent: 'New code requested',
  },
  biometry: {
    face: { name: 'Face unlock', unlock: 'Unlock with your face' },
    fingerprint: {
      name: 'Fingerprint unlock',
      unlock: 'Unlock with your fingerprint',
    },
    unknown: { name: 'Biometric unlock', unlock: 'Unlock with biometrics' },
  },
  offer: {
    message:
      'Callmark will lock when you close it or leave it for five minutes. Unlocking works even with no signal.',
    accept: 'Turn on',
  },
  lock: {
    title: 'Callmark is locked',
    message: 'Unlock it to carry on where you left off.',
    failed: 'Still locked. Try again.',
    usePassword: 'Use password instead',
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'Callmark could not show this screen. Your saved check-ins, forms and claims are safe, and are still being sent.',
    signOut: 'Sign out and start again',
  },
};
