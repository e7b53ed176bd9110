import type { Language } from '@callmark/contract';

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

interface MailWording {
  greeting: (firstName: string) => string;
  bookingNow: string;
  timesIn: (zone: string) => string;
  openTheApp: string;
}

const en: MailWording = {
  greeting: firstName => `Hello ${firstName},`,
  bookingNow: 'Your booking as it stands now:',
  timesIn: zone => `Times are in the ${zone} time zone.`,
  openTheApp: 'Open Callmark for the latest on your shifts.',
};

const es: MailWording = {
  greeting: firstName => `Hola, ${firstName}:`,
  bookingNow: 'Así queda tu reserva:',
  timesIn: zone => `Las horas son de la zona horaria ${zone}.`,
  openTheApp: 'Abre Callmark para ver lo último sobre tus turnos.',
};

export const MAIL_WORDING: Record<Language, MailWording> = { en, es };
