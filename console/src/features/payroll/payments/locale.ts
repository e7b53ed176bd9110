import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    periods: 'Pay periods',
    allPeriods: 'All periods',
    payments: 'Payments',
    somePending_one: '1 pending',
    somePending_other: '{{count, number}} pending',
    empty: 'No payments yet',
    emptyDetail:
      'Run pay once people have worked, and each period appears here with its totals.',
    toRun: 'Go to the pay run',
    markPaid: 'Mark paid',
    allPaid: 'All of these are paid',
    made: 'Made',
    markedPaid: 'Marked paid',
    statement: 'Statement',
    downloadStatement: 'Download the statement',
    byHand: {
      title: 'Write a payment by hand',
      intro:
        'For what a pay run does not make, such as a shift paid early or an expense in another currency. To add to the next run, use an adjustment.',
      lines: 'Lines',
      line: 'Line {{number}}',
      source: 'For',
      nothingOnRecord: 'Nothing on record',
      shifts: 'Unpaid shifts',
      expenses: 'Approved expenses',
      shiftHint:
        'If you pay less than the timesheet, the rest is held for your approval. If you pay more, it is never taken back.',
      extraHint:
        'This is paid on top of their hours, and no run takes it back.',
      addLine: 'Add a line',
      removeLine: 'Remove line {{number}}',
      save: 'Make the payment',
      done: 'A payment of {{amount}} is now pending',
    },
  },
  es: {
    periods: 'Periodos de pago',
    allPeriods: 'Todos los periodos',
    payments: 'Pagos',
    somePending_one: '1 pendiente',
    somePending_other: '{{count, number}} pendientes',
    empty: 'Aún no hay pagos',
    emptyDetail:
      'Genera la nómina cuando haya horas trabajadas, y cada periodo aparecerá aquí con sus totales.',
    toRun: 'Ir a generar la nómina',
    markPaid: 'Marcar como pagado',
    allPaid: 'Todos están pagados',
    made: 'Creado',
    markedPaid: 'Marcado como pagado',
    statement: 'Recibo',
    downloadStatement: 'Descargar el recibo',
    byHand: {
      title: 'Crear un pago manual',
      intro:
        'Para lo que no sale en una nómina, como un turno pagado por adelantado o un gasto en otra moneda. Para sumar algo a la próxima, usa un ajuste.',
      lines: 'Líneas',
      line: 'Línea {{number}}',
      source: 'Corresponde a',
      nothingOnRecord: 'Nada registrado',
      shifts: 'Turnos sin pagar',
      expenses: 'Gastos aprobados',
      shiftHint:
        'Si pagas menos que el parte de horas, el resto queda retenido hasta que lo apruebes. Si pagas más, nunca se descuenta.',
      extraHint: 'Se paga además de sus horas, y ninguna nómina lo descuenta.',
      addLine: 'Añadir una línea',
      removeLine: 'Quitar la línea {{number}}',
      save: 'Crear el pago',
      done: 'Hay un nuevo pago pendiente de {{amount}}',
    },
  },
});
