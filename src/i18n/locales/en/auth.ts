export const auth = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordRule: 'At least {{least}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  maybeSet:
    'No answer came, so your new password may already be set. Try again with the same one.',
  signIn: {
    welcome: 'Welcome to Callmark',
    welcomeBack: 'Welcome back',
    message: 'Your shifts, hours and pay in one place.',
    or: 'Already joined? Sign in below.',
    locked: {
      password: 'Use your password to unlock Callmark.',
      sso: 'Sign in on your agency’s page to unlock Callmark.',
    },
    expired:
      'Your session with {{agency}} has ended. Sign in again to send anything that was waiting.',
    closed:
      '{{agency}} has closed your account. Sign in to see anything that was not sent, and to save a copy.',
    remove: 'Remove this agency',
    anotherWay: 'Sign in another way',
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
  closed: {
    title: 'Your account is closed',
    message:
      '{{agency}} has closed your account. Ask them if you did not expect this.',
    allSent: 'Nothing on this phone was waiting to be sent.',
    unsent_one: '{{count}} item was not sent',
    unsent_other: '{{count}} items were not sent',
    keep: 'Save a copy, with its times, amounts and photos, and give it to your agency. If they take you on again, sign in on this phone to send it.',
    saved: 'Your copy has been saved.',
    pageTitle: 'Work not sent to {{agency}}',
    zone: 'Times are in the {{zone}} time zone.',
    position: 'Position: {{latitude}}, {{longitude}}',
    expires: 'Expires {{date}}',
    ticked: { true: 'Yes', false: 'No' },
    draft: 'Unfinished draft',
    fileLost: 'Its file is no longer on the phone.',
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
    linked: 'Your email and code are filled in. Choose a password to finish.',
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
    instead: {
      password: 'Use password instead',
      sso: 'Use single sign-on instead',
    },
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'Callmark could not show this screen. Your saved check-ins, forms and expenses are safe, and are still being sent.',
    signOut: 'Sign out and start again',
  },
};
