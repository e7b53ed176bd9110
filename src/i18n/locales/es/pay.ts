export const pay = {
  empty: 'Aún no hay nada que cobrar',
  emptyDetail:
    'Cuando tengas una reserva, podrás seguir aquí cada turno hasta cobrarlo.',
  toCome: 'Ganado y por cobrar',
  mayChange: 'Incluye {{amount}} por revisar, que puede cambiar.',
  beforeTax: 'en bruto',
  estimated: 'estimación',
  plus: 'Más {{amounts}}',
  nextDue: 'El próximo, el {{date}}',
  lastPaid: 'Hasta hoy · último el {{date}}',
  figures: {
    booked: {
      name: 'Reservado',
      short: 'Reservado',
      none: 'No hay turnos reservados',
    },
    unpaid: {
      name: 'Sin liquidar',
      short: 'Sin liquidar',
      none: 'No hay nada a la espera',
    },
    pending: {
      name: 'Pendiente',
      short: 'Pendiente',
      none: 'Ningún pago en camino',
    },
    paid: { name: 'Pagado', short: 'Pagado', none: 'Nada todavía' },
  },
  count: {
    shifts_one: '{{count}} turno',
    shifts_other: '{{count}} turnos',
    expenses_one: '{{count}} gasto',
    expenses_other: '{{count}} gastos',
    payments_one: '{{count}} pago',
    payments_other: '{{count}} pagos',
    held: '{{count}} en espera',
    missed: '{{count}} sin fichar',
  },
  chart: {
    title: 'Importe bruto por mes trabajado',
    total: '{{amount}} en bruto',
    nothing: 'Nada trabajado ni reservado',
  },
  standings: {
    nothing: 'Nada que cobrar',
    held: 'En espera',
    unpaid: 'Sin liquidar',
    pending: 'Pendiente',
    paid: 'Pagado',
  },
  estimate: {
    whole: 'Unos {{amount}} brutos',
    rest: 'Unos {{amount}} brutos por lo que queda',
    flat: 'Importe fijo, en bruto',
    break: {
      hour: '{{length}} de descanso no pagado',
      shift: '{{length}} de descanso',
    },
    includes: 'incluye {{extras}}',
  },
  lines: {
    basic: 'Salario base',
    minimum: 'Complemento de horas mínimas',
    overtime: 'Recargo por horas extra',
    doubleTime: 'Recargo por horas dobles',
    cancellation: 'Compensación por cancelación',
    holiday: 'Vacaciones',
  },
  calculation: {
    hour: '{{hours}} h × {{rate}}',
    shift: '{{hours}} h por un fijo de {{rate}}',
  },
  correction: 'Corregido a {{now}}, menos {{earlier}} de pagos anteriores.',
  expenseNames: {
    travel: 'Gasto de transporte',
    meals: 'Gasto de comidas',
    parking: 'Gasto de aparcamiento',
    other: 'Gasto',
  },
  heldFor: {
    missing_check_out: 'En espera: falta la salida',
    open_query: 'En espera: reclamado',
    flagged: 'En espera: entrada marcada',
    overrun: 'En espera: se alargó',
    other_currency: 'En espera: otra moneda',
  },
  holds: {
    missed:
      'Sin fichar la entrada no cuenta ninguna hora. Si hiciste este turno, di a tu agencia cuándo.',
    missing_check_out:
      'Falta la salida, así que aún no cuenta ninguna hora. Di a tu agencia cuándo terminaste.',
    open_query:
      'Tu agencia tiene tu reclamación. El turno se liquida cuando responda.',
    flagged:
      'Tu entrada quedó marcada, así que tu agencia la revisa antes de pagar. No tienes que hacer nada.',
    overrun:
      'Fichaste más de media hora por encima de lo previsto, así que tu agencia lo revisa antes de pagar. Si las horas están mal, reclámalas.',
    other_currency:
      'Está en otra moneda, así que tu agencia lo paga aparte. Pregúntale si no llega.',
  },
  booked: {
    note: 'Es una estimación según el horario previsto. Cobras las horas que trabajes.',
    emptyDetail: 'Cuando tengas una reserva, verás aquí lo que puedes ganar.',
  },
  unpaid: {
    title: 'Sin liquidar',
    label: 'Turnos trabajados y gastos aprobados',
    held: 'En espera',
    missed: 'Sin fichar',
    ready: 'Listo para liquidar',
    emptyDetail:
      'Los turnos trabajados y los gastos aprobados se quedan aquí hasta que tu agencia los incluye en un pago.',
  },
  payments: {
    title: 'Pagos',
    seeAll: 'Todos los pagos',
    all: { name: 'Todos', empty: 'Aún no hay pagos' },
    pending: { name: 'Pendientes', empty: 'No hay pagos pendientes' },
    paid: { name: 'Pagados', empty: 'Aún no has cobrado nada' },
    emptyDetail: 'Cada pago aparece aquí en cuanto tu agencia lo prepara.',
  },
  payment: {
    title: 'Pago',
    due: 'Previsto el {{date}}',
    undated: 'Aún sin fecha de pago',
    negative:
      'Descuenta más de lo que suma. Pregunta a tu agencia cómo se va a saldar.',
    kinds: {
      shift: 'Turnos',
      correction: 'Correcciones',
      expense: 'Gastos',
      other: 'Otros',
    },
    missing: 'Este pago no está disponible',
    missingDetail:
      'Puede que tu agencia lo haya retirado para hacer otro. Lo que se te deba sigue en Pagos.',
  },
  discrepancy: {
    less: '{{difference}} menos de lo que suman tus horas: {{calculation}} son {{expected}}.',
    more: '{{difference}} más de lo que suman tus horas: {{calculation}} son {{expected}}.',
    cut: 'Tu agencia fijó estas horas. Son {{difference}} menos de lo que fichaste: {{calculation}} son {{expected}}.',
    changed:
      'Las horas han cambiado después. La diferencia, {{difference}}, irá en otro pago.',
    corrected: 'Se corrigió después, en el pago del {{period}}.',
    expense: 'Pediste {{amount}}. Pregunta a tu agencia por la diferencia.',
  },
  worked: {
    title: 'Turnos trabajados',
    byHand: 'Tu agencia fijó este importe.',
    seeAll: 'Todos los turnos trabajados',
    note: 'Horas a pagar e importes en bruto.',
    empty: 'Aún no has trabajado ningún turno',
    emptyDetail:
      'Cada turno aparece aquí con sus horas cuando fichas la salida.',
  },
  expenses: {
    title: 'Gastos',
    shortcut: 'Mis gastos',
    invitation: 'Transporte, comidas y aparcamiento',
    waiting_one: '{{count}} gasto por revisar',
    waiting_other: '{{count}} gastos por revisar',
  },
  hours: {
    title: 'Horas y pago',
    clocked: 'Fichado',
    payable: 'A pagar',
    pay: 'En bruto',
    none: 'Nada',
    payment: 'Pago, {{period}}',
    cancelled: '¿Lo trabajaste de todos modos? Dile tus horas a tu agencia.',
  },
  query: {
    title: 'Reclamar mis horas',
    clocked: 'Fichaste {{times}}',
    noCheckIn: 'No consta la entrada',
    noCheckOut: 'Entrada a las {{time}}, sin salida',
    start: { time: 'Empecé a las', day: 'Día de inicio' },
    end: { time: 'Terminé a las', day: 'Día de fin' },
    skipped:
      'Esa noche se adelantó la hora y no hubo {{picked}}. Se ha puesto {{clock}}.',
    repeated: 'Esa noche se atrasó la hora. ¿Qué {{clock}}?',
    first: 'Antes del cambio',
    second: 'Después del cambio',
    break: 'Descanso no pagado, en minutos',
    notMinutes: 'Escribe minutos enteros, como 30.',
    note: 'Nota',
    notePlaceholder: 'Qué pasó y quién puede confirmarlo',
    noteHint: 'Decide tu agencia. Lo que fichaste queda registrado.',
    ifApproved: 'Si se aprueba',
    more: '{{amount}} más que ahora',
    less: '{{amount}} menos que ahora',
    send: 'Enviar reclamación',
    sent: 'Reclamación enviada a tu agencia',
    withBreak: '{{times}}, {{minutes}} min de descanso',
    statuses: {
      open: 'Reclamación abierta',
      approved: 'Reclamación aprobada',
      rejected: 'Reclamación rechazada',
    },
  },
};
