import {
  createFormat,
  DAY_MS,
  MINUTE_MS,
  type NotificationDetails,
  type ShiftTerms,
  toMs,
  wordNotification,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import { agencies } from '../agencies/tables';
import { IS_BOOKED } from '../applications/records';
import { applications } from '../applications/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { type Payloads, queue } from '../jobs/queue';
import { notifications } from '../notifications/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { mailTo, recipientColumns } from './recipient';
import { MAIL_WORDING } from './wording';

const UNREAD_MS = 5 * MINUTE_MS;

/** The shift as it is and as it was, if this kind of notification is mailed. */
function mailedTerms(details: NotificationDetails): ShiftTerms[] {
  switch (details.kind) {
    case 'booked':
    case 'shift_cancelled':
      return [details.shift];
    case 'shift_changed':
      return [details.shift, details.before];
    default:
      return [];
  }
}

function isImminent({ callTime, endTime }: ShiftTerms, now: number): boolean {
  return toMs(callTime) - now <= DAY_MS && toMs(endTime) > now;
}

export function queueNoticeMail(
  tx: Database,
  made: readonly {
    talentId: string;
    notificationId: string;
    details: NotificationDetails;
  }[],
): Promise<void> {
  const now = Date.now();
  const jobs = made
    .filter(({ details }) => mailedTerms(details).length > 0)
    .map(({ talentId, notificationId, details }) => {
      const urgent = mailedTerms(details).some(terms => isImminent(terms, now));
      return {
        payload: { talentId, notificationId, urgent },
        topic: notificationId,
        delayMs: urgent ? 0 : UNREAD_MS,
      };
    });
  return queue(tx, 'mail_notice', jobs);
}

/** Mail can be late and out of order, so each says how the booking stands when it is sent. */
export async function mailNotice(
  { db, mailer }: Context,
  { talentId, notificationId, urgent }: Payloads['mail_notice'],
): Promise<void> {
  if (!mailer) {
    return;
  }
  const [notice] = await db
    .select({
      ...recipientColumns,
      zone: agencies.timezone,
      details: notifications.details,
      read: notifications.read,
      shift: shifts,
      bookingId: applications.id,
    })
    .from(notifications)
    .innerJoin(talent, eq(talent.id, notifications.talentId))
    .innerJoin(agencies, eq(agencies.id, notifications.agencyId))
    .innerJoin(shifts, eq(shifts.id, notifications.shiftId))
    .leftJoin(
      applications,
      and(
        eq(applications.shiftId, shifts.id),
        eq(applications.talentId, talentId),
        IS_BOOKED,
      ),
    )
    .where(eq(notifications.id, notificationId));
  if (!notice || (notice.read && !urgent)) {
    return;
  }
  const { details, shift, language, zone } = notice;
  const booked = notice.bookingId !== null;
  const overtaken = booked === (details.kind === 'shift_cancelled');
  if (overtaken) {
    return;
  }

  const format = createFormat(language, zone);
  const wording = MAIL_WORDING[language];
  const { title, body } = wordNotification(details, format);
  const day = format.date(shift.callTime);
  const standing = [
    wording.bookingNow,
    `${day}, ${format.times(shift.callTime, shift.endTime)}`,
    `${shift.venueName}, ${shift.venueAddress}`,
  ].join('\n');
  await mailer.send(
    mailTo(notice, {
      subject: `${title}: ${shift.title}, ${day}`,
      paragraphs: [
        body,
        ...(booked ? [standing] : []),
        `${wording.timesIn(zone)} ${wording.openTheApp}`,
      ],
    }),
  );
}
