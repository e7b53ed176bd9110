import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    status: {
      working: 'Working',
      held: 'Held',
      ready: 'Ready to pay',
      settled: 'Settled',
      correction: 'Correction due',
      no_show: 'No-show',
    },
    hold: {
      missing_check_in: 'No check-in',
      missing_check_out: 'No check-out',
      flagged: 'Flagged',
      open_query: 'Queried',
      overrun: 'Ran over',
      overlap: 'Overlap',
      conflict: 'Conflict',
      left_early: 'Left early',
      part_paid: 'Part paid',
    },
    why: {
      missing_check_in:
        '{{name}} was booked, and never checked in. Give the times that they worked, or mark a no-show.',
      missing_check_out:
        '{{name}} checked in, and never checked out. The planned end is filled in: change it if they left at another time.',
      flagged:
        'Something about this clocking looks wrong. Approve it if you are satisfied, or change the times.',
      open_query:
        '{{name}} says that these hours are wrong. Nothing more is paid until the office answers.',
      overrun:
        'This ran over half an hour longer than was planned or agreed. Approve the extra time, or change the times.',
      overlap:
        '{{name}} was clocked on two shifts at once, and no minute is paid twice. Give the times of either.',
      conflict:
        'A clocking has arrived that disagrees with what was on record. Give the right times, or mark a no-show.',
      left_early:
        '{{name}} left over half an hour early, below the minimum hours. Say whether the minimum is still due, and approve.',
      part_paid:
        'A payment written by hand covers only part of this shift. Approve it to pay the rest in the next run.',
    },
    flag: {
      distance: 'Far from the venue',
      accuracy: 'Vague position',
      mock_location: 'Simulated position',
      no_position: 'No position',
      clock: 'Phone’s clock was wrong',
    },
    decidedBy: {
      agency: 'Times given by the agency',
      no_show: 'Marked as a no-show',
      query: 'As they asked',
      review: 'Hours given by the agency',
      approval: 'Approved as clocked',
    },
    times: {
      title: 'Times',
      planned: 'Planned',
      clocked: 'Clocked',
      asked: 'Asked for',
      paid: 'Paid',
      nothing: 'Nothing',
      since: 'From {{time}}',
      withBreak: '{{minutes, number}} min break',
    },
    clockings: {
      title: 'Clockings',
      none: 'Nothing has come from their phone.',
      check_in: 'Checked in',
      check_out: 'Checked out',
      second: { check_in: 'Second check-in', check_out: 'Second check-out' },
      refused: { check_in: 'Refused check-in', check_out: 'Refused check-out' },
      because: {
        outside_window: 'Check-in was not open',
        not_booked: 'They were not booked',
        not_checked_in: 'They had not checked in',
        check_out_too_early: 'Earlier than the check-in',
        invalid: 'The photo was lost',
        other: 'A rule refused it',
      },
      distance: '{{distance}} from the venue',
      accuracy: 'to within {{distance}}',
      received: 'Sent from the phone {{when}}',
      photo: 'Photo taken at {{time}}',
      use: 'Use {{time}}',
    },
    query: {
      title: 'Their query',
      open: 'Open',
      approved: 'Approved',
      rejected: 'Rejected',
      answer: 'Answer: {{note}}',
    },
    overlapping: 'Their other work then',
    pay: {
      title: 'Pay as it stands',
      total: 'Total',
      hour: '{{rate}} an hour',
      shift: '{{rate}} for the shift',
      onPayment: '{{amount}} is already on a payment.',
      correction:
        '{{amount}} is already on a payment. The next run corrects it by {{owed}}.',
    },
    form: {
      title: 'Times to pay',
      start: 'Start',
      startDay: 'Start day',
      end: 'End',
      endDay: 'End day',
      breakMin: 'Unpaid break',
      endsLater:
        'This end is still to come. Once saved, these times are paid even if they check out earlier.',
      asPlanned: 'as planned',
      longer: '{{length}} more than planned',
      shorter: '{{length}} less than planned',
      minimum: 'Top up to the minimum of {{hours}}',
      minimumHint: 'Untick it if they chose to leave.',
      minimumLabel: 'Minimum',
      note: 'Note',
      noteHint: '{{name}} can read it.',
      rejectsQuery:
        'These are not the hours asked for, so saving rejects the query.',
    },
    action: {
      times: 'Save times',
      note: 'Save',
      noteOnly: 'Save only the note',
      approve: 'Approve',
      query: 'Approve query',
      reject: 'Reject query',
      noShow: 'Mark a no-show',
    },
    done: {
      times: '{{name}} will be paid for {{hours}}',
      approved: '{{name}}’s timesheet is approved',
      rejected: '{{name}}’s query is rejected',
      noShow: '{{name}} is marked as a no-show',
    },
    noShow: {
      title: 'Mark {{name}} as a no-show?',
      body: 'They are told, their spot is freed, and no hours are paid for this shift. Giving times later undoes it.',
      takenBack:
        '{{amount}} is already on a payment, and the next run takes back the wages in it.',
    },
  },
  es: {
    status: {
      working: 'Trabajando',
      held: 'Retenido',
      ready: 'Listo para pagar',
      settled: 'Liquidado',
      correction: 'Por corregir',
      no_show: 'Ausencia',
    },
    hold: {
      missing_check_in: 'Sin entrada',
      missing_check_out: 'Sin salida',
      flagged: 'Con incidencia',
      open_query: 'Reclamado',
      overrun: 'Tiempo de más',
      overlap: 'Solapado',
      conflict: 'Conflicto',
      left_early: 'Salió antes',
      part_paid: 'Pago parcial',
    },
    why: {
      missing_check_in:
        '{{name}} tenía el turno y no fichó la entrada. Indica el horario que trabajó o marca una ausencia.',
      missing_check_out:
        '{{name}} fichó la entrada, pero no la salida. Hemos puesto el final previsto: cámbialo si salió a otra hora.',
      flagged:
        'Algo no cuadra en este fichaje. Apruébalo si te parece correcto o cambia el horario.',
      open_query:
        '{{name}} dice que estas horas están mal. No se paga nada más hasta que responda la oficina.',
      overrun:
        'Duró más de media hora por encima de lo previsto o acordado. Aprueba el tiempo de más o cambia el horario.',
      overlap:
        '{{name}} figura en dos turnos a la vez, y ningún minuto se paga dos veces. Indica el horario de uno de los dos.',
      conflict:
        'Ha llegado un fichaje que contradice lo que constaba. Indica el horario correcto o marca una ausencia.',
      left_early:
        '{{name}} salió más de media hora antes, sin llegar a las horas mínimas. Indica si se le debe el mínimo y aprueba.',
      part_paid:
        'Un pago manual cubre solo una parte de este turno. Apruébalo para pagar el resto en la próxima nómina.',
    },
    flag: {
      distance: 'Lejos del recinto',
      accuracy: 'Posición imprecisa',
      mock_location: 'Posición simulada',
      no_position: 'Sin posición',
      clock: 'Hora del móvil incorrecta',
    },
    decidedBy: {
      agency: 'Horario indicado por la agencia',
      no_show: 'Marcado como ausencia',
      query: 'Tal como pidió',
      review: 'Horas indicadas por la agencia',
      approval: 'Aprobado tal como se fichó',
    },
    times: {
      title: 'Horario',
      planned: 'Previsto',
      clocked: 'Fichado',
      asked: 'Pedido',
      paid: 'A pagar',
      nothing: 'Nada',
      since: 'Desde las {{time}}',
      withBreak: '{{minutes, number}} min de descanso',
    },
    clockings: {
      title: 'Fichajes',
      none: 'No ha llegado nada de su móvil.',
      check_in: 'Entrada',
      check_out: 'Salida',
      second: { check_in: 'Segunda entrada', check_out: 'Segunda salida' },
      refused: { check_in: 'Entrada rechazada', check_out: 'Salida rechazada' },
      because: {
        outside_window: 'El fichaje no estaba abierto',
        not_booked: 'No tenía el turno',
        not_checked_in: 'No había fichado la entrada',
        check_out_too_early: 'Anterior a la entrada',
        invalid: 'Se perdió la foto',
        other: 'Una regla lo impidió',
      },
      distance: 'A {{distance}} del recinto',
      accuracy: 'con un margen de {{distance}}',
      received: 'Enviado desde el móvil el {{when}}',
      photo: 'Foto tomada a las {{time}}',
      use: 'Usar {{time}}',
    },
    query: {
      title: 'Su reclamación',
      open: 'Abierta',
      approved: 'Aprobada',
      rejected: 'Rechazada',
      answer: 'Respuesta: {{note}}',
    },
    overlapping: 'Su otro trabajo a esas horas',
    pay: {
      title: 'Importe actual',
      total: 'Total',
      hour: '{{rate}} la hora',
      shift: '{{rate}} por el turno',
      onPayment: 'Ya hay {{amount}} en un pago.',
      correction:
        'Ya hay {{amount}} en un pago. La próxima nómina lo corrige en {{owed}}.',
    },
    form: {
      title: 'Horario que se paga',
      start: 'Inicio',
      startDay: 'Día de inicio',
      end: 'Fin',
      endDay: 'Día de fin',
      breakMin: 'Descanso no pagado',
      endsLater:
        'Este final aún no ha llegado. Al guardarlo, se paga este horario aunque fiche la salida antes.',
      asPlanned: 'lo previsto',
      longer: '{{length}} más de lo previsto',
      shorter: '{{length}} menos de lo previsto',
      minimum: 'Completar hasta el mínimo de {{hours}}',
      minimumHint: 'Desmárcalo si se fue por decisión propia.',
      minimumLabel: 'Mínimo',
      note: 'Nota',
      noteHint: '{{name}} puede leerla.',
      rejectsQuery:
        'No son las horas que pidió, así que al guardar se rechaza la reclamación.',
    },
    action: {
      times: 'Guardar horario',
      note: 'Guardar',
      noteOnly: 'Guardar solo la nota',
      approve: 'Aprobar',
      query: 'Aprobar lo pedido',
      reject: 'Rechazar',
      noShow: 'Marcar ausencia',
    },
    done: {
      times: '{{name}} cobrará {{hours}}',
      approved: 'Horas de {{name}} aprobadas',
      rejected: 'Reclamación de {{name}} rechazada',
      noShow: 'Ausencia de {{name}} marcada',
    },
    noShow: {
      title: '¿Marcar la ausencia de {{name}}?',
      body: 'Se le avisa, su plaza queda libre y no se pagan horas por este turno. Si luego indicas un horario, se deshace.',
      takenBack:
        'Ya hay {{amount}} en un pago, y la próxima nómina descuenta el salario que incluye.',
    },
  },
});
