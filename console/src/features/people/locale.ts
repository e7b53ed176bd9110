import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    valid: 'Valid',
    expiring: 'Ends {{day}}',
    pending: 'To review',
    expired: 'Expired',
    rejected: 'Rejected',
    missing: 'Missing',
  },
  es: {
    valid: 'En vigor',
    expiring: 'Caduca el {{day}}',
    pending: 'Por revisar',
    expired: 'Caducada',
    rejected: 'Rechazada',
    missing: 'Falta',
  },
});
