export const measures = {
  days: '{{days}} days',
  minutes: '{{minutes}}\u00a0min',
  metres: '{{metres}}\u00a0m',
  kilometres: '{{kilometres}}\u00a0km',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
};
