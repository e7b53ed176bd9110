import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: { placeholder: 'Search or go to…', pages: 'Go to' },
  es: { placeholder: 'Buscar o ir a…', pages: 'Ir a' },
});
