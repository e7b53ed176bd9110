export const inbox = {
  title: 'Avisos',
  bell: 'Avisos, {{unread}} sin leer',
  unread: 'Nuevo',
  others: '+{{others}} más',
  markAllRead: 'Marcar todo como leído',
  empty: 'Aún no hay avisos',
  emptyDetail:
    'Aquí llegan las reservas, los cambios en tus turnos y las respuestas de tu agencia.',
  news: {
    channel: 'Novedades de tu agencia',
    many: 'Tienes {{total}} novedades sobre tus turnos.',
    locked: 'Tienes novedades',
    unlock: 'Desbloquea Callmark para leerlas.',
    refused: 'No se ha aceptado algo que enviaste',
    seeWhy: 'Abre Callmark para ver el motivo.',
  },
  reminders: {
    title: 'Activa los recordatorios',
    detail: 'Para que no se te pase la hora',
  },
};
