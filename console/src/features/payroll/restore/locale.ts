import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Pay runs are stopped: your records were restored from a backup',
    lost: 'Anything recorded after about {{time}} may be missing, so wages that you have paid since then look unpaid again.',
    paidUpTo: 'The payments on record go up to {{day}}.',
    noPayments: 'There are no payments on record.',
    steps: {
      redo: 'Enter again the times, approvals and adjustments that those wages included.',
      pending_one: 'Mark the pending payment paid, if you have paid it.',
      pending_other:
        'Of the {{count, number}} pending payments, mark paid those that you have paid.',
      record:
        'Choose below each period that you have paid since, oldest first, and record it as paid. Your payroll files or bank statements show which.',
      confirm: 'Confirm here. If you have paid nothing since, do so now.',
    },
    confirm: {
      action: 'Confirm, and allow pay runs',
      title: 'Is everything that you paid on record?',
      body: 'The next run pays all that looks unpaid. Any wages that you paid after {{time}} and have not recorded would be paid twice.',
      agree: 'Yes, allow pay runs',
      done: 'Pay runs are allowed again',
    },
    record: {
      heading: 'A period that you have already paid',
      intro:
        'This is what looks unpaid. Compare it with the payroll file that you sent.',
      action: 'Record as already paid',
      title: 'Record {{days}} as paid',
      body: 'The payments are marked paid at once, and cannot be deleted. Nobody is told.',
      payDate: 'Paid on',
      payDateMissing: 'Choose the day on which you paid.',
      leaveOut: 'Anyone whom you did not pay',
      leaveOutHint: 'Their wages wait for the next run.',
      total_one: '{{amount}} to 1 person',
      total_other: '{{amount}} to {{count, number}} people',
      held_one:
        '1 shift or expense is held back. If you paid it, put it right and record this period again.',
      held_other:
        '{{count, number}} shifts and expenses are held back. If you paid them, put them right and record this period again.',
      submit: 'Record as paid',
      done_one: '1 payment recorded as paid',
      done_other: '{{count, number}} payments recorded as paid',
    },
  },
  es: {
    title:
      'No se pueden generar nóminas: tus datos se han restaurado de una copia de seguridad',
    lost: 'Puede faltar todo lo registrado después de la copia (aprox. {{time}}), así que los sueldos que hayas pagado desde entonces vuelven a figurar sin pagar.',
    paidUpTo: 'Los pagos registrados llegan hasta el {{day}}.',
    noPayments: 'No hay ningún pago registrado.',
    steps: {
      redo: 'Vuelve a introducir las horas, aprobaciones y ajustes que incluían esos sueldos.',
      pending_one: 'Marca como pagado el pago pendiente, si ya lo has pagado.',
      pending_other:
        'De los {{count, number}} pagos pendientes, marca como pagados los que ya hayas pagado.',
      record:
        'Elige abajo cada periodo que hayas pagado desde entonces, empezando por el más antiguo, y regístralo como pagado. Los verás en tus archivos de nómina o extractos bancarios.',
      confirm:
        'Confírmalo aquí. Si no has pagado nada desde entonces, hazlo ya.',
    },
    confirm: {
      action: 'Confirmar y permitir nóminas',
      title: '¿Está registrado todo lo que has pagado?',
      body: 'La próxima nómina pagará todo lo que figure sin pagar. Los sueldos que hayas pagado después de la copia ({{time}}) y no hayas registrado se pagarían dos veces.',
      agree: 'Sí, permitir nóminas',
      done: 'Ya se pueden generar nóminas',
    },
    record: {
      heading: 'Un periodo que ya has pagado',
      intro:
        'Esto es lo que figura sin pagar. Compáralo con el archivo de nómina que enviaste.',
      action: 'Registrar como ya pagado',
      title: 'Registrar {{days}} como pagado',
      body: 'Los pagos se marcan como pagados al momento y no se pueden eliminar. No se avisa a nadie.',
      payDate: 'Pagado el',
      payDateMissing: 'Elige el día en que pagaste.',
      leaveOut: 'Personas a las que no pagaste',
      leaveOutHint: 'Su sueldo queda para la próxima nómina.',
      total_one: '{{amount}} a 1 persona',
      total_other: '{{amount}} a {{count, number}} personas',
      held_one:
        'Hay 1 turno o gasto retenido. Si lo pagaste, corrígelo y vuelve a registrar este periodo.',
      held_other:
        'Hay {{count, number}} turnos y gastos retenidos. Si los pagaste, corrígelos y vuelve a registrar este periodo.',
      submit: 'Registrar como pagado',
      done_one: '1 pago registrado como pagado',
      done_other: '{{count, number}} pagos registrados como pagados',
    },
  },
});
