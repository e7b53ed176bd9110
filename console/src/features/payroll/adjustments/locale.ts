import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    add: 'Add an adjustment',
    empty: 'No adjustments',
    emptyDetail:
      'A bonus, a tip or a deduction that you add here goes on the person’s next payment.',
    direction: 'Add or deduct',
    adds: 'Add to their pay',
    deducts: 'Deduct from their pay',
    notPositive:
      'Enter the amount without a minus sign, and choose above whether it is added or deducted.',
    descriptionHint: 'They are told straight away, and read this.',
    dateHint: 'It goes on the first pay run from this day.',
    noShift: 'No particular shift',
    shiftHint:
      'With a shift, it is paid with that timesheet, and counts toward overtime and holiday pay.',
    save: 'Add and tell them',
    added: 'Adjustment added',
    delete: 'Delete “{{description}}”',
    deleteTitle: 'Delete this adjustment?',
    deleteBody:
      '{{name}} is told that “{{description}}”, {{amount}}, has been withdrawn.',
  },
  es: {
    add: 'Añadir un ajuste',
    empty: 'No hay ajustes',
    emptyDetail:
      'Una prima, una propina o un descuento que añadas aquí irá en el próximo pago de la persona.',
    direction: 'Sumar o descontar',
    adds: 'Sumar a su pago',
    deducts: 'Descontar de su pago',
    notPositive:
      'Introduce el importe sin signo menos y elige arriba si se suma o se descuenta.',
    descriptionHint: 'Se le avisa al momento y leerá esto.',
    dateHint: 'Irá en la primera nómina a partir de este día.',
    noShift: 'Ningún turno en concreto',
    shiftHint:
      'Con un turno, se paga con ese parte de horas y cuenta para las horas extra y las vacaciones.',
    save: 'Añadir y avisar',
    added: 'Ajuste añadido',
    delete: 'Eliminar «{{description}}»',
    deleteTitle: '¿Eliminar este ajuste?',
    deleteBody:
      'Se avisa a {{name}} de que se ha retirado «{{description}}», de {{amount}}.',
  },
});
