// A reminder may fire after the shift has changed, so none states the shift as fact.
export const reminders = {
  channel: 'Shift reminders',
  eve: {
    title: 'Check tomorrow’s shift',
    body: 'When last updated: {{title}}, {{date}} at {{time}}, {{venue}}. Open Callmark for any changes.',
  },
  checkIn: {
    title: 'Time to check in?',
    body: 'When last updated: {{title}} at {{time}}, {{venue}}. Open Callmark for any changes, and check in when you arrive.',
  },
  checkOut: {
    title: 'Finished your shift?',
    body: '{{title}} was due to end at {{end}}. Remember to check out when you leave.',
  },
};
