export const measures = {
  days: '{{days}} días',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  metres: '{{metres}} m',
  kilometres: '{{kilometres}} km',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
};
