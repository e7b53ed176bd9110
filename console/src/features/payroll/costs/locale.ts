import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    groupBy: 'Group by',
    by: { week: 'Week', client: 'Client', event: 'Event' },
    title: {
      week: 'Hours and cost by week',
      client: 'Hours and cost by client',
      event: 'Hours and cost by event',
    },
    none: { client: 'No client', event: 'No event' },
    show: 'The chart shows',
    measure: { total: 'Cost', hours: 'Hours' },
    largest: 'The {{count, number}} largest. The table has them all.',
    days: 'Days',
    timesheets: 'Timesheets',
    held: 'Held',
    totalCost: 'Total cost',
    counts:
      'Work counts on its own day, paid yet or not, with adjustments and approved expenses. Held timesheets count as they stand. Tax, payments written by hand and other currencies are left out.',
    empty: 'No work in these days',
    emptyDetail:
      'Choose other days, or come back once people have checked out.',
  },
  es: {
    groupBy: 'Agrupar por',
    by: { week: 'Semana', client: 'Cliente', event: 'Evento' },
    title: {
      week: 'Horas y coste por semana',
      client: 'Horas y coste por cliente',
      event: 'Horas y coste por evento',
    },
    none: { client: 'Sin cliente', event: 'Sin evento' },
    show: 'El gráfico muestra',
    measure: { total: 'Coste', hours: 'Horas' },
    largest: 'Los {{count, number}} mayores. En la tabla están todos.',
    days: 'Días',
    timesheets: 'Partes',
    held: 'Retenido',
    totalCost: 'Coste total',
    counts:
      'El trabajo cuenta en su propio día, esté pagado o no, con los ajustes y los gastos aprobados. Los partes retenidos cuentan tal como están. No se incluyen impuestos, pagos manuales ni otras monedas.',
    empty: 'No hay trabajo en estos días',
    emptyDetail: 'Elige otros días o vuelve cuando se hayan fichado salidas.',
  },
});
