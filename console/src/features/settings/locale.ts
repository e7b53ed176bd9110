import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    groups: {
      agency: 'Your agency',
      work: 'Work',
      access: 'Access',
      you: 'You',
    },
    sections: {
      agency: 'Agency',
      payRules: 'Pay rules',
      venues: 'Venues',
      qualifications: 'Qualifications',
      forms: 'Forms',
      staff: 'Staff',
      apiKey: 'API key',
      audit: 'Audit trail',
      account: 'My account',
    },
  },
  es: {
    groups: {
      agency: 'Tu agencia',
      work: 'Trabajo',
      access: 'Acceso',
      you: 'Tú',
    },
    sections: {
      agency: 'Agencia',
      payRules: 'Reglas de pago',
      venues: 'Recintos',
      qualifications: 'Acreditaciones',
      forms: 'Formularios',
      staff: 'Usuarios',
      apiKey: 'Clave de API',
      audit: 'Auditoría',
      account: 'Mi cuenta',
    },
  },
});
