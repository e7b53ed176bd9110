export const inbox = {
  title: 'Inbox',
  bell: 'Inbox, {{unread}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  empty: 'No notifications yet',
  emptyDetail:
    'Bookings, changes to your shifts and your agency’s answers arrive here.',
  reminders: {
    title: 'Turn on shift reminders',
    detail: 'Never miss a shift',
  },
};
