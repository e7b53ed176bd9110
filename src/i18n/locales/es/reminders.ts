export const reminders = {
  channel: 'Recordatorios de turnos',
  eve: {
    title: 'Revisa el turno de mañana',
    body: 'En la última actualización: {{title}}, {{date}}, {{time}}, {{venue}}. Abre Callmark por si hay cambios.',
  },
  checkIn: {
    title: '¿Hora de fichar la entrada?',
    body: 'En la última actualización: {{title}}, {{time}}, {{venue}}. Abre Callmark por si hay cambios y ficha al llegar.',
  },
  checkOut: {
    title: '¿Has terminado tu turno?',
    body: 'Fin previsto de {{title}}: {{end}}. Acuérdate de fichar la salida al irte.',
  },
};
