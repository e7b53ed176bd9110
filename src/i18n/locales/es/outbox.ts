export const outbox = {
  title: 'Sin enviar',
  empty: 'Todo está enviado',
  emptyDetail: 'Lo que guardes sin cobertura espera aquí y se envía solo.',
  waiting: 'Pendiente de sincronizar',
  sending: 'Enviando {{percent}} %',
  failed: 'Error al subir. Toca para reintentar',
  refused: 'No aceptado',
  pill: {
    waiting: '{{unsent}} sin enviar',
    stuck_one: '{{count}} requiere atención',
    stuck_other: '{{count}} requieren atención',
  },
  kinds: {
    check_in: 'Entrada',
    check_out: 'Salida',
    form: 'Formulario',
    expense: 'Gasto',
    document: 'Documento',
  },
  savedAt: 'Guardado el {{date}}, {{time}}',
  why: {
    offline: 'A salvo en este teléfono. Se enviará cuando vuelva la cobertura.',
    waiting: 'Se enviará después de los anteriores.',
    sending: 'De camino a tu agencia.',
    retrying: 'El último intento falló. Se reintentará enseguida.',
    failed: 'Está a salvo en este teléfono, que seguirá intentándolo.',
  },
  sendNow: 'Intentar enviar ahora',
  mend: 'Corregir y reenviar',
  dismiss: 'Descartar',
  remove: {
    title: '¿Eliminarlo de este teléfono?',
    clocking:
      'No contará para tus horas. Si trabajaste, reclama tus horas desde el turno.',
    unanswered:
      'Este teléfono deja de enviarlo y elimina sus archivos. Si ya había llegado a tu agencia, volverá a aparecer al sincronizar.',
    other:
      'Tu agencia no lo tiene. También se eliminan sus archivos, y no se puede deshacer.',
  },
};
