export const permissions = {
  location: {
    ask: {
      title: 'Show that you are here',
      message:
        'Your position tells your agency that you were at the venue. Callmark reads it only as you check in or out, and never follows you.',
    },
    denied: {
      title: 'Location is needed',
      message:
        'You cannot check in or out without it, because your agency uses it to verify attendance. Allow location for Callmark in your settings, then come back.',
    },
  },
  camera: {
    ask: {
      title: 'Use your camera',
      message:
        'Callmark needs the camera for your arrival photo, receipts, forms and documents. Only your agency sees what you send.',
    },
    denied: {
      title: 'The camera is needed',
      message:
        'Your agency needs this photo, and Callmark is not allowed to take it. Allow the camera in your settings, then come back.',
    },
  },
  notifications: {
    ask: {
      title: 'Never miss a call time',
      message:
        'Get a reminder the evening before a shift, when check-in opens, and if you forget to check out.',
    },
    denied: {
      title: 'Notifications are off',
      message:
        'Your inbox still works, but Callmark cannot remind you of a shift. You can allow notifications in your settings.',
    },
  },
};
