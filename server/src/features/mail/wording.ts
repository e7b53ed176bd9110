import { type Language, LIMITS } from '@callmark/contract';

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

interface MailWording {
  greeting: (firstName: string) => string;
  invitation: (agency: string, code: string) => MailContent;
  reset: (agency: string, code: string) => MailContent;
  bookingNow: string;
  timesIn: (zone: string) => string;
  openTheApp: string;
}

const en: MailWording = {
  greeting: firstName => `Hello ${firstName},`,
  invitation: (agency, code) => ({
    subject: `${agency} has invited you to Callmark`,
    paragraphs: [
      `${agency} uses Callmark for shifts, check-ins and pay. Open the app, choose to accept an invitation, and enter this email address with this code:`,
      code,
      `It works once, for ${LIMITS.invitationDays} days.`,
    ],
  }),
  reset: (agency, code) => ({
    subject: `Reset your Callmark password for ${agency}`,
    paragraphs: [
      `To choose a new password for your account with ${agency}, enter this code in Callmark:`,
      code,
      `It works once, for ${LIMITS.resetCodeMinutes} minutes. If you did not ask for it, ignore this email: your password has not changed.`,
    ],
  }),
  bookingNow: 'Your booking as it stands now:',
  timesIn: zone => `Times are in the ${zone} time zone.`,
  openTheApp: 'Open Callmark for the latest on your shifts.',
};

const es: MailWording = {
  greeting: firstName => `Hola, ${firstName}:`,
  invitation: (agency, code) => ({
    subject: `${agency} te ha invitado a Callmark`,
    paragraphs: [
      `${agency} usa Callmark para los turnos, los fichajes y los pagos. Abre la aplicación, elige aceptar una invitación e introduce esta dirección de correo con este código:`,
      code,
      `Sirve una sola vez, durante ${LIMITS.invitationDays} días.`,
    ],
  }),
  reset: (agency, code) => ({
    subject: `Restablece tu contraseña de Callmark para ${agency}`,
    paragraphs: [
      `Para elegir una nueva contraseña para tu cuenta de ${agency}, introduce este código en Callmark:`,
      code,
      `Sirve una sola vez, durante ${LIMITS.resetCodeMinutes} minutos. Si no lo has pedido, ignora este correo: tu contraseña no ha cambiado.`,
    ],
  }),
  bookingNow: 'Así queda tu reserva:',
  timesIn: zone => `Las horas son de la zona horaria ${zone}.`,
  openTheApp: 'Abre Callmark para ver lo último sobre tus turnos.',
};

export const MAIL_WORDING: Record<Language, MailWording> = { en, es };
