export const attendance = {
  in: {
    title: 'Check in',
    short: 'In',
    withPhoto: 'Take photo and check in',
    withoutPosition: 'Check in without a position',
    already: 'You have already checked in.',
    at: 'Checked in at {{time}}',
    photo: 'Arrival photo',
  },
  out: {
    title: 'Check out',
    short: 'Out',
    withPhoto: 'Take photo and check out',
    withoutPosition: 'Check out without a position',
    already: 'You have already checked out.',
    at: 'Checked out at {{time}}',
    photo: 'Leaving photo',
  },
  idle: { short: 'Next' },
  none: { short: 'Find' },
  button: {
    in: 'Check in to {{title}}',
    out: 'Check out of {{title}}',
    idle: 'See your next shift',
    none: 'Find a shift',
  },
  opensOn: 'Check-in opens at {{time}} on {{date}}.',
  viewShift: 'View shift',
  distance: 'From the venue',
  accuracy: 'Accuracy',
  locating: 'Finding you',
  relocate: 'Locate again',
  offline: 'No signal? It saves now and sends later',
  notSaved: 'Not saved, but nothing is lost.',
  willFlag: 'You can check in, but it will be flagged',
  flags: {
    distance:
      'Your position is {{distance}} from the venue, outside its {{radius}} radius.',
    accuracy: 'Your position could be out by more than {{accuracy}}.',
    mock_location: 'Your phone says its position is simulated.',
    no_position: 'Your phone could not find its position.',
    clock: 'Your phone’s clock did not match your agency’s.',
  },
  position: {
    no_fix: {
      title: 'Could not find your position',
      message: 'Try again near a door or window, or go on without a position.',
    },
    off: {
      title: 'Location is switched off',
      message:
        'Switch it on for this phone and try again, or go on without a position.',
    },
    denied: {
      title: 'Location is needed',
      message:
        'Your agency uses location to verify attendance. Allow it for Callmark, then try again.',
    },
  },
  photo: {
    add: 'Add a photo',
    take: 'Take the photo first',
    retake: 'Retake',
    remove: 'Go without a photo',
    yours: 'Your photo',
    broken: 'This camera did not start. Try again, or use the other.',
    leave: {
      front: 'Use the rear camera',
      back: 'Use the front camera',
    },
  },
  note: {
    add: 'Add a note',
    label: 'Note for your agency',
    example: 'I am at the staff entrance',
  },
  checkOutNow: 'Check out now',
  early: {
    title: 'Leaving early?',
    message:
      'This shift has {{time}} to go. Your hours stop now, and you cannot check in again.',
    cancel: 'Stay checked in',
  },
  late: {
    title: 'Only leaving now?',
    message:
      'This shift ended {{time}} ago, and checking out records the time now. If you left earlier, enter your finish time instead.',
    action: 'I’m only leaving now',
    cancel: 'Not now',
  },
  receipt: {
    received: 'Your agency has this',
    hours: '{{length}} clocked',
    distance: '{{distance}} from the venue',
    noPosition: 'No position',
    flagged: 'Flagged for your agency to review',
    reviewed: 'Flagged, and since reviewed',
  },
  payStart: {
    call_time: 'Pay starts at call time, {{time}}',
    check_in: 'Pay starts at check-in',
  },
  second: {
    check_in: 'Your agency also has a second check-in, at {{time}}.',
    check_out: 'Your agency also has a second check-out, at {{time}}.',
  },
  refused: {
    check_in: 'Your check-in at {{time}} on {{date}} was not accepted',
    check_out: 'Your check-out at {{time}} on {{date}} was not accepted',
  },
};
