import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Next pay run',
    intro:
      'A run makes one pending payment for each person. It moves no money, and you can delete it until it is marked paid.',
    presets: {
      lastWeek: 'Last week',
      thisWeek: 'This week',
      lastFortnight: 'Last two weeks',
      lastMonth: 'Last month',
      thisMonth: 'This month',
    },
    noPayDate: 'Pay date (optional)',
    run_one: 'Run pay for 1 person',
    run_other: 'Run pay for {{count, number}} people',
    ran_one: '1 payment made. Download the file next.',
    ran_other: '{{count, number}} payments made. Download the file next.',
    earlier_one: 'Also pay 1 shift or expense from before {{day}} ({{amount}})',
    earlier_other:
      'Also pay {{count, number}} shifts and expenses from before {{day}} ({{amount}})',
    working_one:
      '1 person is still at work, and that shift is left for a later run.',
    working_other:
      '{{count, number}} people are still at work, and those shifts are left for a later run.',
    notOver:
      'This period is not over. Work that ends later will go on the next run.',
    joinsPending:
      'This period already has pending payments, and these would join them in one file. If you have sent that file off, mark those paid first.',
    morePending: 'More periods have pending payments',
    failed: 'Pay was not run',
    changed:
      'What is owed changed after this preview was made, or a colleague has run pay. Check the new figures, and run it again.',
    unanswered: 'No answer came from the server',
    unansweredDetail:
      'If the run went through, its payments appear at the top of this page. Running it again pays nobody twice.',
    nothing: 'Nothing in this period awaits a run',
    nothingDetail:
      'Hours appear here once people have checked out, and expenses once they are approved.',
    whoIsPaid: 'Who is paid',
    remarks: 'Remarks',
    owes: 'Owes the agency',
    nothingOwed: 'This run would pay them nothing',
    owedIn: 'What the next run would pay',
    held: {
      title_one: '1 is held back',
      title_other: '{{count, number}} are held back',
      label: 'Held back',
      intro:
        'Open one to put it right, and it joins this run. Otherwise it waits for a later one.',
      firstOnly: 'These are the first {{count, number}}.',
      inTimesheets: 'Approve many in Timesheets',
      what: 'For',
      why: 'Why',
      asItStands: 'As it stands',
      expense: 'An expense',
      otherCurrency: 'In {{currency}}: pay it by hand',
    },
  },
  es: {
    title: 'Próxima nómina',
    intro:
      'Al generarla se crea un pago pendiente por persona. No mueve dinero, y puedes eliminarla hasta que la marques como pagada.',
    presets: {
      lastWeek: 'Semana pasada',
      thisWeek: 'Esta semana',
      lastFortnight: 'Dos semanas',
      lastMonth: 'Mes pasado',
      thisMonth: 'Este mes',
    },
    noPayDate: 'Fecha de pago (opcional)',
    run_one: 'Generar para 1 persona',
    run_other: 'Generar para {{count, number}} personas',
    ran_one: '1 pago creado. Ahora descarga el archivo.',
    ran_other: '{{count, number}} pagos creados. Ahora descarga el archivo.',
    earlier_one:
      'Pagar también 1 turno o gasto anterior al {{day}} ({{amount}})',
    earlier_other:
      'Pagar también {{count, number}} turnos y gastos anteriores al {{day}} ({{amount}})',
    working_one:
      '1 persona sigue trabajando, y ese turno queda para otra nómina.',
    working_other:
      '{{count, number}} personas siguen trabajando, y esos turnos quedan para otra nómina.',
    notOver:
      'Este periodo no ha terminado. El trabajo que acabe más tarde irá en la siguiente nómina.',
    joinsPending:
      'Este periodo ya tiene pagos pendientes, y estos irían con ellos en un solo archivo. Si ya lo has enviado, márcalos antes como pagados.',
    morePending: 'Hay más periodos con pagos pendientes',
    failed: 'No se ha generado la nómina',
    changed:
      'Lo que se debe ha cambiado desde esta vista previa, o alguien ya ha generado la nómina. Revisa las nuevas cifras y vuelve a generarla.',
    unanswered: 'El servidor no ha respondido',
    unansweredDetail:
      'Si se generó, sus pagos aparecen al principio de esta página. Generarla otra vez no paga a nadie dos veces.',
    nothing: 'No queda nada por generar en este periodo',
    nothingDetail:
      'Las horas aparecen aquí cuando se ficha la salida, y los gastos cuando se aprueban.',
    whoIsPaid: 'Quién cobra',
    remarks: 'Observaciones',
    owes: 'Debe a la agencia',
    nothingOwed: 'Esta nómina no le pagaría nada',
    owedIn: 'Lo que pagaría la próxima nómina',
    held: {
      title_one: '1 retenido',
      title_other: '{{count, number}} retenidos',
      label: 'Retenidos',
      intro:
        'Abre uno para resolverlo y entrará en esta nómina. Si no, esperará a otra.',
      firstOnly: 'Estos son los primeros {{count, number}}.',
      inTimesheets: 'Aprobar varios en Horas',
      what: 'Concepto',
      why: 'Motivo',
      asItStands: 'Importe actual',
      expense: 'Un gasto',
      otherCurrency: 'En {{currency}}: págalo a mano',
    },
  },
});
