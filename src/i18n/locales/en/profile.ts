export const profile = {
  availability: 'Availability',
  timeOff: 'Time off',
  version: 'Callmark {{version}}',
  groups: {
    preferences: 'Preferences',
    security: 'Security',
    data: 'Your data',
  },
  details: {
    title: 'Personal details',
    firstName: 'First name',
    lastName: 'Last name',
    dateOfBirth: 'Date of birth',
    phone: 'Phone',
    addressLine: 'Address',
    postcode: 'Postcode',
    agencys: 'Set by your agency',
    bank: 'Bank account',
    bankEnding: 'Ending in {{digits}}',
    noBank: 'Not added yet',
    askAgency: 'Ask {{agency}} to change either of these.',
  },
  theme: {
    title: 'Theme',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  language: { title: 'Language', ownName: 'English' },
  reminders: {
    title: 'Shift reminders',
    punctual: 'Get reminders on time',
    mayBeLate:
      'They can come an hour late until you allow “Alarms and reminders”.',
    offTitle: 'Turn off reminders?',
    offMessage:
      'They come the evening before a shift, when check-in opens and when it is time to check out. To stop them, switch off notifications for Callmark in your phone’s settings.',
  },
  newShiftAlerts: {
    title: 'New shift alerts',
    detail: 'At most one an hour',
  },
  calendar: {
    title: 'Calendar feed',
    message:
      'See your booked shifts in your own calendar, through a private link. Calendars can take hours to catch up, so check Callmark for late changes.',
    live: 'Your link is live',
    liveTitle: 'Your calendar link',
    liveMessage:
      'Anyone with your link can see when and where you work. It is not saved here, so to add it to another calendar, make a new one.',
    end: 'End the link',
    ended: 'Calendar link ended',
    create: 'Make a link',
    ready:
      'Anyone with this link can see when and where you work. It is not saved here, so add it now.',
    subscribe: 'Add to calendar',
    copy: 'Copy link',
    copied: 'Copied',
    share: 'Share link',
    replace: 'End this link and make another',
    notTaken:
      'No app on this phone could open the link. Copy it, and add it on your calendar’s website under “From URL”.',
  },
  password: {
    title: 'Change password',
    message: 'You will stay signed in here, and be signed out everywhere else.',
    current: 'Current password',
    submit: 'Save new password',
    changed: 'Password changed',
    forgotten:
      'Don’t know your current one? Sign out and choose “Forgot your password?”',
  },
  privacy: {
    title: 'Privacy',
    location: {
      title: 'Location, only to check in and out',
      message:
        'Callmark records your position and the time when you check in and when you check out. It never follows you during a shift or in the background.',
    },
    photos: {
      title: 'Only the photos you send',
      message:
        'Arrival photos, receipts, form photos and documents are stored for your agency. Details hidden in a photo, such as where it was taken, are removed.',
    },
    agency: {
      title: 'Seen by your agency',
      message:
        '{{agency}} sees your details, availability, check-ins, forms, expenses, documents and pay. Colleagues and other agencies do not. It all travels encrypted.',
    },
    phone: {
      title: 'Kept on this phone',
      message:
        'A copy of your records lets Callmark work offline, and is cleared when you sign out. Unsent work and drafts are kept for your next sign-in. Face and fingerprint checks never leave the phone.',
    },
    crashes: {
      title: 'No name on crash reports',
      message:
        'If the app fails, it may report the fault, the kind of phone and your account’s ID, with none of your details.',
    },
    erasure: {
      title: 'If you ask to be erased',
      message: 'You can ask {{agency}} at any time, from your profile.',
    },
    permissions: 'Manage permissions',
  },
  erasure: {
    kept_zero:
      'If you have worked, your name, payroll reference, timesheets and payments are kept until you have been paid. Then your name is removed.',
    kept_one:
      'If you have worked, your name, payroll reference, timesheets and payments are kept until you have been paid and {{count}} year has passed. Then your name is removed.',
    kept_other:
      'If you have worked, your name, payroll reference, timesheets and payments are kept until you have been paid and {{count}} years have passed. Then your name is removed.',
    undecided:
      'Held hours and unreviewed expenses stay for your agency to decide, without photos, positions or notes.',
    erased:
      'Everything else goes at once, including your contact details, photos, documents and form answers. Only a scrambled trace of your name, email and payroll reference stays for good, so that an old spreadsheet cannot add you back.',
  },
  download: {
    title: 'Download my data',
    message:
      'Save a copy of your records: details, shifts, check-ins, forms, expenses, documents and pay. It is a ZIP file with your photos and PDFs, so use Wi-Fi if you can.',
    save: 'Save a copy',
    saved: 'Your data has been saved',
  },
  deletion: {
    title: 'Request data deletion',
    requested: 'Requested on {{date}}',
    askTitle: 'Ask to delete your data?',
    askMessage:
      'This asks {{agency}} to erase your data and close your account. Erasing cannot be undone.',
    confirm: 'Request deletion',
    doneTitle: 'Your agency will process this',
    doneMessage:
      '{{agency}} has your request. Your account and bookings stand until they act on it, and until then you can change your mind.',
    withdraw: 'Withdraw my request',
    withdrawn: 'Request withdrawn',
  },
  signOut: {
    title: 'Sign out',
    ask: 'Sign out of Callmark?',
    message:
      'Reminders will stop, and you will need a connection to sign in again.',
    askOne: 'Sign out of {{agency}}?',
    messageOne:
      'Its reminders will stop, and you will need a connection to sign in again. You stay signed in to your other agency.',
    unsentTitle_one: '{{count}} item not sent yet',
    unsentTitle_other: '{{count}} items not sent yet',
    unsentMessage:
      'If you sign out, your agency will not get this work until you sign in on this phone again.',
    review: 'See what is waiting',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
};
