export const availability = {
  title: 'Disponibilidad',
  empty: '¿Cuándo sueles poder trabajar?',
  purpose:
    'Tu agencia ve tu semana habitual. Aun así, puedes solicitar turnos fuera de ella.',
  unavailable: 'No disponible',
  add: 'Añadir horario',
  addOn: '{{day}}: añadir horario',
  edit: 'Editar horario',
  editSlot: '{{day}} {{times}}: editar',
  deleted: 'Horario eliminado',
  day: 'Día',
  days: 'Días',
  noDay: 'Elige al menos un día.',
  from: 'Desde',
  until: 'Hasta',
  presets: {
    daytime: 'De día',
    evening: 'De tarde',
    allDay: 'Todo el día',
  },
  split: 'Dividir a medianoche',
  splitOffer:
    '¿Trabajas de noche? Guárdalo como {{start}}–24:00 y 00:00–{{end}} del día siguiente.',
  timeOff: {
    title: 'Días libres',
    empty: 'No tienes días libres previstos',
    purpose:
      'Di a tu agencia qué días no puedes trabajar. Cuando los apruebe, no te reservará turnos en esos días.',
    request: 'Pedir días libres',
    upcoming: 'Próximos',
    past: 'Pasados',
    statuses: {
      requested: 'Solicitado',
      approved: 'Aprobado',
      rejected: 'Rechazado',
    },
    length_one: '{{count}} día',
    length_other: '{{count}} días',
    start: 'Primer día',
    end: 'Último día',
    reason: 'Motivo',
    send: 'Enviar petición',
    sent: 'Petición enviada a tu agencia',
    covers_one: 'Tienes un turno reservado en esas fechas',
    covers_other: 'Tienes {{count}} turnos reservados en esas fechas',
    coversDetail:
      'Los días libres no cancelan una reserva. Si no puedes ir, dilo en el turno.',
    overlaps: 'Ya has pedido alguno de estos días',
    inPast: {
      title: 'Estos días ya han pasado',
      message: 'El último fue el {{date}}. ¿Es lo que querías?',
      confirm: 'Enviar igualmente',
      cancel: 'Cambiar las fechas',
    },
    takeBack: {
      action: 'Pedir la anulación',
      title: '¿Al final puedes trabajar?',
      message:
        'Pedirás a tu agencia que anule tus días libres del {{days}}. Siguen en pie hasta que lo acepte.',
      asked:
        'Has pedido anularlos. Siguen en pie hasta que tu agencia lo acepte.',
    },
    delete: 'Eliminar petición',
    deleteDays: 'Eliminar la petición del {{days}}',
    deleteTitle: '¿Eliminar esta petición?',
    deleteMessage: 'Tu agencia dejará de ver tu petición del {{days}}.',
  },
};
