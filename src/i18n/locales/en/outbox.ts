export const outbox = {
  title: 'Not sent yet',
  empty: 'Everything is sent',
  emptyDetail:
    'Anything you save without a signal waits here and sends automatically.',
  waiting: 'Waiting to sync',
  sending: 'Sending {{percent}}%',
  failed: 'Upload failed — tap to retry',
  refused: 'Not accepted',
  pill: {
    waiting: '{{unsent}} to sync',
    stuck_one: '{{count}} needs attention',
    stuck_other: '{{count}} need attention',
  },
  kinds: {
    check_in: 'Check-in',
    check_out: 'Check-out',
    form: 'Form',
    expense: 'Expense',
    document: 'Document',
  },
  savedAt: 'Saved {{date}}, {{time}}',
  why: {
    offline: 'Safe on this phone. It sends when you are back online.',
    waiting: 'It sends after the ones above.',
    sending: 'On its way to your agency.',
    retrying: 'The last try failed. Trying again in a moment.',
    failed: 'It is still safe on this phone, which keeps trying.',
  },
  sendNow: 'Try to send now',
  mend: 'Fix and resend',
  dismiss: 'Dismiss',
  remove: {
    title: 'Delete it from this phone?',
    clocking:
      'It will not count towards your hours. If you worked, query your hours from the shift.',
    unanswered:
      'This phone stops sending it and deletes its files. If it had already reached your agency, it shows again after the next sync.',
    other:
      'Your agency does not have it. Its files are deleted too, and this cannot be undone.',
  },
};
