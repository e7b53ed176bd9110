export const inbox = {
  title: 'Inbox',
  bell: 'Inbox, {{unread}} unread',
  unread: 'New',
  others: '+{{others}} more',
  markAllRead: 'Mark all as read',
  empty: 'No notifications yet',
  emptyDetail:
    'Bookings, changes to your shifts and your agency’s answers arrive here.',
  news: {
    channel: 'News from your agency',
    many: 'You have {{total}} updates about your shifts.',
    locked: 'You have news',
    unlock: 'Unlock Callmark to read it.',
    refused: 'Something you sent was not accepted',
    seeWhy: 'Open Callmark to see why.',
  },
  reminders: {
    title: 'Turn on shift reminders',
    detail: 'Never miss a shift',
  },
};
