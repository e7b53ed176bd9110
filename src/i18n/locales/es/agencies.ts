export const agencies = {
  add: 'Añadir una agencia',
  addDetail: 'Mantén abiertas las dos sesiones',
  addMessage:
    'Entra con la cuenta que te dio tu otra agencia. Ninguna sabrá nada de la otra.',
  switch: 'Cambiar de agencia',
  arrival: {
    signedIn: 'Has entrado en {{agency}}',
    switched: 'Ahora estás en {{agency}}',
  },
  standing: {
    locked: 'Bloqueada',
    expired: 'Tu sesión ha terminado. Vuelve a iniciarla',
    closed: 'Tu cuenta se ha cerrado',
  },
  next: 'Turno: {{when}}',
  unread: '{{unread}} sin leer',
  alreadyHere:
    'Esa cuenta es de {{agency}}, que ya está en este teléfono. Usa la que te dio tu otra agencia.',
  noRoomTitle: 'Ya tienes dos agencias',
  noRoom:
    'Este teléfono admite dos agencias a la vez. Cierra la sesión de una en Perfil y vuelve a intentarlo.',
  clash: {
    title: 'Tienes turno con {{agency}}',
    message:
      'Ninguna agencia ve los turnos de la otra, así que nadie más notará que coinciden.',
    booking: 'Coincide con {{title}}, {{when}}',
    apply: 'Solicitar igualmente',
    accept: 'Aceptar igualmente',
  },
};
