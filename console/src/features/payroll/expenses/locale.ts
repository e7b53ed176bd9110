import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    expense: 'Expense',
    empty: 'No expenses yet',
    emptyDetail:
      'People claim them in the app, with a photo of the receipt. Once approved, each goes on the next pay run.',
    byHand: 'To pay by hand',
    payByHand: 'Pay it by hand',
    otherCurrency: 'A pay run leaves this out, because it is in {{currency}}.',
    onPayment: 'This is on a payment, so it cannot be reviewed again.',
    seePayment: 'See the payment',
  },
  es: {
    expense: 'Gasto',
    empty: 'Aún no hay gastos',
    emptyDetail:
      'Se envían desde la app, con una foto del justificante. Una vez aprobados, van en la próxima nómina.',
    byHand: 'Para pagar a mano',
    payByHand: 'Pagarlo a mano',
    otherCurrency: 'La nómina no lo incluye porque está en {{currency}}.',
    onPayment: 'Está en un pago, así que no se puede volver a revisar.',
    seePayment: 'Ver el pago',
  },
});
