import {
  addDays,
  type Agency,
  type Application,
  type Attendance,
  checkInOpensAt,
  createFormat,
  dayOf,
  hasEnded,
  instantAt,
  type Language,
  type Shift,
  toMs,
} from '@callmark/contract';
import type { Reminder } from '../../device/local-notifications';
import { translatorFor } from '../../i18n/i18n';
import type { ById } from '../../redux/types/cache';

const EVENING = '19:00';
/** At two reminders each, under the 64 that iOS keeps. */
const MOST_SHIFTS = 30;

export interface Diary {
  agency: Agency;
  applications: readonly Application[];
  shifts: ById<Shift>;
  /** By shift id. */
  attendance: ById<Attendance>;
  language: Language;
}

type Occasion = [kind: 'eve' | 'checkIn' | 'checkOut', at: number];

function occasionsOf(shift: Shift, { agency, attendance }: Diary): Occasion[] {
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

export function planReminders(diary: Diary, now: number): Reminder[] {
  const t = translatorFor(diary.language);
  const format = createFormat(diary.language, diary.agency.timezone);

  function remind(shift: Shift, [kind, at]: Occasion): Reminder {
    return {
      id: `${kind}-${shift.id}`,
      at,
      shiftId: shift.id,
      title: t(`reminders.${kind}.title`),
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
  const shiftIds = diary.applications
    .filter(
      ({ status, shiftId }) => status === 'booked' || diary.attendance[shiftId],
    )
    .map(({ shiftId }) => shiftId);
  return [...new Set(shiftIds)]
    .flatMap(id => diary.shifts[id] ?? [])
    .filter(shift => !hasEnded(shift, now))
    .sort((a, b) => toMs(a.callTime) - toMs(b.callTime))
    .slice(0, MOST_SHIFTS)
    .flatMap(shift =>
      occasionsOf(shift, diary)
        .filter(([, at]) => at > now)
        .map(occasion => remind(shift, occasion)),
    );
}
