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
      'Shift changed | Gallery opening: The venue is now Harbour Hall, 14 Wharf Lane (was The Lantern Rooms, 14 Wharf Lane).',
      changed({ venueName: 'Harbour Hall' }),
    ],
    [
      'Shift changed | Gallery opening: The map pin for The Lantern Rooms has moved. The rate is now £80.00 for the shift (was £12.21 an hour).',
      changed({ venueLat: 51.6, payRate: '80.00', payUnit: 'shift' }),
    ],
    [
      'Claim rejected | Your claim for £89.50 was rejected. “No date on it”',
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

it("keeps braces and dollar signs in a shift's title as text", () => {
  const title = '{venue} $& $1';
  expect(worded({ kind: 'booked', shift: { ...shift, title } })).toContain(
    `| ${title} at`,
  );
});
