import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    statuses: {
      invited: 'Invited',
      active: 'Active',
      deactivated: 'Deactivated',
      erased: 'Erased',
    },
    nameless: 'An erased person',
    asksToBeDeleted: 'Asks to be deleted',
    invitation: {
      mailed: 'Invitation sent to {{email}}',
      titleOne: 'Give {{name}} their invitation',
      titleMany: 'Give each person their invitation',
      how: 'This server has no mail set up, so nothing was sent. They open the link on their phone, or choose “Accept an invitation” in the app and type their email and code. It works for {{days}} days, and is not shown again.',
      codes: 'Invitation codes',
      code: 'Code',
      link: 'Link',
    },
    departure: {
      signedOut: 'They are signed out at once.',
      nothingBooked: 'They have no upcoming bookings to cancel.',
      bookings_one: '1 upcoming booking is cancelled, and its spot reopens.',
      bookings_other:
        '{{count, number}} upcoming bookings are cancelled, and their spots reopen.',
      applications_one: '1 application is cancelled.',
      applications_other: '{{count, number}} applications are cancelled.',
      pay: 'They will be owed {{amount}} in cancellation pay.',
      working:
        'The shift that has already begun stays booked, but they cannot check in or out: set their times in Timesheets.',
    },
    deactivate: {
      title: 'Deactivate {{name}}?',
      kept: 'Their records stay, and you can invite them back.',
      action: 'Deactivate',
      done: '{{name}} is deactivated',
    },
    erase: {
      title: 'Erase {{name}}?',
      warning: 'This cannot be undone.',
      goes: 'Goes at once',
      details:
        'Email, phone, address, date of birth, bank digits, roles and availability',
      name: 'Their name and payroll reference, since they have no pay records',
      documents_one: '1 document',
      documents_other: '{{count, number}} documents',
      checks_one: '1 recorded check',
      checks_other: '{{count, number}} recorded checks',
      formResponses_one: '1 submitted form',
      formResponses_other: '{{count, number}} submitted forms',
      timeOff_one: '1 request for time off',
      timeOff_other: '{{count, number}} requests for time off',
      files_one: '1 photo or other file',
      files_other: '{{count, number}} photos, receipts and other files',
      rest: 'Their inbox, offers, rejected expenses and unworked applications; every note and check-in position; and the details in their audit trail',
      trace:
        'A scrambled trace of their name, email and payroll reference stays for good, so that imports leave them out.',
      stays: 'Stays as pay records',
      keptName_one:
        'Their name and payroll reference, until all is paid and 1 year has passed since their last work and payment',
      keptName_other:
        'Their name and payroll reference, until all is paid and {{count}} years have passed since their last work and payment',
      timesheets_one: '1 timesheet, with its clocked times',
      timesheets_other:
        '{{count, number}} timesheets, with their clocked times',
      expenses_one: '1 expense, without its receipt',
      expenses_other: '{{count, number}} expenses, without their receipts',
      adjustments_one: '1 adjustment',
      adjustments_other: '{{count, number}} adjustments',
      payments_one: '1 payment',
      payments_other: '{{count, number}} payments',
      undecided_one:
        '1 timesheet or expense is still undecided. It will lose its photo, position and notes, so you may want to decide it first.',
      undecided_other:
        '{{count, number}} timesheets and expenses are still undecided. They will lose their photos, positions and notes, so you may want to decide them first.',
      owed: 'Whatever they are owed is still paid by the next pay run.',
      action: 'Erase for good',
      done: '{{name}} has been erased',
    },
    dismiss: {
      title: 'Withdraw {{name}}’s request?',
      body: 'Do this only if they have told you that they no longer want to be deleted. The audit trail records it.',
      action: 'Withdraw request',
      done: 'The request is withdrawn',
    },
  },
  es: {
    statuses: {
      invited: 'Con invitación',
      active: 'De alta',
      deactivated: 'De baja',
      erased: 'Datos borrados',
    },
    nameless: 'Una persona borrada',
    asksToBeDeleted: 'Pide el borrado',
    invitation: {
      mailed: 'Invitación enviada a {{email}}',
      titleOne: 'Dale su invitación a {{name}}',
      titleMany: 'Dale a cada persona su invitación',
      how: 'Este servidor no tiene correo configurado, así que no se ha enviado nada. Hay que abrir el enlace en el móvil, o elegir «Aceptar una invitación» en la app y escribir el correo y el código. Vale {{days}} días y no se volverá a mostrar.',
      codes: 'Códigos de invitación',
      code: 'Código',
      link: 'Enlace',
    },
    departure: {
      signedOut: 'Su sesión se cierra al instante.',
      nothingBooked: 'No tiene reservas que cancelar.',
      bookings_one: 'Se cancela 1 reserva y su plaza queda libre.',
      bookings_other:
        'Se cancelan {{count, number}} reservas y sus plazas quedan libres.',
      applications_one: 'Se cancela 1 solicitud.',
      applications_other: 'Se cancelan {{count, number}} solicitudes.',
      pay: 'Se le deberán {{amount}} por la cancelación.',
      working:
        'El turno que ya ha empezado sigue reservado, pero no podrá fichar: indica tú su horario en el parte de horas.',
    },
    deactivate: {
      title: '¿Dar de baja a {{name}}?',
      kept: 'Su historial se conserva y podrás volver a enviarle una invitación.',
      action: 'Dar de baja',
      done: '{{name}} está de baja',
    },
    erase: {
      title: '¿Borrar los datos de {{name}}?',
      warning: 'No se puede deshacer.',
      goes: 'Se borra al instante',
      details:
        'Correo, teléfono, dirección, fecha de nacimiento, dígitos de la cuenta, puestos y disponibilidad',
      name: 'Su nombre y su referencia de nómina, porque no tiene registros de pago',
      documents_one: '1 documento',
      documents_other: '{{count, number}} documentos',
      checks_one: '1 comprobación anotada',
      checks_other: '{{count, number}} comprobaciones anotadas',
      formResponses_one: '1 formulario enviado',
      formResponses_other: '{{count, number}} formularios enviados',
      timeOff_one: '1 petición de días libres',
      timeOff_other: '{{count, number}} peticiones de días libres',
      files_one: '1 foto u otro archivo',
      files_other: '{{count, number}} fotos, recibos y otros archivos',
      rest: 'Sus avisos, ofertas, gastos rechazados y solicitudes no trabajadas; todas las notas y ubicaciones de fichaje; y los detalles de su auditoría',
      trace:
        'Queda para siempre un rastro codificado de su nombre, correo y referencia de nómina, para que las importaciones omitan a esta persona.',
      stays: 'Se conserva como registro de pago',
      keptName_one:
        'Su nombre y su referencia de nómina, hasta que todo esté pagado y pase 1 año desde su último trabajo y pago',
      keptName_other:
        'Su nombre y su referencia de nómina, hasta que todo esté pagado y pasen {{count}} años desde su último trabajo y pago',
      timesheets_one: '1 parte de horas, con sus fichajes',
      timesheets_other: '{{count, number}} partes de horas, con sus fichajes',
      expenses_one: '1 gasto, sin su recibo',
      expenses_other: '{{count, number}} gastos, sin sus recibos',
      adjustments_one: '1 ajuste',
      adjustments_other: '{{count, number}} ajustes',
      payments_one: '1 pago',
      payments_other: '{{count, number}} pagos',
      undecided_one:
        'Queda 1 parte de horas o gasto por decidir. Perderá su foto, su ubicación y sus notas, así que quizá prefieras decidirlo antes.',
      undecided_other:
        'Quedan {{count, number}} partes de horas y gastos por decidir. Perderán sus fotos, ubicaciones y notas, así que quizá prefieras decidirlos antes.',
      owed: 'Lo que se le deba se pagará igualmente en la próxima nómina.',
      action: 'Borrar para siempre',
      done: 'Se han borrado los datos de {{name}}',
    },
    dismiss: {
      title: '¿Retirar la petición de {{name}}?',
      body: 'Hazlo solo si te ha dicho que ya no quiere que se borren sus datos. Constará en la auditoría.',
      action: 'Retirar la petición',
      done: 'Petición retirada',
    },
  },
});
