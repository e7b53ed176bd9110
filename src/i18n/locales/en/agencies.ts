export const agencies = {
  add: 'Add an agency',
  addDetail: 'Stay signed in to both',
  addMessage:
    'Sign in with the account that your other agency gave you. Neither agency learns of the other.',
  switch: 'Switch agency',
  arrival: {
    signedIn: 'Signed in to {{agency}}',
    switched: 'Now showing {{agency}}',
  },
  standing: {
    locked: 'Locked',
    expired: 'Your session has ended. Sign in again',
    closed: 'Your account has been closed',
  },
  next: 'Booked {{when}}',
  unread: '{{unread}} unread',
  alreadyHere:
    'That account is with {{agency}}, which is already on this phone. Use the one that your other agency gave you.',
  noRoomTitle: 'Two agencies are signed in',
  noRoom:
    'This phone holds two agencies at a time. Sign out of one in Profile, then try again.',
  clash: {
    title: 'You are booked with {{agency}}',
    message:
      'Neither agency can see the other’s bookings, so nobody else will notice this clash.',
    booking: 'Clashes with {{title}}, {{when}}',
    apply: 'Apply anyway',
    accept: 'Accept anyway',
  },
};
