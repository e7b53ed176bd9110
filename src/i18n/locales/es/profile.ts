export const profile = {
  availability: 'Disponibilidad',
  timeOff: 'Días libres',
  version: 'Callmark {{version}}',
  groups: {
    preferences: 'Preferencias',
    security: 'Seguridad',
    data: 'Tus datos',
  },
  details: {
    title: 'Datos personales',
    firstName: 'Nombre',
    lastName: 'Apellidos',
    dateOfBirth: 'Fecha de nacimiento',
    phone: 'Teléfono',
    addressLine: 'Dirección',
    postcode: 'Código postal',
    agencys: 'Los gestiona tu agencia',
    bank: 'Cuenta bancaria',
    bankEnding: 'Termina en {{digits}}',
    noBank: 'Aún sin añadir',
    askAgency: 'Habla con {{agency}} para cambiarlos.',
  },
  theme: {
    title: 'Tema',
    system: 'El del teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: { title: 'Idioma', ownName: 'Español' },
  reminders: {
    title: 'Recordatorios',
    punctual: 'Recibirlos a tiempo',
    mayBeLate:
      'Pueden llegar una hora tarde hasta que permitas «Alarmas y recordatorios».',
    offTitle: '¿Desactivar los recordatorios?',
    offMessage:
      'Llegan la tarde anterior al turno, cuando se abre el fichaje y a la hora de salir. Para no recibirlos, desactiva las notificaciones de Callmark en los ajustes del teléfono.',
  },
  newShiftAlerts: {
    title: 'Avisos de turnos nuevos',
    detail: 'Como mucho, uno por hora',
  },
  calendar: {
    title: 'Tu calendario',
    message:
      'Consulta tus turnos reservados en tu calendario con un enlace privado. Los calendarios pueden tardar horas en actualizarse: mira en Callmark los cambios de última hora.',
    live: 'Tu enlace está activo',
    liveTitle: 'Tu enlace de calendario',
    liveMessage:
      'Quien tenga tu enlace verá cuándo y dónde trabajas. No se guarda aquí: para añadirlo a otro calendario, crea uno nuevo.',
    end: 'Anular el enlace',
    ended: 'Enlace anulado',
    create: 'Crear un enlace',
    ready:
      'Quien tenga este enlace verá cuándo y dónde trabajas. No se guarda aquí, así que añádelo ahora.',
    subscribe: 'Añadir al calendario',
    copy: 'Copiar enlace',
    copied: 'Copiado',
    share: 'Compartir enlace',
    replace: 'Anular este enlace y crear otro',
    notTaken:
      'Ninguna aplicación ha abierto el enlace. Cópialo y añádelo en la web de tu calendario, en «Desde URL».',
  },
  password: {
    title: 'Cambiar contraseña',
    message:
      'Tu sesión seguirá abierta aquí y se cerrará en los demás teléfonos.',
    current: 'Contraseña actual',
    submit: 'Guardar contraseña',
    changed: 'Contraseña cambiada',
    forgotten:
      '¿No sabes la actual? Cierra sesión y elige «¿Has olvidado la contraseña?».',
  },
  privacy: {
    title: 'Privacidad',
    location: {
      title: 'Tu ubicación, solo al fichar',
      message:
        'Callmark registra tu ubicación y la hora cuando fichas la entrada y la salida. Nunca te sigue durante el turno ni en segundo plano.',
    },
    photos: {
      title: 'Solo las fotos que envías',
      message:
        'Las fotos de llegada y de formularios, los recibos y los documentos se guardan para tu agencia. Los datos ocultos de cada foto, como dónde se hizo, se eliminan.',
    },
    agency: {
      title: 'Lo que ve tu agencia',
      message:
        '{{agency}} ve tus datos, disponibilidad, fichajes, formularios, gastos, documentos y pagos. Tus compañeros y otras agencias, no. Todo viaja cifrado.',
    },
    phone: {
      title: 'En este teléfono',
      message:
        'Una copia de tus registros permite usar Callmark sin conexión, y se borra al cerrar sesión. Los envíos pendientes y los borradores esperan a que vuelvas. El reconocimiento facial y de huella nunca sale del teléfono.',
    },
    crashes: {
      title: 'Informes de fallos sin nombre',
      message:
        'Si la aplicación falla, puede informar del error, del tipo de teléfono y del identificador de tu cuenta, sin tus datos personales.',
    },
    erasure: {
      title: 'Si pides el borrado',
      message: 'Puedes pedírselo a {{agency}} cuando quieras, desde tu perfil.',
    },
    permissions: 'Gestionar permisos',
  },
  erasure: {
    kept_zero:
      'Si has trabajado, tu nombre, tu referencia de nómina, tus partes de horas y tus pagos se conservan hasta que hayas cobrado. Después se elimina tu nombre.',
    kept_one:
      'Si has trabajado, tu nombre, tu referencia de nómina, tus partes de horas y tus pagos se conservan hasta que hayas cobrado y haya pasado {{count}} año. Después se elimina tu nombre.',
    kept_other:
      'Si has trabajado, tu nombre, tu referencia de nómina, tus partes de horas y tus pagos se conservan hasta que hayas cobrado y hayan pasado {{count}} años. Después se elimina tu nombre.',
    undecided:
      'Las horas en espera y los gastos sin revisar se quedan para que tu agencia decida, sin fotos, ubicaciones ni notas.',
    erased:
      'Todo lo demás se borra de inmediato, incluidos tus datos de contacto, fotos, documentos y respuestas a formularios. Solo queda para siempre un rastro codificado de tu nombre, correo y referencia de nómina, para que una hoja de cálculo antigua no vuelva a darte de alta.',
  },
  download: {
    title: 'Descargar mis datos',
    message:
      'Guarda una copia de tus registros: datos, turnos, fichajes, formularios, gastos, documentos y pagos. Es un archivo ZIP con tus fotos y PDF, así que usa wifi si puedes.',
    save: 'Guardar una copia',
    saved: 'Tus datos se han guardado',
  },
  deletion: {
    title: 'Solicitar el borrado de datos',
    requested: 'Solicitado el {{date}}',
    askTitle: '¿Pedir que borren tus datos?',
    askMessage:
      'Pedirás a {{agency}} que borre tus datos y cierre tu cuenta. El borrado no se puede deshacer.',
    confirm: 'Solicitar el borrado',
    doneTitle: 'Tu agencia lo tramitará',
    doneMessage:
      '{{agency}} ya tiene tu solicitud. Tu cuenta y tus turnos siguen en pie hasta que la atienda, y hasta entonces puedes cambiar de idea.',
    withdraw: 'Retirar mi solicitud',
    withdrawn: 'Solicitud retirada',
  },
  signOut: {
    title: 'Cerrar sesión',
    ask: '¿Cerrar la sesión?',
    message:
      'Dejarás de recibir recordatorios y necesitarás conexión para volver a entrar.',
    askOne: '¿Cerrar la sesión de {{agency}}?',
    messageOne:
      'Dejarás de recibir sus recordatorios y necesitarás conexión para volver a entrar. Tu sesión en la otra agencia sigue abierta.',
    unsentTitle_one: '{{count}} envío pendiente',
    unsentTitle_other: '{{count}} envíos pendientes',
    unsentMessage:
      'Si cierras sesión, tu agencia no recibirá lo pendiente hasta que vuelvas a entrar en este teléfono.',
    review: 'Ver lo pendiente',
    anyway: 'Cerrar sesión igualmente',
    stay: 'Mantener la sesión',
  },
};
