import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    pending_one: '1 payment waits to be paid',
    pending_other: '{{count, number}} payments wait to be paid',
    paid_one: '1 payment has been paid',
    paid_other: '{{count, number}} payments have been paid',
    alsoPaid_one:
      '1 more, of {{amount}}, has been paid and is not in the file.',
    alsoPaid_other:
      '{{count, number}} more, {{amount}} in all, have been paid and are not in the file.',
    seePayments: 'See the payments',
    file: {
      layout: 'File layout',
      download: 'Download the file',
      name: 'Payroll',
      layouts: {
        standard: 'Standard',
        lines: 'Every line',
        brightpay: 'BrightPay',
        adp: 'ADP',
        gusto: 'Gusto',
      },
      about: {
        standard:
          'A row for each person, kind of pay and rate, with expenses apart.',
        lines:
          'A row for each line of each payment, with its shift, role and client.',
        brightpay:
          'Map its columns as you import it, and match people on their works number.',
        adp: 'Set up the earnings codes BAS, MIN, PRM, OTP, CAN, ADJ, HOL, OTH and EXP first.',
        gusto:
          'Gusto pays hours at the rate on its own file, and a zero overwrites what you typed there. Unless you give that rate, someone with several gets a row for each, whose title must match one of their pay rates in Gusto. A deduction can make the bonus negative: if Gusto refuses that, enter it there as a deduction.',
      },
      untried:
        'This layout has never been tried in {{name}}: check the totals after importing it.',
      companyCode: 'Company code',
      hourlyRate: 'Hourly rate in Gusto',
      comma: 'Decimal comma',
      stale: 'These payments have changed since you downloaded the file',
      staleDetail:
        'Download it again, and make sure that exactly these are paid.',
    },
    markPaid: {
      action: 'Mark all paid',
      confirm_one: 'Mark 1 payment paid',
      confirm_other: 'Mark {{count, number}} payments paid',
      title: 'Has {{amount}} been paid?',
      body_one:
        '1 person is told that they have been paid. Callmark moves no money, so do this once your bank or payroll package has. It cannot be undone.',
      body_other:
        'The people on these {{count, number}} payments are told that they have been paid. Callmark moves no money, so do this once your bank or payroll package has. It cannot be undone.',
      done_one: '1 payment marked paid',
      done_other: '{{count, number}} payments marked paid',
    },
    delete: {
      action: 'Delete',
      confirm_one: 'Delete 1 payment',
      confirm_other: 'Delete {{count, number}} payments',
      title: 'Delete {{amount}} of pending pay?',
      body_one:
        'Its shifts, adjustments and expenses go back into the next pay run, and any line written by hand is lost. Nobody is told. If the money has been sent, this would pay it twice.',
      body_other:
        'The shifts, adjustments and expenses of these {{count, number}} payments go back into the next pay run, and any line written by hand is lost. Nobody is told. If the money has been sent, this would pay it twice.',
      done_one: '1 payment deleted',
      done_other: '{{count, number}} payments deleted',
    },
    alreadyDone: 'None of them was still pending',
  },
  es: {
    pending_one: '1 pago pendiente',
    pending_other: '{{count, number}} pagos pendientes',
    paid_one: '1 pago realizado',
    paid_other: '{{count, number}} pagos realizados',
    alsoPaid_one:
      'Hay 1 más, de {{amount}}, ya pagado, que no va en el archivo.',
    alsoPaid_other:
      'Hay {{count, number}} más, por {{amount}}, ya pagados, que no van en el archivo.',
    seePayments: 'Ver los pagos',
    file: {
      layout: 'Formato del archivo',
      download: 'Descargar el archivo',
      name: 'Nómina',
      layouts: {
        standard: 'Estándar',
        lines: 'Cada línea',
        brightpay: 'BrightPay',
        adp: 'ADP',
        gusto: 'Gusto',
      },
      about: {
        standard:
          'Una fila por persona, concepto y tarifa, con los gastos aparte.',
        lines:
          'Una fila por cada línea de cada pago, con su turno, puesto y cliente.',
        brightpay:
          'Asigna sus columnas al importarlo e identifica a cada persona por su «works number».',
        adp: 'Crea antes los códigos de devengo BAS, MIN, PRM, OTP, CAN, ADJ, HOL, OTH y EXP.',
        gusto:
          'Gusto paga las horas a la tarifa que tiene guardada, y un cero sustituye lo que hayas escrito allí. Si no indicas esa tarifa, quien tenga varias lleva una fila por cada una, cuyo título debe coincidir con una de sus tarifas en Gusto. Un descuento puede dejar el bono en negativo: si Gusto lo rechaza, anótalo allí como deducción.',
      },
      untried:
        'Este formato nunca se ha probado en {{name}}: comprueba los totales tras importarlo.',
      companyCode: 'Código de empresa',
      hourlyRate: 'Tarifa por hora en Gusto',
      comma: 'Coma decimal',
      stale: 'Estos pagos han cambiado desde que descargaste el archivo',
      staleDetail:
        'Descárgalo de nuevo y asegúrate de que se pagan exactamente estos.',
    },
    markPaid: {
      action: 'Marcar todo como pagado',
      confirm_one: 'Marcar 1 pago',
      confirm_other: 'Marcar {{count, number}} pagos',
      title: '¿Ya se han pagado {{amount}}?',
      body_one:
        'Se avisa a 1 persona de que ha cobrado. Callmark no mueve dinero, así que hazlo cuando lo haya enviado tu banco o tu programa de nóminas. No se puede deshacer.',
      body_other:
        'Se avisa a las personas de estos {{count, number}} pagos de que han cobrado. Callmark no mueve dinero, así que hazlo cuando lo haya enviado tu banco o tu programa de nóminas. No se puede deshacer.',
      done_one: '1 pago marcado como pagado',
      done_other: '{{count, number}} pagos marcados como pagados',
    },
    delete: {
      action: 'Eliminar',
      confirm_one: 'Eliminar 1 pago',
      confirm_other: 'Eliminar {{count, number}} pagos',
      title: '¿Eliminar {{amount}} pendientes de pago?',
      body_one:
        'Sus turnos, ajustes y gastos vuelven a la próxima nómina, y se pierden las líneas manuales. No se avisa a nadie. Si el dinero ya se envió, se pagaría dos veces.',
      body_other:
        'Los turnos, ajustes y gastos de estos {{count, number}} pagos vuelven a la próxima nómina, y se pierden las líneas manuales. No se avisa a nadie. Si el dinero ya se envió, se pagaría dos veces.',
      done_one: '1 pago eliminado',
      done_other: '{{count, number}} pagos eliminados',
    },
    alreadyDone: 'Ya no quedaba ninguno pendiente',
  },
});
