export const auth = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordRule: 'Al menos {{least}} caracteres.',
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  maybeSet:
    'No ha llegado respuesta, así que puede que tu nueva contraseña ya esté guardada. Reinténtalo con la misma.',
  signIn: {
    welcome: 'Te damos la bienvenida',
    welcomeBack: 'Hola de nuevo',
    message: 'Tus turnos, horas y pagos en un solo lugar.',
    or: '¿Ya tienes cuenta? Inicia sesión.',
    locked: {
      password: 'Usa tu contraseña para desbloquear Callmark.',
      sso: 'Entra desde la página de tu agencia para desbloquear Callmark.',
    },
    expired:
      'Tu sesión con {{agency}} ha terminado. Vuelve a iniciarla para enviar lo que tengas pendiente.',
    closed:
      '{{agency}} ha cerrado tu cuenta. Inicia sesión para ver lo que no se envió y guardar una copia.',
    remove: 'Quitar esta agencia',
    anotherWay: 'Entrar de otra forma',
    submit: 'Iniciar sesión',
    forgotten: '¿Has olvidado la contraseña?',
    sso: 'Usar el acceso único de tu agencia',
    invitation: 'Aceptar una invitación',
    chooseAgency: 'Elige tu agencia',
  },
  notInvited: {
    title: 'Tu agencia aún no te ha invitado',
    message:
      'Las cuentas las crea tu agencia. Pídele que te invite o que compruebe qué correo tuyo tiene.',
    back: 'Volver al inicio de sesión',
  },
  closed: {
    title: 'Tu cuenta está cerrada',
    message:
      '{{agency}} ha cerrado tu cuenta. Si no lo esperabas, habla con la agencia.',
    allSent: 'No quedaba nada por enviar en este teléfono.',
    unsent_one: 'Quedó {{count}} registro sin enviar',
    unsent_other: 'Quedaron {{count}} registros sin enviar',
    keep: 'Guarda una copia, con sus horas, importes y fotos, y dásela a tu agencia. Si vuelve a darte de alta, entra desde este teléfono para enviarlo.',
    saved: 'Tu copia se ha guardado.',
    pageTitle: 'Trabajo no enviado a {{agency}}',
    zone: 'Las horas son de la zona {{zone}}.',
    position: 'Ubicación: {{latitude}}, {{longitude}}',
    expires: 'Caduca el {{date}}',
    ticked: { true: 'Sí', false: 'No' },
    draft: 'Borrador sin terminar',
    fileLost: 'Su archivo ya no está en el teléfono.',
  },
  sso: {
    title: 'Acceso único',
    message:
      'Si tu agencia te ha dado una cuenta de trabajo, puedes entrar desde su propia página.',
    shortName: 'Nombre corto de la agencia',
    hint: 'Tu agencia puede dártelo. Este teléfono lo recordará.',
  },
  forgotten: {
    title: 'Restablecer contraseña',
    message:
      'Para pedir un código, escribe el correo que le diste a tu agencia.',
    submit: 'Enviar código',
    haveCode: 'Ya tengo un código',
  },
  invitation: {
    title: 'Acepta tu invitación',
    message:
      'Escribe el código de la invitación de tu agencia y elige una contraseña.',
    linked:
      'Tu correo y tu código ya están puestos. Elige una contraseña para terminar.',
    submit: 'Unirme a la agencia',
  },
  reset: {
    title: 'Revisa tu correo',
    message:
      'Si esta dirección tiene cuenta, recibirá un código. Escríbelo aquí y elige una contraseña nueva.',
    submit: 'Guardar y entrar',
  },
  codeInHand: {
    title: 'Escribe tu código',
    message: 'Escribe el código que te han dado y elige una contraseña nueva.',
    submit: 'Guardar y entrar',
  },
  code: {
    label: 'Código',
    hint: '¿No llega? Mira en spam o pídelo a tu agencia.',
    resend: 'Enviarme otro código',
    resent: 'Nuevo código solicitado',
  },
  biometry: {
    face: { name: 'Desbloqueo facial', unlock: 'Desbloquear con la cara' },
    fingerprint: {
      name: 'Desbloqueo con huella',
      unlock: 'Desbloquear con huella',
    },
    unknown: {
      name: 'Desbloqueo biométrico',
      unlock: 'Desbloquear con biometría',
    },
  },
  offer: {
    message:
      'Callmark se bloqueará al cerrarla o tras cinco minutos fuera. Se desbloquea incluso sin cobertura.',
    accept: 'Activar',
  },
  lock: {
    title: 'Callmark está bloqueada',
    message: 'Desbloquéala para seguir donde lo dejaste.',
    failed: 'Sigue bloqueada. Reinténtalo.',
    instead: { password: 'Usar la contraseña', sso: 'Usar el acceso único' },
  },
  recovery: {
    title: 'Algo ha fallado',
    message:
      'Callmark no ha podido mostrar esta pantalla. Los fichajes, formularios y gastos que guardaste están a salvo y se siguen enviando.',
    signOut: 'Cerrar sesión y empezar de nuevo',
  },
};
