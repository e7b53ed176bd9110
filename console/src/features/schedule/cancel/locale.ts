import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    event: 'Cancel {{name}}?',
    shifts_one: 'Cancel this shift?',
    shifts_other: 'Cancel {{count, number}} shifts?',
    body: 'This cannot be undone, though a cancelled shift can be copied to another day with its crew.',
    reason: 'Reason',
    reasonHint: 'Optional. The crew and applicants will read it.',
    submit_one: 'Cancel 1 shift',
    submit_other: 'Cancel {{count, number}} shifts',
    done_one: '1 shift cancelled',
    done_other: '{{count, number}} shifts cancelled',
  },
  es: {
    event: '¿Cancelar {{name}}?',
    shifts_one: '¿Cancelar este turno?',
    shifts_other: '¿Cancelar {{count, number}} turnos?',
    body: 'No se puede deshacer, aunque un turno cancelado se puede copiar a otro día con su equipo.',
    reason: 'Motivo',
    reasonHint: 'Opcional. Lo leerán el equipo y quienes lo hayan solicitado.',
    submit_one: 'Cancelar 1 turno',
    submit_other: 'Cancelar {{count, number}} turnos',
    done_one: '1 turno cancelado',
    done_other: '{{count, number}} turnos cancelados',
  },
});
