export const measures = {
  days: '{{days}} days',
  minutes: '{{minutes}} min',
  metres: '{{metres}} m',
  kilometres: '{{kilometres}} km',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
};
