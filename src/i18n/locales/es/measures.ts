export const measures = {
  days: '{{days}} días',
  minutes: '{{minutes}}\u00a0min',
  metres: '{{metres}}\u00a0m',
  kilometres: '{{kilometres}}\u00a0km',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
};
