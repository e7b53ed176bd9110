import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'My account',
    intro: '{{email}} · {{role}} at {{agency}}',
    profile: 'Name',
    profileHint: 'Your colleagues see it in the audit trail.',
    rename: 'Change name',
    display: 'Display',
    displayHint: 'The language is your account’s. The theme is this browser’s.',
    language: 'Language',
    theme: 'Theme',
    themes: { auto: 'System', light: 'Light', dark: 'Dark' },
    password: {
      title: 'Password',
      hint: 'Changing it signs you out everywhere else.',
      change: 'Change password',
      current: 'Current password',
      next: 'New password',
      nextHint: 'At least {{count}} characters.',
      changed: 'Your password was changed',
    },
    authenticator: {
      title: 'Authenticator',
      hint: 'A code from your phone at sign-in, so that your password alone is not enough.',
      on: 'On',
      off: 'Off',
      add: 'Add an authenticator',
      remove: 'Remove authenticator',
      required:
        'Your agency requires one, so you will be asked to add another at once.',
      removed: 'Your authenticator was removed',
    },
  },
  es: {
    title: 'Mi cuenta',
    intro: '{{email}} · {{role}} en {{agency}}',
    profile: 'Nombre',
    profileHint: 'Tu equipo lo ve en la auditoría.',
    rename: 'Cambiar el nombre',
    display: 'Pantalla',
    displayHint:
      'El idioma se guarda en tu cuenta, y el tema, en este navegador.',
    language: 'Idioma',
    theme: 'Tema',
    themes: { auto: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    password: {
      title: 'Contraseña',
      hint: 'Al cambiarla se cierran tus demás sesiones.',
      change: 'Cambiar la contraseña',
      current: 'Contraseña actual',
      next: 'Nueva contraseña',
      nextHint: 'Al menos {{count}} caracteres.',
      changed: 'Se ha cambiado tu contraseña',
    },
    authenticator: {
      title: 'Autenticador',
      hint: 'Un código de tu teléfono al iniciar sesión, para que no baste con tu contraseña.',
      on: 'Activado',
      off: 'Desactivado',
      add: 'Añadir un autenticador',
      remove: 'Quitar el autenticador',
      required:
        'Tu agencia lo exige, así que tendrás que añadir otro enseguida.',
      removed: 'Se ha quitado tu autenticador',
    },
  },
});
