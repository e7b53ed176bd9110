const en = {
  agency: {
    edited: 'Changed the agency’s settings',
    restore_confirmed: 'Confirmed what was paid since a backup',
  },
  api_key: { replaced: 'Replaced the API key' },
  staff: {
    added: 'Invited {{record}} to the console',
    edited: 'Changed the account of {{record}}',
    invited: 'Invited {{record}} again',
    deactivated: 'Ended the access of {{record}}',
    authenticator_added: 'Added an authenticator',
    authenticator_removed: 'Removed the authenticator of {{record}}',
  },
  talent: {
    added: 'Added {{person}}',
    edited: 'Changed the details of {{person}}',
    email_changed: 'Changed the email of {{person}}',
    birth_date_changed: 'Changed the date of birth of {{person}}',
    invited: 'Invited {{person}}',
    deactivated: 'Deactivated {{person}}',
    erased: 'Erased the personal data of {{person}}',
    deletion_request_withdrawn: 'Withdrew their request for deletion',
  },
  venue: {
    added: 'Added the venue {{record}}',
    edited: 'Changed the venue {{record}}',
  },
  event: {
    added: 'Created the event {{record}}',
    edited: 'Changed the event {{record}}',
  },
  qualification: {
    added: 'Added the qualification {{record}}',
    edited: 'Changed the qualification {{record}}',
  },
  qualification_check: {
    recorded: 'Recorded a qualification of {{person}}',
    deleted: 'Removed a qualification of {{person}}',
  },
  shift: {
    published: 'Published {{shift}}',
    edited: 'Changed {{shift}}',
    cancelled: 'Cancelled {{shift}}',
    rate_corrected: 'Corrected the rate of {{shift}}',
  },
  application: {
    booked: 'Booked {{person}} on {{shift}}',
    cancelled: 'Took {{person}} off {{shift}}',
    confirmed: 'Confirmed {{shift}}',
    declined: 'Declined {{person}} for {{shift}}',
    kept: 'Kept {{person}} on {{shift}}',
    no_show: 'Marked {{person}} as a no-show at {{shift}}',
    overridden: 'Kept {{person}} on {{shift}} in spite of a check',
    release_requested: 'Asked to drop out of {{shift}}',
    release_taken_back: 'Took back their request to drop out of {{shift}}',
    released: 'Dropped out of {{shift}}',
    restored: 'Put {{person}} back on {{shift}}',
    terms_accepted: 'Accepted the new terms of {{shift}}',
    withdrawn: 'Withdrew their application for {{shift}}',
  },
  offer: {
    made: 'Offered {{shift}} to {{person}}',
    declined: 'Declined the offer of {{shift}}',
    withdrawn: 'Withdrew the offer of {{shift}} to {{person}}',
  },
  message: { sent: 'Sent a message to a crew' },
  attendance: { reviewed: 'Set the hours of {{person}} on {{shift}}' },
  timesheet: {
    noted: 'Wrote a note on the timesheet of {{person}} for {{shift}}',
    decided: 'Set the times of {{person}} on {{shift}}',
    approved: 'Approved the timesheet of {{person}} for {{shift}}',
  },
  hours_query: {
    reviewed: 'Answered the hours query of {{person}} about {{shift}}',
  },
  expense: {
    edited: 'Changed an expense',
    reviewed: 'Reviewed an expense of {{person}}',
  },
  document: {
    opened: 'Opened a document of {{person}}',
    reviewed: 'Reviewed a document of {{person}}',
  },
  time_off: {
    reviewed: 'Reviewed the time off of {{person}}',
    take_back_approved: 'Let {{person}} take back their time off',
    take_back_rejected: 'Kept the time off of {{person}}',
  },
  pay_rules: { set: 'Set pay rules' },
  adjustment: {
    added: 'Adjusted the pay of {{person}}',
    deleted: 'Removed an adjustment of {{person}}',
  },
  payment: {
    created: 'Prepared a payment to {{person}}',
    paid: 'Marked a payment to {{person}} as paid',
    deleted: 'Deleted a payment to {{person}}',
  },
};

const es: typeof en = {
  agency: {
    edited: 'Cambió los ajustes de la agencia',
    restore_confirmed: 'Confirmó lo pagado desde una copia de seguridad',
  },
  api_key: { replaced: 'Sustituyó la clave de API' },
  staff: {
    added: 'Invitó a {{record}} a la consola',
    edited: 'Cambió la cuenta de {{record}}',
    invited: 'Invitó de nuevo a {{record}}',
    deactivated: 'Retiró el acceso a {{record}}',
    authenticator_added: 'Añadió un autenticador',
    authenticator_removed: 'Quitó el autenticador de {{record}}',
  },
  talent: {
    added: 'Añadió a {{person}}',
    edited: 'Cambió los datos de {{person}}',
    email_changed: 'Cambió el correo de {{person}}',
    birth_date_changed: 'Cambió la fecha de nacimiento de {{person}}',
    invited: 'Invitó a {{person}}',
    deactivated: 'Desactivó a {{person}}',
    erased: 'Borró los datos personales de {{person}}',
    deletion_request_withdrawn: 'Retiró su solicitud de borrado',
  },
  venue: {
    added: 'Añadió el recinto {{record}}',
    edited: 'Cambió el recinto {{record}}',
  },
  event: {
    added: 'Creó el evento {{record}}',
    edited: 'Cambió el evento {{record}}',
  },
  qualification: {
    added: 'Añadió la acreditación {{record}}',
    edited: 'Cambió la acreditación {{record}}',
  },
  qualification_check: {
    recorded: 'Registró una acreditación de {{person}}',
    deleted: 'Quitó una acreditación de {{person}}',
  },
  shift: {
    published: 'Publicó {{shift}}',
    edited: 'Cambió {{shift}}',
    cancelled: 'Canceló {{shift}}',
    rate_corrected: 'Corrigió la tarifa de {{shift}}',
  },
  application: {
    booked: 'Reservó a {{person}} para {{shift}}',
    cancelled: 'Quitó a {{person}} de {{shift}}',
    confirmed: 'Confirmó {{shift}}',
    declined: 'Rechazó a {{person}} para {{shift}}',
    kept: 'Mantuvo a {{person}} en {{shift}}',
    no_show: 'Marcó la ausencia de {{person}} en {{shift}}',
    overridden: 'Mantuvo a {{person}} en {{shift}} pese a una comprobación',
    release_requested: 'Pidió renunciar a {{shift}}',
    release_taken_back: 'Retiró su renuncia a {{shift}}',
    released: 'Renunció a {{shift}}',
    restored: 'Volvió a poner a {{person}} en {{shift}}',
    terms_accepted: 'Aceptó las nuevas condiciones de {{shift}}',
    withdrawn: 'Retiró su solicitud para {{shift}}',
  },
  offer: {
    made: 'Ofreció {{shift}} a {{person}}',
    declined: 'Rechazó la oferta de {{shift}}',
    withdrawn: 'Retiró la oferta de {{shift}} a {{person}}',
  },
  message: { sent: 'Envió un mensaje al personal' },
  attendance: { reviewed: 'Fijó las horas de {{person}} en {{shift}}' },
  timesheet: {
    noted: 'Anotó las horas de {{person}} en {{shift}}',
    decided: 'Fijó el horario de {{person}} en {{shift}}',
    approved: 'Aprobó las horas de {{person}} en {{shift}}',
  },
  hours_query: {
    reviewed:
      'Respondió a la reclamación de horas de {{person}} sobre {{shift}}',
  },
  expense: {
    edited: 'Cambió un gasto',
    reviewed: 'Revisó un gasto de {{person}}',
  },
  document: {
    opened: 'Abrió un documento de {{person}}',
    reviewed: 'Revisó un documento de {{person}}',
  },
  time_off: {
    reviewed: 'Revisó los días libres de {{person}}',
    take_back_approved: 'Permitió a {{person}} anular sus días libres',
    take_back_rejected: 'Mantuvo los días libres de {{person}}',
  },
  pay_rules: { set: 'Fijó unas reglas de pago' },
  adjustment: {
    added: 'Ajustó el pago de {{person}}',
    deleted: 'Quitó un ajuste de {{person}}',
  },
  payment: {
    created: 'Preparó un pago a {{person}}',
    paid: 'Marcó como pagado un pago a {{person}}',
    deleted: 'Eliminó un pago a {{person}}',
  },
};

/** A sentence for each action in the audit trail, to follow the name of whoever did it. */
export const ACTIONS = { en, es };
