import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Staff',
    intro: 'Who can use this console, and what each of them may do.',
    add: 'Invite someone',
    editing: 'Edit staff member',
    send: 'Send invitation',
    you: '{{name}} (you)',
    role: 'Role',
    roles: {
      owner: 'Everything, including staff, pay rules and erasure.',
      booker:
        'People, documents, events, bookings, messages and timesheets. No payments.',
      payroll:
        'Timesheets, hours queries, expenses and payments. No documents.',
      supervisor:
        'The roster, times and messages of their own events. No money or personal records.',
    },
    events: 'Their events',
    eventsHint: 'They see only the crew of these.',
    eventCount_one: '1 event',
    eventCount_other: '{{count}} events',
    language: 'Language',
    statuses: {
      invited: 'Invited',
      active: 'Active',
      deactivated: 'Deactivated',
    },
    authenticator: 'Authenticator',
    on: 'On',
    off: 'Off',
    require: {
      label: 'Require an authenticator',
      hint: 'Everyone gives a code from an authenticator app as well as their password.',
      title: 'Require an authenticator?',
      body_one:
        '{{names}} has none yet, and can do nothing here until they add one.',
      body_other:
        '{{names}} have none yet, and can do nothing here until they add one.',
      confirm: 'Require it',
    },
    invited: 'An invitation is on its way to {{email}}',
    byHand: {
      title: 'Give {{name}} this link',
      body: 'This server sends no email. The link works once, for {{days}} days, and is not shown again.',
      label: 'Invitation link',
    },
    access: 'Access',
    reinvite: {
      action: 'Invite again',
      hint: 'A new invitation lets in someone who lost their link or their authenticator, or was deactivated.',
      title: 'Invite {{name}} again?',
      body: 'Any password, authenticator and sessions that they have end now. They get a new link, with which they choose a password.',
    },
    deactivate: {
      action: 'Deactivate',
      title: 'Deactivate {{name}}?',
      body: 'They are signed out at once. The audit trail keeps their name, and you can invite them again later.',
      done: '{{name}} was deactivated',
    },
  },
  es: {
    title: 'Usuarios',
    intro: 'Quién puede usar esta consola y qué puede hacer cada persona.',
    add: 'Invitar a alguien',
    editing: 'Editar usuario',
    send: 'Enviar invitación',
    you: '{{name}} (tú)',
    role: 'Rol',
    roles: {
      owner:
        'Todo, incluidos los usuarios, las reglas de pago y el borrado de datos.',
      booker:
        'Personas, documentos, eventos, reservas, mensajes y horas. Sin pagos.',
      payroll: 'Horas, reclamaciones, gastos y pagos. Sin documentos.',
      supervisor:
        'El personal, las horas y los mensajes de sus eventos. Sin importes ni datos personales.',
    },
    events: 'Sus eventos',
    eventsHint: 'Solo verá al personal de estos eventos.',
    eventCount_one: '1 evento',
    eventCount_other: '{{count}} eventos',
    language: 'Idioma',
    statuses: {
      invited: 'Pendiente',
      active: 'Con acceso',
      deactivated: 'Sin acceso',
    },
    authenticator: 'Autenticador',
    on: 'Sí',
    off: 'No',
    require: {
      label: 'Exigir un autenticador',
      hint: 'Todos darán un código de una aplicación de autenticación además de su contraseña.',
      title: '¿Exigir un autenticador?',
      body_one:
        '{{names}} aún no tiene uno y no podrá hacer nada aquí hasta añadirlo.',
      body_other:
        '{{names}} aún no tienen uno y no podrán hacer nada aquí hasta añadirlo.',
      confirm: 'Exigirlo',
    },
    invited: 'La invitación va de camino a {{email}}',
    byHand: {
      title: 'Dale este enlace a {{name}}',
      body: 'Este servidor no envía correo. El enlace sirve una vez, durante {{days}} días, y no volverá a mostrarse.',
      label: 'Enlace de invitación',
    },
    access: 'Acceso',
    reinvite: {
      action: 'Invitar de nuevo',
      hint: 'Una nueva invitación da acceso a quien perdió su enlace o su autenticador, o fue desactivado.',
      title: '¿Invitar de nuevo a {{name}}?',
      body: 'Su contraseña, su autenticador y sus sesiones dejan de valer ahora. Recibirá un enlace nuevo para elegir una contraseña.',
    },
    deactivate: {
      action: 'Desactivar',
      title: '¿Desactivar a {{name}}?',
      body: 'Su sesión se cierra al momento. La auditoría conserva su nombre y podrás volver a enviarle una invitación.',
      done: '{{name}} ya no tiene acceso',
    },
  },
});
