import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    open: '{{count, number}} to fill',
    short_one: '1 short',
    short_other: '{{count, number}} short',
    full: 'Full',
    completed: 'Ended',
    cancelled: 'Cancelled',
    applied_one: '1 applicant',
    applied_other: '{{count, number}} applicants',
    waiting: '{{count, number}} waiting',
    dropOuts_one: '1 asks to drop out',
    dropOuts_other: '{{count, number}} ask to drop out',
  },
  es: {
    open: '{{count, number}} por cubrir',
    short_one: 'Falta 1',
    short_other: 'Faltan {{count, number}}',
    full: 'Completo',
    completed: 'Terminado',
    cancelled: 'Cancelado',
    applied_one: '1 solicitud',
    applied_other: '{{count, number}} solicitudes',
    waiting: '{{count, number}} en espera',
    dropOuts_one: '1 pide renunciar',
    dropOuts_other: '{{count, number}} piden renunciar',
  },
});
