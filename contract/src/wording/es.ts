import type { Wording } from './en';

export const es: Wording = {
  locale: 'es-ES',
  refusals: {
    invalid: 'Hay datos que corregir.',
    unknown_media: 'Ese archivo no se ha subido. Vuelve a añadirlo.',
    unauthenticated: 'Tu sesión ha terminado. Vuelve a iniciarla.',
    bad_credentials: 'El correo y la contraseña no coinciden.',
    forbidden: 'No tienes permiso para hacer eso.',
    not_found: 'No se ha encontrado.',
    shift_not_open: 'Este turno ya no está disponible.',
    already_applied: 'Ya has solicitado este turno.',
    overlaps_booking: 'Este turno coincide con otro que ya está reservado.',
    overlaps_time_off: 'Este turno coincide con días libres aprobados.',
    not_booked: 'No tienes reservado este turno.',
    outside_window: 'A esa hora no se podía fichar la entrada de este turno.',
    not_checked_in: 'No has fichado la entrada de este turno.',
    check_out_too_early:
      'La salida debe ser posterior a la entrada. ¿Está en hora el teléfono?',
    photo_lost:
      'La entrada necesita su foto, que se perdió. Tu agencia tiene la hora y el lugar.',
    already_submitted: 'Ya has enviado este formulario.',
    slot_overlap: 'Coincide con otro horario del mismo día.',
    email_taken: 'Alguien de esta agencia ya tiene ese correo.',
    choose_agency: 'Elige en qué agencia quieres entrar.',
    clock_ahead:
      'Aún no se puede fichar: el reloj de este teléfono va adelantado. Ajusta su fecha y hora, y ficha cuando llegues.',
    sync_busy:
      'Hay muchos teléfonos actualizándose a la vez. El tuyo lo hará enseguida.',
    restore_unconfirmed:
      'No se pueden generar pagos porque los datos se han restaurado de una copia de seguridad. Registra lo que hayas pagado desde entonces y confírmalo.',
    restored_again:
      'Los datos se han vuelto a restaurar. Comprueba lo que has pagado desde esa copia y confírmalo.',
    resync: 'Hay que volver a descargarlo todo.',
    wrong_state: 'Eso ya no se puede hacer.',
    changed:
      'Esto ha cambiado desde que lo viste. Revísalo antes de continuar.',
    duplicate: 'Esto ya está guardado.',
    missing_qualification:
      'Falta una acreditación que exige este turno, o habrá caducado.',
    under_age:
      'Este turno tiene una edad mínima, y la fecha de nacimiento falta o no la alcanza.',
    over_weekly_limit: 'Este turno superaría el límite de horas semanales.',
    too_many_hours:
      'Junto con otras reservas, este turno suma demasiadas horas en un día.',
    overlaps_timesheet:
      'Este horario se solapa con horas que se pagan en otro turno.',
    too_large: 'El archivo es demasiado grande. El límite es de 10 MB.',
    wrong_type: 'Solo se admiten archivos JPEG, PNG y PDF.',
    too_many: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    internal: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
    unavailable: 'El servidor no puede hacerlo ahora. Prueba en un momento.',
    bad_code:
      'El código es incorrecto o ha caducado. Tras cinco fallos, pide uno nuevo.',
    no_mail:
      'Tu agencia no envía códigos por correo. Pídele un nuevo código de invitación.',
    wrong_password: 'Esa no es tu contraseña actual.',
    sso_not_set_up: 'Ninguna agencia con ese nombre corto usa el acceso único.',
    sso_failed: 'Tu agencia no ha podido confirmar quién eres. Reinténtalo.',
    sso_no_email:
      'El acceso único de tu agencia no ha indicado tu correo. Pide a tu agencia que lo añada, o acepta tu invitación con su código.',
    sso_email_unverified:
      'El acceso único de tu agencia no ha verificado tu correo. Avisa a tu agencia, o acepta tu invitación con su código.',
    sso_other_account:
      'Tu correo está vinculado a otra cuenta de acceso único. Usa esa, o pide a tu agencia que vuelva a invitarte.',
    account_closed: 'Tu agencia ha cerrado esta cuenta.',
    too_many_codes:
      'Ya se han pedido cinco códigos. Usa uno de ellos, o espera hasta 15 minutos para pedir otro.',
    totp_required: 'Escribe el código de tu aplicación de autenticación.',
    bad_totp:
      'El código es incorrecto o ya se ha usado. Escribe el siguiente de tu aplicación de autenticación.',
    authenticator_required:
      'Tu agencia exige una aplicación de autenticación. Añade una para continuar.',
    authenticator_unreadable:
      'El servidor ha perdido la clave de tu aplicación de autenticación. Pide a quien lo administra que la restaure o que vuelva a invitarte.',
    authenticator_exists:
      'Ya tienes una aplicación de autenticación. Quítala para añadir otra.',
    authenticator_not_started:
      'Empieza de nuevo a añadir la aplicación de autenticación.',
    wrong_origin:
      'Esto no viene de la dirección de la consola. Ábrela allí y vuelve a intentarlo.',
    query_for_office:
      'Esta persona ha reclamado estas horas, así que debe decidirlas la oficina.',
    last_owner:
      'La agencia necesita un propietario. Añade otro y espera a que acepte su invitación.',
    email_of_former_staff:
      'Ese correo es de alguien del equipo que está dado de baja. Vuelve a invitarle.',
    not_encrypted: 'Este servidor solo responde por https.',
    payroll_ref_taken:
      'Alguien de esta agencia ya tiene esa referencia de nómina. Puede que su cuenta esté desactivada.',
    venue_name_taken: 'Ya hay un recinto guardado con ese nombre.',
    talent_erased: 'Los datos de esta persona se han borrado.',
    unreadable_body: 'No se ha podido leer la petición.',
    bad_cursor: 'Ese cursor no es de esta lista.',
    body_too_large: 'La petición es demasiado grande.',
    sheet_too_large: 'El archivo supera los 50 MB. Divídelo.',
    image_too_large: 'La imagen tiene demasiados píxeles.',
    shift_full: 'Este turno está completo.',
    shift_cancelled: 'Este turno se ha cancelado.',
    shift_ended: 'Este turno ha terminado.',
    shift_begun: 'Este turno ya ha empezado.',
    shift_not_begun: 'Este turno aún no ha empezado.',
    rate_fixed:
      'La tarifa no puede cambiar cuando alguien ya ha fichado o reclamado sus horas.',
    times_fixed:
      'Este turno ya tiene trabajo registrado, así que el nuevo horario debe solaparse con el anterior y quedar cerca de sus entradas. Para aplazarlo, termínalo y cópialo con su equipo.',
    already_booked: 'Esta persona ya tiene reserva en este turno.',
    spots_below_filled: 'No puede haber menos plazas que reservas.',
    application_decided: 'Esta solicitud ya no está pendiente de respuesta.',
    not_a_booking: 'Solo se puede cancelar un turno reservado.',
    already_joined: 'Esta persona ya ha aceptado su invitación.',
    talent_inactive: 'Esta persona está dada de baja.',
    too_early_to_confirm: 'Podrás confirmar en las 48 horas previas al turno.',
    already_checked_in: 'Ya se ha fichado la entrada de este turno.',
    form_not_on_shift: 'Este formulario ya no forma parte del turno.',
    expense_reviewed: 'Este gasto ya se ha revisado y no puede cambiar.',
    already_on_payment: 'Eso ya está incluido en un pago.',
    payment_paid: 'Este pago ya se ha abonado.',
    time_off_reviewed: 'Estos días ya se han revisado y no pueden cambiar.',
    days_already_off: 'Algunos de estos días ya están pedidos o aprobados.',
    cannot_take_back:
      'Solo se pueden anular días libres aprobados que no hayan pasado.',
    no_take_back: 'Nadie ha pedido anular estos días libres.',
    duplicate_expense:
      'Este recibo ya se ha presentado, con la misma fecha y el mismo importe o en una copia corregida.',
    expense_not_rejected:
      'El primer gasto ya no está rechazado, así que no hace falta copiarlo.',
    expense_already_copied: 'Este gasto rechazado ya se ha vuelto a presentar.',
    expense_edited:
      'Este gasto se ha editado. Léelo de nuevo y envía su updatedAt como seen.',
    document_reviewed:
      'Este documento ya se ha revisado y no se puede retirar.',
    file_empty:
      'Ese archivo está vacío. Guárdalo o descárgalo de nuevo y elígelo.',
    document_not_replaceable:
      'Solo se puede sustituir un documento rechazado, caducado o a punto de caducar.',
    image_unreadable: 'Esa imagen está dañada. Hazla o elígela de nuevo.',
    not_a_photo: 'Aquí hace falta una foto, no un PDF.',
    since_deleted: 'Se guardó, pero después se ha eliminado.',
    expense_not_approved: 'Solo se puede pagar un gasto aprobado.',
    too_many_uploads: 'Has subido 2 GB en un día. Inténtalo de nuevo mañana.',
    query_open: 'Ya tienes una reclamación abierta sobre este turno.',
    needs_times: 'No se puede aprobar tal como está. Indica su horario.',
    needs_answer:
      'Hay una reclamación abierta sobre estas horas. Apruébala o recházala.',
    work_already_paid:
      'Ya hay trabajo de esa fecha en adelante en un pago. Elige una fecha posterior.',
    never_booked: 'Esta persona no tiene reserva ni horas en ese turno.',
  },
  faults: {
    required: 'Este dato es obligatorio.',
    too_long: 'Es demasiado largo.',
    bad_characters: 'Contiene caracteres que no se pueden guardar.',
    bad_email: 'Escribe una dirección de correo.',
    bad_phone: 'Escribe un número de teléfono, con cifras.',
    bad_date: 'Escribe una fecha como AAAA-MM-DD.',
    bad_instant: 'Escribe una fecha y hora ISO 8601 con su desfase.',
    bad_time: 'Escribe una hora como HH:mm.',
    bad_currency: 'Escribe un código de moneda de tres letras, como EUR.',
    bad_country: 'Introduce un código de país de dos letras, como ES.',
    bad_rate:
      'Introduce una tarifa con cuatro decimales como máximo, como 0,26.',
    shift_or_event: 'Indica un turno o un evento, no ambos.',
    times_or_no_show: 'Indica el inicio y el fin, o marca una ausencia.',
    bad_timezone: 'Escribe una zona horaria IANA, como Europe/Madrid.',
    bad_slug: 'Usa de 2 a 40 letras, cifras o guiones.',
    bad_whatsapp_link: 'Escribe un enlace https de WhatsApp.',
    bad_bank_digits: 'Escribe exactamente cuatro cifras.',
    date_out_of_range: 'Escribe una fecha entre 1900 y 2200.',
    date_in_future: 'La fecha no puede ser futura.',
    time_in_future: 'La hora no puede ser futura.',
    end_before_start: 'El fin debe ser posterior al inicio.',
    end_date_before_start: 'La fecha final no puede ser anterior a la inicial.',
    span_too_long: 'No puede durar más de 14 días.',
    too_many_copies:
      'Una copia crea como máximo 1000 turnos y 5000 reservas. Repítela menos veces.',
    break_too_long: 'El descanso debe ser más corto que el tiempo trabajado.',
    six_digits: 'Escribe las seis cifras de tu aplicación de autenticación.',
    wrong_totp:
      'El código es incorrecto. Escribe el que muestra ahora la aplicación y comprueba la hora del teléfono.',
    bad_grace_hours: 'Escribe un número de horas entre 0 y 720.',
    password_too_short: 'Usa al menos 10 caracteres.',
    not_a_number: 'Escribe un número con cifras, como 12,50.',
    ambiguous_number:
      'Ese signo puede indicar miles o decimales. Quítalo, como en 1250, o cambia el número de decimales, como en 1,25.',
    too_many_decimals:
      'Usa dos decimales como máximo y escribe los miles sin punto, como en 1250.',
    amount_not_positive: 'Escribe un importe mayor que 0.',
    amount_negative: 'No puede ser menor que 0.',
    amount_zero: 'Escribe un importe distinto de 0.',
    whole_amount: 'Esta moneda no tiene decimales. Escribe un importe entero.',
    amount_too_large: 'Ese número es demasiado grande.',
    expense_too_large: 'Un gasto puede ser de 10 000 como máximo.',
    bad_company_code:
      'Escribe tu código de empresa de ADP: 2 o 3 letras o cifras.',
    choose_currency:
      'Algunos de estos pagos están en otra moneda. Elige una para este archivo.',
    distance_not_travel: 'Solo un gasto de viaje puede indicar una distancia.',
    no_mileage_rate:
      'Tu agencia no tiene tarifa de kilometraje para esa fecha. Escribe un importe.',
    mileage_currency: 'La distancia se paga en la moneda de tu agencia.',
    receipt_required: 'Añade una foto del recibo.',
    photo_required: 'Añade una foto.',
    file_required: 'Añade una foto o un PDF.',
    not_an_option: 'Elige una de las opciones.',
    not_yes_or_no: 'Elige sí o no.',
    not_text: 'Escribe un texto.',
    options_required: 'Una elección necesita al menos una opción.',
    bad_key: 'Empieza por una letra y sigue con letras, cifras, - o _.',
    duplicate_key: 'Cada campo necesita su propia clave.',
    unknown_field:
      'Esta llamada no admite nada con este nombre. Comprueba cómo se escribe.',
    taken: 'Ya está en uso.',
    duplicate_id: 'Cada uno necesita su propio id.',
    not_a_position:
      'Pega unas coordenadas como 40.4169, -3.7035, un enlace completo de Google, Apple u OpenStreetMap, o un plus code completo. No basta con una dirección o un código postal.',
    short_map_link:
      'Un enlace corto no contiene la ubicación. Ábrelo en un navegador y pega el enlace completo de la barra de direcciones, o las coordenadas.',
    link_without_pin:
      'Ese enlace no señala un punto exacto. Marca el recinto en el mapa y pega su enlace o sus coordenadas.',
    short_plus_code:
      'Ese plus code es de los cortos. Pega el código completo, con ocho caracteres antes del +, o las coordenadas.',
    position_out_of_range:
      'Eso queda fuera del mapa. Primero va la latitud, de -90 a 90, y luego la longitud, de -180 a 180.',
    unknown_record: 'Ese registro no corresponde aquí.',
    not_payable: 'Esto no puede incluirse en el pago.',
    decimal_not_text: 'Envía esto como texto, por ejemplo "12.50".',
    line_needs_one_source: 'Una línea indica un turno o un gasto, no ambos.',
    other_currency: 'Un pago solo admite una moneda.',
  },
  notifications: {
    booked: { title: 'Turno reservado', body: '{shift} en {venue}, {when}.' },
    still_booked: {
      title: 'El turno sigue siendo tuyo',
      body: 'Tu agencia no puede liberarte de {shift} en {venue}, {when}.',
    },
    declined: {
      title: 'Esta vez no',
      body: 'No te han reservado {shift}, {when}.',
    },
    shift_changed: { title: 'Turno modificado', body: '{shift}. {changes}' },
    shift_cancelled: {
      title: 'Turno cancelado',
      body: '{shift}, {when}, se ha cancelado.',
    },
    booking_moved_away: {
      title: 'Reserva cancelada',
      body: 'Ya no tienes reservado {shift}, {when}. Se ha movido a un momento en el que tienes otro turno o días libres.',
    },
    booking_cancelled: {
      title: 'Reserva cancelada',
      body: 'Ya no tienes reservado {shift}, {when}.',
    },
    shift_updated: {
      title: 'Datos del turno actualizados',
      body: 'Tu agencia ha actualizado {parts} de {shift}, {when}.',
    },
    offered: {
      title: 'Te proponen un turno',
      body: '{shift} ({role}) en {venue}, {when}. Acéptalo mientras queden plazas.',
    },
    waiting_list: {
      title: 'Estás en la lista de espera',
      body: '{shift}, {when}, ya no tiene plazas libres. Te avisaremos si te proponen una.',
    },
    new_shift: {
      title: 'Un turno nuevo',
      body: 'Hay un turno nuevo que podrías hacer.',
    },
    new_shifts: {
      title: 'Turnos nuevos',
      body: 'Hay {count} turnos nuevos que podrías hacer.',
    },
    message: { title: 'Mensaje de tu agencia', body: '{about}: {body}' },
    no_show: {
      title: 'Consta como ausencia',
      body: 'Tu agencia ha anotado que no acudiste a {shift}, {when}. Si estuviste, reclama tus horas.',
    },
    second_check_in: {
      title: 'Una segunda entrada',
      body: '{shift} ya tenía una entrada. Tu agencia también tiene esta, de las {time}.',
    },
    second_check_out: {
      title: 'Una segunda salida',
      body: '{shift} ya tenía una salida. Tu agencia también tiene esta, de las {time}.',
    },
    pay_adjusted: {
      title: 'Un ajuste en tu pago',
      body: '{description}: {amount} en tu próximo pago.',
    },
    adjustment_withdrawn: {
      title: 'Se ha retirado un ajuste',
      body: '{description}: {amount} ya no irá en tu próximo pago.',
    },
    take_back_approved: {
      title: 'Días libres anulados',
      body: 'Vuelves a estar disponible: {days}.',
    },
    take_back_rejected: {
      title: 'Tus días libres se mantienen',
      body: '{days}.',
    },
    expense_approved: {
      title: 'Gasto aprobado',
      body: 'Se ha aprobado tu gasto de {amount}.',
    },
    expense_rejected: {
      title: 'Gasto rechazado',
      body: 'Se ha rechazado tu gasto de {amount}.',
    },
    document_approved: {
      title: 'Documento aprobado',
      body: '{label} se ha aprobado.',
    },
    document_rejected: {
      title: 'Documento rechazado',
      body: '{label} se ha rechazado.',
    },
    time_off_approved: { title: 'Días libres aprobados', body: '{days}.' },
    time_off_over_booking: {
      title: 'Días libres aprobados',
      body: '{days}. Sigues teniendo trabajo reservado en esos días. Abre el turno para dejarlo.',
    },
    time_off_rejected: { title: 'Días libres rechazados', body: '{days}.' },
    hours_approved: {
      title: 'Horas actualizadas',
      body: 'Cobrarás {hours} por {shift}, {when}.',
    },
    hours_rejected: {
      title: 'Reclamación de horas rechazada',
      body: 'Se ha rechazado tu reclamación de {hours} en {shift}, {when}.',
    },
    payment_adjusted: {
      title: 'Pago ajustado',
      body: 'Tu pago por {days} queda en {amount} en bruto.',
    },
    payment_paid: {
      title: 'Has cobrado',
      body: '{amount} en bruto, por {days}.',
    },
  },
  phrases: {
    time: 'El horario es ahora {to} (antes {from}).',
    venue: 'El recinto es ahora {to} (antes {from}).',
    role: 'El puesto es ahora {to} (antes {from}).',
    break: 'El descanso no pagado es ahora de {to} min (antes {from} min).',
    title: 'el título',
    brief: 'las instrucciones',
    contact: 'el contacto',
    group: 'el grupo de WhatsApp',
    forms: 'los formularios',
    and: 'y',
    pin: 'La ubicación de {to} ha cambiado en el mapa.',
    rate: 'La tarifa es ahora {to} (antes {from}).',
    hour: '{amount} la hora',
    shift: '{amount} por el turno',
    document: 'Tu documento',
  },
};
