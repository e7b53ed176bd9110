import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Qualifications',
    intro:
      'What someone must hold to be booked. They hold one through an approved document, or a check that you record.',
    add: 'Add qualification',
    adding: 'New qualification',
    editing: 'Edit qualification',
    nameHint: 'As your crew know it, such as “Right to work” or “SIA licence”.',
    required: 'Required',
    everyone: 'Of everyone',
    byShift: 'Where a shift asks',
    requiredOfEveryone: 'Required of everyone',
    requiredHint:
      'Booking someone without it then needs a reason, on any shift. Bookings already made stay.',
    empty: 'No qualifications yet',
    emptyDetail:
      'Add a right to work, a licence or a certificate, and Callmark checks it and its expiry at every booking.',
  },
  es: {
    title: 'Acreditaciones',
    intro:
      'Lo que alguien debe tener para reservarle un turno. Se acredita con un documento aprobado o una comprobación tuya.',
    add: 'Añadir acreditación',
    adding: 'Nueva acreditación',
    editing: 'Editar acreditación',
    nameHint:
      'Como la conoce tu personal, por ejemplo «Permiso de trabajo» o «Manipulador de alimentos».',
    required: 'Obligatoria',
    everyone: 'Para todos',
    byShift: 'Si el turno la pide',
    requiredOfEveryone: 'Obligatoria para todos',
    requiredHint:
      'Reservar a alguien sin ella exigirá un motivo, en cualquier turno. Las reservas hechas se mantienen.',
    empty: 'Aún no hay acreditaciones',
    emptyDetail:
      'Añade un permiso, una licencia o un certificado y Callmark comprobará su vigencia en cada reserva.',
  },
});
