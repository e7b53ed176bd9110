export const forms = {
  title: 'Formulario',
  section: 'Formularios',
  done: 'Hechos: {{done}} de {{total}}',
  onceBooked: 'Para cuando tengas la reserva',
  states: {
    todo: 'Por hacer',
    draft: 'Borrador',
    refused: 'No aceptado',
    failed: 'Error al subir',
    waiting: 'Pendiente de sincronizar',
    submitted: 'Enviado',
  },
  outstanding: 'Formularios por terminar',
  answered: '{{answered}} de {{total}}',
  draftSaved: 'Borrador guardado',
  draftUnsaved:
    'No se ha podido guardar el borrador en este teléfono. Libera espacio o envíalo antes de cerrar la app.',
  edited:
    'Tu agencia ha cambiado este formulario desde que lo empezaste. Revisa tus respuestas antes de enviarlo.',
  final: 'Una vez enviadas, las respuestas no se pueden cambiar.',
  yes: 'Sí',
  no: 'No',
  submit: 'Enviar',
  toMend_one: 'Revisa {{count}} respuesta',
  toMend_other: 'Revisa {{count}} respuestas',
  completed: 'Formulario completado',
  submittedAt: 'Enviado el {{date}}, {{time}}',
  readOnly: 'Estas respuestas ya no se pueden cambiar.',
  onlyHere:
    'Estas respuestas solo están en este teléfono y seguirán aquí hasta que las descartes.',
  accepted: 'Las respuestas que tiene tu agencia',
  unanswered: 'Sin responder',
  missing: 'Este formulario no está disponible',
  missingDetail:
    'Puede que tu agencia lo haya quitado. Actualiza para comprobarlo.',
};
