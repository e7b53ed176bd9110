import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    basic: 'Basic pay',
    minimum: 'Minimum hours top-up',
    overtime: 'Overtime extra',
    doubleTime: 'Double-time extra',
    cancellation: 'Cancellation pay',
    holiday: 'Holiday pay',
  },
  es: {
    basic: 'Salario base',
    minimum: 'Complemento de horas mínimas',
    overtime: 'Recargo por horas extra',
    doubleTime: 'Recargo por horas dobles',
    cancellation: 'Compensación por cancelación',
    holiday: 'Vacaciones',
  },
});
