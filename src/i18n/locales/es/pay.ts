export const pay = {
  empty: 'Aún no hay nada que cobrar',
  emptyDetail:
    'Cuando tengas una reserva, podrás seguir aquí cada turno hasta cobrarlo.',
  toCome: 'Ganado y por cobrar',
  caveats: {
    held: 'Incluye {{amount}} por revisar, que pueden cambiar.',
    unsent:
      'Incluye {{amount}} estimados, de trabajo que solo está en este teléfono.',
  },
  beforeTax: 'en bruto',
  estimated: 'estimación',
  plus: 'Más {{amounts}}',
  nextDue: 'El próximo, el {{date}}',
  adjustment: 'Ajuste',
  figures: {
    booked: { name: 'Reservado', none: 'No hay turnos reservados' },
    unpaid: { name: 'Sin incluir en un pago', none: 'No hay nada a la espera' },
    pending: { name: 'En camino', none: 'Ningún pago previsto' },
  },
  count: {
    shifts_one: '{{count}} turno',
    shifts_other: '{{count}} turnos',
    expenses_one: '{{count}} gasto',
    expenses_other: '{{count}} gastos',
    payments_one: '{{count}} pago',
    payments_other: '{{count}} pagos',
    adjustments_one: '{{count}} ajuste',
    adjustments_other: '{{count}} ajustes',
    needingTimes_one: 'Faltan tus horas de {{count}} turno',
    needingTimes_other: 'Faltan tus horas de {{count}} turnos',
  },
  chart: {
    title: 'Importe bruto por mes trabajado',
    total: '{{amount}} en bruto',
    nothing: 'Nada trabajado ni reservado',
    key: {
      booked: 'Reservado',
      unpaid: 'Sin incluir',
      pending: 'En camino',
      paid: 'Pagado',
    },
  },
  standings: {
    nothing: 'Nada que cobrar',
    held: 'En espera',
    unsent: 'Solo en este teléfono',
    unpaid: 'Sin incluir en un pago',
    pending: 'En camino',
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
    hourly: '{{hours}}\u00a0h × {{rate}}',
    extra: '{{hours}}\u00a0h × {{rate}} de recargo',
    flat: '{{hours}}\u00a0h, importe fijo',
    hours: '{{hours}}\u00a0h',
  },
  correction:
    'El turno suma ahora {{now}}. Los pagos anteriores incluían {{earlier}}.',
  expenseNames: {
    travel: 'Gasto de transporte',
    meals: 'Gasto de comidas',
    parking: 'Gasto de aparcamiento',
    other: 'Gasto',
  },
  heldFor: {
    missing_check_in: 'En espera: falta la entrada',
    missing_check_out: 'En espera: falta la salida',
    open_query: 'En espera: reclamado',
    flagged: 'En espera: entrada marcada',
    overrun: 'En espera: se alargó',
    overlap: 'En espera: se solapa',
    conflict: 'En espera: datos distintos',
    left_early: 'En espera: acabó antes',
    part_paid: 'En espera: pagado en parte',
    other: 'En espera',
  },
  holds: {
    missing_check_in:
      'Sin fichar la entrada no cuenta ninguna hora. Si hiciste este turno, di a tu agencia cuándo.',
    missing_check_out:
      'Falta la salida, así que aún no cuenta ninguna hora. Di a tu agencia cuándo terminaste.',
    open_query:
      'Tu agencia tiene tus horas. El turno se liquida cuando responda.',
    flagged:
      'Tu entrada quedó marcada, así que tu agencia la revisa antes de pagar. No tienes que hacer nada.',
    overrun:
      'Se alargó más de media hora, así que tu agencia revisa ese tiempo antes de pagar.',
    overlap:
      'Estas horas se solapan con otro turno tuyo. Tu agencia decide en cuál cuentan y luego paga los dos.',
    conflict:
      'Tu agencia tiene dos datos de este turno que no coinciden, como una segunda entrada. Aclarará las horas antes de pagar.',
    left_early:
      'Terminaste más de media hora antes, así que tu agencia decide si te corresponden las horas mínimas antes de pagar.',
    part_paid:
      'A tus pagos de este turno les faltan {{amount}} para llegar al total. Tu agencia debe aprobar el resto para pagarlo.',
    other: 'Tu agencia está revisando este turno antes de pagarlo.',
    other_currency:
      'Está en otra moneda, así que tu agencia lo paga aparte. Pregúntale si no llega.',
  },
  booked: {
    note: 'Es una estimación según el horario previsto y las normas de tu agencia, sin horas extra semanales. Cobras las horas que trabajes.',
    emptyDetail: 'Cuando tengas una reserva, verás aquí lo que puedes ganar.',
  },
  unpaid: {
    label: 'Turnos, gastos aprobados y ajustes',
    needsTimes: 'Faltan tus horas',
    unsent: 'Solo en este teléfono',
    held: 'En espera de tu agencia',
    ready: 'Listo para un pago',
    emptyDetail:
      'Los turnos trabajados y los gastos aprobados se quedan aquí hasta que tu agencia los incluye en un pago.',
  },
  payments: {
    title: 'Pagos',
    seeAll: 'Todos los pagos',
    toDate: '{{amounts}} cobrados hasta hoy',
    all: { name: 'Todos', empty: 'Aún no hay pagos' },
    pending: { name: 'En camino', empty: 'No hay pagos en camino' },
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
      other: 'Ajustes',
    },
    missing: 'Este pago no está disponible',
    missingDetail:
      'Puede que tu agencia lo haya retirado para hacer otro. Lo que se te deba sigue en Pagos.',
  },
  statement: {
    open: 'Abrir el detalle',
    save: 'Guardar PDF',
    saved: 'Detalle guardado',
    note: 'El detalle va en bruto y no es una nómina.',
    offline: 'Necesitas conexión para ver el detalle.',
    noViewer: 'Ninguna aplicación de este teléfono abre PDF. Puedes guardarlo.',
  },
  remarks: {
    unsent:
      'Tu agencia aún no tiene esta salida, así que el importe es una estimación. Se enviará sola cuando haya cobertura.',
    noShow:
      'Tu agencia anotó que no te presentaste, así que no se paga ninguna hora. Si estuviste, reclama tus horas.',
    cut: 'Tu agencia fijó {{length}} menos de lo que fichaste. Si no es correcto, reclama tus horas.',
    onTop: 'Tu agencia añadió {{amount}} a lo que suman las horas.',
    byHand: 'Tu agencia fijó este importe, {{amount}}, sin contar horas.',
    changed:
      'El importe de este turno ha cambiado después. La diferencia, {{difference}}, irá en otro pago.',
    corrected: 'Se corrigió después, en el pago del {{period}}.',
    expense: 'Pediste {{amount}}. Pregunta a tu agencia por la diferencia.',
  },
  worked: {
    title: 'Turnos trabajados',
    seeAll: 'Todos los turnos trabajados',
    note: 'Tiempo pagado e importes en bruto.',
    empty: 'Aún no has trabajado ningún turno',
    emptyDetail:
      'Cada turno aparece aquí con sus horas cuando fichas la salida.',
  },
  expenses: {
    title: 'Gastos',
    invitation: 'Transporte, comidas y aparcamiento',
    waiting_one: '{{count}} gasto por revisar',
    waiting_other: '{{count}} gastos por revisar',
  },
  hours: {
    title: 'Horas y pago',
    steps: {
      clocked: 'Fichado',
      agency: 'Horario fijado por tu agencia',
      review: 'Horas fijadas por tu agencia',
      query: 'Tu horario, aprobado',
      early: 'Antes de la citación',
      elsewhere: 'Pagado en otro turno',
      break: 'Descanso no pagado',
    },
    paidTime: 'Tiempo pagado',
    holidayShare: '{{percent}} % de lo anterior',
    total: 'Total en bruto',
    estimate: 'Estimación en bruto',
    difference: 'Diferencia',
    payment: 'Pago, {{period}}',
    workedAnyway: '¿Lo trabajaste de todos modos? Dile tus horas a tu agencia.',
  },
  query: {
    titles: {
      query: 'Reclamar mis horas',
      finish: 'Indicar hora de salida',
      enter: 'Indicar mis horas',
    },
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
    noteHint: 'Decide tu agencia. Lo que hayas fichado queda registrado.',
    ifApproved: 'Si se aprueba',
    basis: 'Estimación en bruto por {{length}} de tiempo pagado',
    same: 'Lo mismo que ahora',
    more: '{{amount}} más que ahora',
    less: '{{amount}} menos que ahora',
    send: 'Enviar reclamación',
    sendTimes: 'Enviar a mi agencia',
    sent: 'Enviado a tu agencia',
    withBreak: '{{times}}, {{minutes}} min de descanso',
    statuses: {
      open: 'Reclamación abierta',
      approved: 'Reclamación aprobada',
      rejected: 'Reclamación rechazada',
    },
  },
};
