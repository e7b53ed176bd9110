import { expect, it } from 'vitest';
import { EVENING, LONDON, times } from '../../test/shifts';
import { onEachPhone } from '../../test/zones';
import type { NotificationDetails } from '../schemas/notification';
import type { ShiftTerms } from '../schemas/shift';
import { createFormat } from './format';
import type { Language } from './languages';
import { wordNotification } from './notifications';

function worded(details: NotificationDetails, language: Language = 'en') {
  const { title, body } = wordNotification(
    details,
    createFormat(language, LONDON),
  );
  return `${title} | ${body}`;
}

const changed = (edit: Partial<ShiftTerms>): NotificationDetails => ({
  kind: 'shift_changed',
  before: EVENING,
  shift: { ...EVENING, ...edit },
  currency: 'GBP',
});

const shift = EVENING;
const money = { amount: '89.50', currency: 'GBP' };
const approved = { verdict: 'approved', note: null } as const;

onEachPhone(() => {
  it.each<[string, NotificationDetails]>([
    [
      "You're booked | Gallery opening at The Lantern Rooms, Tue 13 Jul, 18:00–23:00.",
      { kind: 'booked', shift },
    ],
    [
      'Not this time | You were not booked for Gallery opening, Tue 13 Jul, 18:00–23:00.',
      { kind: 'declined', shift },
    ],
    [
      'Shift cancelled | Gallery opening, Tue 13 Jul, 18:00–23:00, is not going ahead.',
      { kind: 'shift_cancelled', scope: 'shift', shift },
    ],
    [
      'Booking cancelled | You are no longer booked for Gallery opening, Tue 13 Jul, 18:00–23:00.',
      { kind: 'shift_cancelled', scope: 'booking', shift },
    ],
    [
      'Shift changed | Gallery opening: The time is now Wed 14 Jul, 00:30–07:00 (was Tue 13 Jul, 18:00–23:00).',
      changed(times('07-13 23:30', '07-14 06:00')),
    ],
    [
      'Shift changed | Gallery opening: The venue is now Harbour Hall (was The Lantern Rooms).',
      changed({ venueName: 'Harbour Hall' }),
    ],
    [
      'Shift changed | Gallery opening: The map pin for The Lantern Rooms has moved. The rate is now £80.00 for the shift (was £12.21 an hour).',
      changed({ venueLat: 51.6, payRate: '80.00', payUnit: 'shift' }),
    ],
    [
      'Expense rejected | Your expense of £89.50 was rejected. “No date on it”',
      {
        kind: 'expense_reviewed',
        verdict: 'rejected',
        note: 'No date on it',
        ...money,
      },
    ],
    [
      'Document approved | Your document was approved.',
      { kind: 'document_reviewed', ...approved, label: '' },
    ],
    [
      'Time off approved | 1 Mar – 7 Mar.',
      {
        kind: 'time_off_reviewed',
        ...approved,
        startDate: '2027-03-01',
        endDate: '2027-03-07',
      },
    ],
    [
      'Hours updated | You will be paid for 7 h 20 min on Gallery opening, Tue 13 Jul, 18:00–23:00.',
      { kind: 'hours_reviewed', ...approved, shift, hours: '7.33' },
    ],
    [
      "You've been paid | £89.50 before tax, for 1 Mar – 7 Mar.",
      {
        kind: 'payment_paid',
        ...money,
        periodStart: '2027-03-01',
        periodEnd: '2027-03-07',
      },
    ],
  ])('says: %s', (text, details) => {
    expect(worded(details)).toBe(text);
  });
});

it('words the same facts in Spanish', () => {
  expect(worded({ kind: 'booked', shift }, 'es')).toBe(
    'Turno reservado | Gallery opening en The Lantern Rooms, mar 13 jul, 18:00–23:00.',
  );
});

const WHEN = ['Tue 13 Jul, 18:00–23:00', 'mar 13 jul, 18:00–23:00'];
const waiter = { ...shift, role: 'Waiter', breakMin: 0 };

it.each<[NotificationDetails, string, string]>([
  [
    {
      ...changed({ role: 'Porter', breakMin: 30 }),
      before: waiter,
    },
    'Shift changed | Gallery opening: The role is now Porter (was Waiter). The unpaid break is now 30 min (was 0 min).',
    'Turno modificado | Gallery opening. El puesto es ahora Porter (antes Waiter). El descanso no pagado es ahora de 30 min (antes 0 min).',
  ],
  [
    { kind: 'shift_cancelled', scope: 'shift', shift, note: 'Storm' },
    `Shift cancelled | Gallery opening, ${WHEN[0]}, is not going ahead. “Storm”`,
    `Turno cancelado | Gallery opening, ${WHEN[1]}, se ha cancelado. “Storm”`,
  ],
  [
    { kind: 'declined', shift, note: 'Bar only' },
    `Not this time | You were not booked for Gallery opening, ${WHEN[0]}. “Bar only”`,
    `Esta vez no | No te han reservado Gallery opening, ${WHEN[1]}. “Bar only”`,
  ],
  [
    { kind: 'shift_updated', shift, parts: ['brief', 'contact', 'forms'] },
    `Shift details updated | Your agency has updated the brief, the contact and the forms for Gallery opening, ${WHEN[0]}.`,
    `Datos del turno actualizados | Tu agencia ha actualizado las instrucciones, el contacto y los formularios de Gallery opening, ${WHEN[1]}.`,
  ],
  [
    { kind: 'offered', shift: waiter },
    `A shift is on offer to you | Gallery opening (Waiter) at The Lantern Rooms, ${WHEN[0]}. Accept it while a spot is free.`,
    `Te proponen un turno | Gallery opening (Waiter) en The Lantern Rooms, ${WHEN[1]}. Acéptalo mientras queden plazas.`,
  ],
  [
    { kind: 'waiting_list', shift },
    `You're on the waiting list | Gallery opening, ${WHEN[0]}, has filled. You will hear if a spot is offered to you.`,
    `Estás en la lista de espera | Gallery opening, ${WHEN[1]}, ya no tiene plazas libres. Te avisaremos si te proponen una.`,
  ],
  [
    { kind: 'new_shifts', count: 1 },
    'A new shift | There is a new shift that you could take.',
    'Un turno nuevo | Hay un turno nuevo que podrías hacer.',
  ],
  [
    { kind: 'new_shifts', count: 18 },
    'New shifts | There are 18 new shifts that you could take.',
    'Turnos nuevos | Hay 18 turnos nuevos que podrías hacer.',
  ],
  [
    { kind: 'message', about: 'Gala', eventId: null, body: 'Gate B' },
    'Message from your agency | Gala: Gate B',
    'Mensaje de tu agencia | Gala: Gate B',
  ],
  [
    { kind: 'no_show', shift },
    `Marked as a no-show | Your agency has marked you as absent from Gallery opening, ${WHEN[0]}. If you were there, query your hours.`,
    `Consta como ausencia | Tu agencia ha anotado que no acudiste a Gallery opening, ${WHEN[1]}. Si estuviste, reclama tus horas.`,
  ],
  [
    { kind: 'second_clocking', shift, direction: 'out', at: shift.endTime },
    'A second check-out | Gallery opening already had a check-out. Your agency also has this one, at 23:00.',
    'Una segunda salida | Gallery opening ya tenía una salida. Tu agencia también tiene esta, de las 23:00.',
  ],
  [
    { kind: 'pay_adjusted', ...money, description: 'Tips' },
    'An adjustment to your pay | Tips: £89.50 on your next payment.',
    'Un ajuste en tu pago | Tips: 89,50\u00a0GBP en tu próximo pago.',
  ],
])('words $kind in both languages', (details, english, spanish) => {
  expect([worded(details), worded(details, 'es')]).toEqual([english, spanish]);
});

it("keeps braces and dollar signs in a shift's title as text", () => {
  const title = '{venue} $& $1';
  expect(worded({ kind: 'booked', shift: { ...shift, title } })).toContain(
    `| ${title} at`,
  );
});
