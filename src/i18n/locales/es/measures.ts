export const measures = {
  days: '{{days}} días',
  minutes: '{{minutes}} min',
  metres: '{{metres}} m',
  kilometres: '{{kilometres}} km',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
};
