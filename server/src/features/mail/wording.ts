import type { Language } from '@callmark/contract';

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

interface MailWording {
  greeting: (firstName: string) => string;
  updates: (count: number) => string;
  more: (count: number) => string;
  bookingsNow: (count: number) => string;
  timesIn: (zone: string) => string;
  openTheApp: string;
}

const en: MailWording = {
  greeting: firstName => `Hello ${firstName},`,
  updates: count => `${count} updates on your shifts`,
  more: count => `And ${count} more, in your Callmark inbox.`,
  bookingsNow: count =>
    count === 1
      ? 'Your booking as it stands now:'
      : 'Your bookings as they stand now:',
  timesIn: zone => `Times are in the ${zone} time zone.`,
  openTheApp: 'Open Callmark for the latest on your shifts.',
};

const es: MailWording = {
  greeting: firstName => `Hola, ${firstName}:`,
  updates: count => `${count} novedades sobre tus turnos`,
  more: count => `Y ${count} más, que verás en Callmark.`,
  bookingsNow: count =>
    count === 1 ? 'Así queda tu reserva:' : 'Así quedan tus reservas:',
  timesIn: zone => `Las horas son de la zona horaria ${zone}.`,
  openTheApp: 'Abre Callmark para ver lo último sobre tus turnos.',
};

export const MAIL_WORDING: Record<Language, MailWording> = { en, es };
