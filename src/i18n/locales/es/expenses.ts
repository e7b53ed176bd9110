export const expenses = {
  title: 'Gastos',
  expense: 'Gasto',
  add: 'Nuevo gasto',
  edit: 'Editar gasto',
  expenseForShift: 'Presentar un gasto',
  empty: 'Aún no hay gastos',
  emptyDetail:
    '¿Has pagado transporte, comida o aparcamiento? Haz una foto del recibo y pide el reembolso, incluso sin cobertura.',
  missing: 'Este gasto no está disponible',
  missingDetail: 'Puede que se haya eliminado. Actualiza para comprobarlo.',
  categories: {
    travel: 'Transporte',
    meals: 'Comidas',
    parking: 'Aparcamiento',
    other: 'Otros',
  },
  statuses: {
    submitted: 'Enviado',
    approved: 'Aprobado',
    rejected: 'Rechazado',
    paid: 'Pagado',
  },
  next: {
    submitted: 'Puedes editarlo o eliminarlo hasta que tu agencia lo revise.',
    approved: 'Tu agencia lo incluirá en un pago.',
    rejected: 'No se pagará. Puedes corregir una copia y presentarla de nuevo.',
    copied: 'No se pagará, y ya lo has presentado de nuevo.',
    paid: 'Tu agencia ya lo ha pagado.',
  },
  totals: { submitted: 'En revisión', approved: 'Por cobrar' },
  fields: {
    receipt: 'Recibo',
    route: 'Cuentakilómetros o ruta',
    basis: 'Calcular por',
    amount: 'Importe',
    currency: 'Moneda',
    category: 'Categoría',
    date: 'Fecha',
    shift: 'Turno',
    note: 'Nota',
  },
  bases: { amount: 'Lo pagado', distance: 'Distancia' },
  distanceIn: {
    mi: 'Distancia en millas',
    km: 'Distancia en kilómetros',
    unknown: 'Distancia',
  },
  mileageRate: {
    mi: 'Tu agencia paga {{rate}} por milla.',
    km: 'Tu agencia paga {{rate}} por kilómetro.',
  },
  photoHints: {
    receipt: 'Que se vean el total y la fecha.',
    route: 'Que en la imagen se vea la distancia.',
  },
  lookalike: {
    title: '¿Ya lo has presentado?',
    message:
      'Ya tienes un gasto de {{amount}} del {{date}}, en {{category}}. Guarda este solo si es un gasto distinto, como el viaje de vuelta.',
    confirm: 'Guardar como otro gasto',
  },
  related: {
    original: 'Tu primer gasto',
    copy: 'Tu nuevo gasto',
    advice:
      'El primero sigue en pie, así que puedes descartar este. Si fue un gasto distinto, ponle su propio recibo.',
  },
  notePlaceholder: '¿Para qué fue?',
  noShift: 'No es de un turno',
  copy: 'Copiar en un gasto nuevo',
  saved: 'Gasto guardado',
  remove: {
    title: '¿Eliminar este gasto?',
    message: 'Tu agencia no lo pagará. No se puede deshacer.',
    confirm: 'Eliminar gasto',
    done: 'Gasto eliminado',
  },
};
