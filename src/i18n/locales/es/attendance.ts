export const attendance = {
  in: {
    title: 'Fichar entrada',
    short: 'Entrar',
    withPhoto: 'Hacer foto y fichar entrada',
    withoutPosition: 'Fichar entrada sin ubicación',
    already: 'Ya has fichado la entrada.',
    at: 'Entrada a las {{time}}',
    photo: 'Foto de llegada',
  },
  out: {
    title: 'Fichar salida',
    short: 'Salir',
    withPhoto: 'Hacer foto y fichar salida',
    withoutPosition: 'Fichar salida sin ubicación',
    already: 'Ya has fichado la salida.',
    at: 'Salida a las {{time}}',
    photo: 'Foto de salida',
  },
  idle: { short: 'Próximo' },
  none: { short: 'Buscar' },
  button: {
    in: 'Entrar: fichar en {{title}}',
    out: 'Salir: fichar en {{title}}',
    idle: 'Ver tu próximo turno',
    none: 'Buscar un turno',
  },
  opensOn: 'Podrás fichar desde las {{time}} del {{date}}.',
  viewShift: 'Ver el turno',
  distance: 'Hasta el recinto',
  accuracy: 'Precisión',
  locating: 'Buscando',
  relocate: 'Actualizar',
  offline: 'Sin cobertura, se guarda ahora y se envía después',
  notSaved: 'No se ha guardado, pero no has perdido nada.',
  willFlag: 'Puedes fichar, pero quedará marcado',
  flags: {
    distance:
      'Tu ubicación está a {{distance}} del recinto, fuera de su radio de {{radius}}.',
    accuracy: 'Tu ubicación puede tener un error de más de {{accuracy}}.',
    mock_location: 'El teléfono indica que su ubicación es simulada.',
    no_position: 'El teléfono no pudo obtener su ubicación.',
    clock: 'La hora del teléfono no coincidía con la de tu agencia.',
  },
  position: {
    no_fix: {
      title: 'No se pudo obtener tu ubicación',
      message:
        'Reinténtalo cerca de una puerta o ventana, o continúa sin ubicación.',
    },
    off: {
      title: 'La ubicación está desactivada',
      message:
        'Actívala en el teléfono y reinténtalo, o continúa sin ubicación.',
    },
    denied: {
      title: 'Hace falta tu ubicación',
      message:
        'Tu agencia usa la ubicación para verificar la asistencia. Da permiso a Callmark y reinténtalo.',
    },
  },
  photo: {
    add: 'Añadir una foto',
    take: 'Hacer primero la foto',
    retake: 'Repetir',
    remove: 'Seguir sin foto',
    yours: 'Tu foto',
    broken: 'La cámara no responde. Reinténtalo o usa la otra.',
    leave: {
      front: 'Usar la cámara trasera',
      back: 'Usar la cámara frontal',
    },
  },
  note: {
    add: 'Añadir una nota',
    label: 'Nota para tu agencia',
    example: 'En otra puerta',
  },
  checkOutNow: 'Fichar salida ahora',
  early: {
    title: '¿Sales antes de hora?',
    message:
      'El turno termina en {{time}}. Tus horas dejan de contar ahora y no podrás volver a fichar la entrada.',
    cancel: 'Seguir en el turno',
  },
  late: {
    title: '¿Sales ahora mismo?',
    message:
      'El turno terminó hace {{time}}, y al fichar se registra la hora actual. Si saliste antes, indica tu hora de salida.',
    action: 'Salgo ahora mismo',
    cancel: 'Ahora no',
  },
  receipt: {
    received: 'Recibido por tu agencia',
    hours: 'Fichaste {{length}}',
    distance: 'A {{distance}} del recinto',
    noPosition: 'Sin ubicación',
    flagged: 'Marcado para que lo revise tu agencia',
    reviewed: 'Marcado y ya revisado',
  },
  payStart: {
    call_time: 'Cobras desde la hora de citación, las {{time}}',
    check_in: 'Cobras desde que fichas',
  },
  second: {
    check_in: 'Tu agencia tiene también otra entrada, a las {{time}}.',
    check_out: 'Tu agencia tiene también otra salida, a las {{time}}.',
  },
  refused: {
    check_in: 'No se aceptó tu entrada del {{date}} a las {{time}}',
    check_out: 'No se aceptó tu salida del {{date}} a las {{time}}',
  },
};
