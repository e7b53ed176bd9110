import { defineTexts } from '../lib/i18n';

export const useT = defineTexts({
  en: {
    navigation: 'Pages',
    skip: 'Skip to the page',
    account: 'My account',
    accountOf: 'Account: {{name}}',
    light: 'Light theme',
    dark: 'Dark theme',
    signOut: 'Sign out',
    dismiss: 'Dismiss',
    zone: '{{place}} time',
    offline:
      'The server cannot be reached, so this may be out of date. Still trying…',
    missing: 'No such page',
    forbidden: {
      page: 'No access',
      title: 'This page is not part of your role',
      detail:
        'If you need it, ask an owner of your agency to change your role.',
    },
    crash: {
      title: 'This page could not be shown',
      detail: 'What you had saved is safe. Reload to try again.',
      reload: 'Reload',
    },
  },
  es: {
    navigation: 'Páginas',
    skip: 'Saltar a la página',
    account: 'Mi cuenta',
    accountOf: 'Cuenta: {{name}}',
    light: 'Tema claro',
    dark: 'Tema oscuro',
    signOut: 'Cerrar sesión',
    dismiss: 'Descartar',
    zone: 'Hora de {{place}}',
    offline:
      'No hay conexión con el servidor y esto puede estar desactualizado. Reintentando…',
    missing: 'Esta página no existe',
    forbidden: {
      page: 'Sin acceso',
      title: 'Esta página no forma parte de tu rol',
      detail:
        'Si la necesitas, pide a un titular de tu agencia que cambie tu rol.',
    },
    crash: {
      title: 'No se pudo mostrar esta página',
      detail:
        'Lo que habías guardado está a salvo. Recarga para intentarlo de nuevo.',
      reload: 'Recargar',
    },
  },
});
