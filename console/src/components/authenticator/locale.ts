import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    code: 'Authenticator code',
    codeHint: 'The six digits that your authenticator app shows now.',
    scan: 'Scan this with an authenticator app, or a password manager that makes codes.',
    qr: 'QR code for your authenticator app',
    key: 'Or enter this key',
    confirm: 'Turn on',
    added: 'Your authenticator is on',
  },
  es: {
    code: 'Código del autenticador',
    codeHint:
      'Los seis dígitos que muestra ahora tu aplicación de autenticación.',
    scan: 'Escanea el código QR con una aplicación de autenticación o un gestor de contraseñas que genere códigos.',
    qr: 'Código QR para tu aplicación de autenticación',
    key: 'O introduce esta clave',
    confirm: 'Activar',
    added: 'Tu autenticador está activado',
  },
});
