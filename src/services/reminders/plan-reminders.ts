import {
  addDays,
  type Agency,
  type Application,
  type Attendance,
  checkInOpensAt,
  createFormat,
  dayOf,
  instantAt,
  type Language,
  type Shift,
  toIso,
  toMs,
} from '@callmark/contract';
import type { Reminder } from '../../device/local-notifications';
import { translatorFor } from '../../i18n/i18n';
import type { ById } from '../../redux/types/cache';

const EVENING = '19:00';
/** More than the phone will hold reminders for. */
const MAX_SHIFTS = 30;

export interface ReminderFacts {
  agency: Agency;
  applications: readonly Application[];
  shifts: ById<Shift>;
  /** By shift id. */
  attendance: ById<Attendance>;
  language: Language;
  /** With two agencies on the phone, each reminder names its own. */
  namesAgency: boolean;
}

type Occasion = [kind: 'eve' | 'checkIn' | 'checkOut', at: number];

function occasionsOf(
  shift: Shift,
  { agency, attendance }: ReminderFacts,
): Occasion[] {
  const record = attendance[shift.id];
  if (record) {
    return record.checkOutAt ? [] : [['checkOut', toMs(shift.endTime)]];
  }
  const dayBefore = addDays(dayOf(shift.callTime, agency.timezone), -1);
  return [
    ['eve', instantAt(dayBefore, EVENING, agency.timezone)],
    ['checkIn', checkInOpensAt(shift, agency)],
  ];
}

export function planReminders(facts: ReminderFacts, now: number): Reminder[] {
  const t = translatorFor(facts.language);
  const format = createFormat(facts.language, facts.agency.timezone);
  const from = facts.namesAgency ? ` · ${facts.agency.name}` : '';

  function remind(shift: Shift, [kind, at]: Occasion): Reminder {
    return {
      id: `${kind}-${shift.id}`,
      at,
      shiftId: shift.id,
      title: t(`reminders.${kind}.title`) + from,
      body: t(`reminders.${kind}.body`, {
        title: shift.title,
        venue: shift.venueName,
        date: format.date(shift.callTime),
        time: format.time(shift.callTime),
        end: format.time(shift.endTime),
      }),
    };
  }

  // A shift that is called off after check-in still needs its check-out.
  const shiftIds = facts.applications
    .filter(
      ({ status, shiftId }) => status === 'booked' || facts.attendance[shiftId],
    )
    .map(({ shiftId }) => shiftId);
  // Compared as text, since there may be thousands.
  const instant = toIso(now);
  return [...new Set(shiftIds)]
    .flatMap(id => facts.shifts[id] ?? [])
    .filter(({ endTime }) => endTime >= instant)
    .sort((a, b) => toMs(a.callTime) - toMs(b.callTime))
    .slice(0, MAX_SHIFTS)
    .flatMap(shift =>
      occasionsOf(shift, facts)
        .filter(([, at]) => at > now)
        .map(occasion => remind(shift, occasion)),
    );
}
