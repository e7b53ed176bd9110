import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    tabs: {
      overview: 'Overview',
      shifts: 'Past and cancelled shifts',
      timesheets: 'Timesheets',
      pay: 'Pay and expenses',
      history: 'History',
    },
    showMore: 'Show more',
    seeAll: 'See all',
    actions: {
      reinvite: 'Invite again',
      inviteBack: 'Invite back',
      deactivate: 'Deactivate',
      erase: 'Erase',
    },
    reinvite: {
      title: 'Send {{name}} a new invitation?',
      invited: 'Their earlier code stops working.',
      active:
        'They are signed out, and their password stops working until they accept it and choose another.',
      deactivated: 'They can be booked again, and they keep their history.',
      action: 'Send invitation',
    },
    notices: {
      deletion: 'They asked to be deleted on {{day}}',
      deletionForOthers: 'Only an owner can erase a person.',
      invited:
        'They have not accepted an invitation yet. You can book them, but they cannot use the app.',
      deactivated: 'They cannot sign in or be booked.',
      erased: 'Their personal data has been erased. Only pay records are left.',
    },
    details: {
      title: 'Details',
      none: 'No details are kept.',
    },
    availability: {
      title: 'Availability',
      none: 'They have not said when they can work.',
      allDay: 'All day',
      notFree: 'Not free',
    },
    qualifications: {
      title: 'Qualifications',
      none: 'None yet. Approve a document, or record a check that you made yourself.',
      noneDefined: 'Your agency has no qualifications yet.',
      define: 'Add one in Settings',
      required: 'Everyone needs this to be booked',
      until: 'Valid until {{day}}',
      ended: 'Ended on {{day}}',
      noEnd: 'No end date',
      checked: 'Checked on {{day}}',
      removeCheck: 'Remove the check of {{name}}',
      removeTitle: 'Remove the check of {{name}}?',
      removeBody:
        'Unless a document proves it, they can no longer be booked on shifts that need it. No booking is cancelled.',
    },
    check: {
      action: 'Record a check',
      title: 'Record a check for {{name}}',
      intro:
        'For something that you have seen yourself. It counts as an approved document does, and replaces any earlier check.',
      qualification: 'Qualification',
      expiresOn: 'Valid until',
      choose: 'Choose a qualification.',
      done: 'Check recorded',
    },
    documents: {
      title: 'Documents',
      none: 'They have sent no documents from the app.',
      sent: 'Sent on {{day}}',
    },
    timeOff: {
      title: 'Time off',
      none: 'They have asked for no time off.',
      takeBack: 'Asks to take it back',
    },
    verdicts: {
      waiting: 'To review',
      approved: 'Approved',
      rejected: 'Rejected',
      expired: 'Expired',
      paid: 'Paid',
    },
    shifts: {
      upcoming: 'Upcoming shifts',
      noneUpcoming: 'They are not booked, and have applied for nothing.',
      shift: 'Shift',
      role: 'Role',
      venue: 'Venue',
      when: 'When',
      nonePast: 'No past shifts',
      nonePastDetail:
        'Shifts that they worked, missed, dropped out of or were turned down for will be listed here.',
    },
    timesheets: {
      hours: 'Paid hours',
      total: 'Pay',
      none: 'No timesheets',
      noneDetail:
        'One is made when they check in, or when a shift that they are booked on ends.',
    },
    pay: {
      payments: 'Payments',
      noPayments: 'No pay run has paid them yet.',
      paidOn: 'Paid on {{day}}',
      dueOn: 'Due on {{day}}',
      pending: 'Pending',
      expenses: 'Expenses',
      noExpenses: 'They have claimed no expenses.',
      adjustments: 'Adjustments',
      noAdjustments: 'No bonuses or deductions.',
      addAdjustment: 'Add an adjustment',
      onPayment: 'On a payment',
      nextRun: 'Awaits a pay run',
    },
  },
  es: {
    tabs: {
      overview: 'Resumen',
      shifts: 'Turnos pasados y cancelados',
      timesheets: 'Horas',
      pay: 'Pagos y gastos',
      history: 'Historial',
    },
    showMore: 'Mostrar más',
    seeAll: 'Ver todo',
    actions: {
      reinvite: 'Volver a invitar',
      inviteBack: 'Readmitir',
      deactivate: 'Dar de baja',
      erase: 'Borrar sus datos',
    },
    reinvite: {
      title: '¿Enviar una nueva invitación a {{name}}?',
      invited: 'Su código anterior dejará de valer.',
      active:
        'Se cierra su sesión y su contraseña deja de valer. Elegirá otra al aceptar la invitación.',
      deactivated: 'Podrá volver a tener reservas, y conserva su historial.',
      action: 'Enviar invitación',
    },
    notices: {
      deletion: 'Pidió el borrado de sus datos el {{day}}',
      deletionForOthers: 'Solo una cuenta de titular puede borrarlos.',
      invited:
        'Aún no ha aceptado ninguna invitación. Puedes reservarle turnos, pero no puede usar la app.',
      deactivated: 'No puede iniciar sesión ni tener reservas.',
      erased:
        'Sus datos personales se han borrado. Solo quedan los registros de pago.',
    },
    details: {
      title: 'Datos',
      none: 'No se conserva ningún dato.',
    },
    availability: {
      title: 'Disponibilidad',
      none: 'No ha indicado cuándo puede trabajar.',
      allDay: 'Todo el día',
      notFree: 'No disponible',
    },
    qualifications: {
      title: 'Acreditaciones',
      none: 'Aún no tiene. Aprueba un documento o anota una comprobación que hayas hecho tú.',
      noneDefined: 'Tu agencia aún no tiene acreditaciones.',
      define: 'Añade una en Ajustes',
      required: 'Hace falta para cualquier reserva',
      until: 'En vigor hasta el {{day}}',
      ended: 'Caducó el {{day}}',
      noEnd: 'No caduca',
      checked: 'Comprobada el {{day}}',
      removeCheck: 'Quitar la comprobación de {{name}}',
      removeTitle: '¿Quitar la comprobación de {{name}}?',
      removeBody:
        'Salvo que la acredite un documento, no se le podrán reservar turnos que la exijan. No se cancela ninguna reserva.',
    },
    check: {
      action: 'Anotar comprobación',
      title: 'Anotar una comprobación de {{name}}',
      intro:
        'Para algo que has visto tú. Cuenta como un documento aprobado y sustituye a la comprobación anterior.',
      qualification: 'Acreditación',
      expiresOn: 'Válida hasta',
      choose: 'Elige una acreditación.',
      done: 'Comprobación anotada',
    },
    documents: {
      title: 'Documentos',
      none: 'No ha enviado documentos desde la app.',
      sent: 'Enviado el {{day}}',
    },
    timeOff: {
      title: 'Días libres',
      none: 'No ha pedido días libres.',
      takeBack: 'Pide anularlos',
    },
    verdicts: {
      waiting: 'Por revisar',
      approved: 'Aprobado',
      rejected: 'Rechazado',
      expired: 'Caducado',
      paid: 'Pagado',
    },
    shifts: {
      upcoming: 'Próximos turnos',
      noneUpcoming: 'No tiene reservas ni solicitudes.',
      shift: 'Turno',
      role: 'Puesto',
      venue: 'Recinto',
      when: 'Cuándo',
      nonePast: 'No hay turnos pasados',
      nonePastDetail:
        'Aquí aparecerán los turnos que trabajó, a los que faltó, que dejó o para los que se le rechazó.',
    },
    timesheets: {
      hours: 'Horas pagadas',
      total: 'Importe',
      none: 'No hay partes de horas',
      noneDetail:
        'Se crea uno cuando ficha la entrada, o cuando acaba un turno que tenía reservado.',
    },
    pay: {
      payments: 'Pagos',
      noPayments: 'Aún no ha entrado en ninguna nómina.',
      paidOn: 'Pagado el {{day}}',
      dueOn: 'Previsto para el {{day}}',
      pending: 'Pendiente',
      expenses: 'Gastos',
      noExpenses: 'No ha enviado gastos.',
      adjustments: 'Ajustes',
      noAdjustments: 'No hay primas ni descuentos.',
      addAdjustment: 'Añadir un ajuste',
      onPayment: 'En un pago',
      nextRun: 'Próxima nómina',
    },
  },
});
