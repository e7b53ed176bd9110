import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Sign in to Callmark',
    intro: 'The console for your agency’s office.',
    password: 'Password',
    signIn: 'Sign in',
    signOut: 'Sign out',
    forgot: 'Forgot your password?',
    invited: 'I have an invitation',
    back: 'Back to sign-in',
    agency: 'Which agency?',
    ended: {
      title: 'Your session has ended',
      intro:
        'Sign in again to go on where you were. Anything that you had typed is still there.',
      other: 'Sign in as someone else',
    },
    code: {
      label: 'Code',
      password: 'New password',
      passwordHint: 'At least {{count}} characters.',
    },
    invitation: {
      title: 'Welcome to Callmark',
      intro: 'Choose a password to accept your invitation.',
      submit: 'Accept and sign in',
    },
    reset: {
      title: 'Reset your password',
      intro: 'We will email you a code.',
      send: 'Send the code',
      sent: 'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
      submit: 'Save and sign in',
      again: 'Send another code',
    },
    authenticator: {
      title: 'Add an authenticator',
      intro:
        '{{agency}} asks all its staff for a code from an authenticator app at sign-in.',
    },
  },
  es: {
    title: 'Inicia sesión en Callmark',
    intro: 'La consola para la oficina de tu agencia.',
    password: 'Contraseña',
    signIn: 'Iniciar sesión',
    signOut: 'Cerrar sesión',
    forgot: '¿Olvidaste la contraseña?',
    invited: 'Tengo una invitación',
    back: 'Volver al inicio de sesión',
    agency: '¿Qué agencia?',
    ended: {
      title: 'Tu sesión ha terminado',
      intro:
        'Inicia sesión de nuevo para seguir donde estabas. Lo que habías escrito sigue ahí.',
      other: 'Entrar con otra cuenta',
    },
    code: {
      label: 'Código',
      password: 'Nueva contraseña',
      passwordHint: 'Al menos {{count}} caracteres.',
    },
    invitation: {
      title: 'Te damos la bienvenida a Callmark',
      intro: 'Elige una contraseña para aceptar tu invitación.',
      submit: 'Aceptar y entrar',
    },
    reset: {
      title: 'Restablece tu contraseña',
      intro: 'Te enviaremos un código por correo.',
      send: 'Enviar el código',
      sent: 'Si {{email}} tiene una cuenta, el código está en camino. Sirve durante {{minutes}} minutos.',
      submit: 'Guardar y entrar',
      again: 'Enviar otro código',
    },
    authenticator: {
      title: 'Añade un autenticador',
      intro:
        '{{agency}} pide a todo su equipo un código de una aplicación de autenticación al iniciar sesión.',
    },
  },
});
