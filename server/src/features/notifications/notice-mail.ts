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
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { queue, type Task } from '../../platform/jobs/queue';
import { agencies } from '../agencies/tables';
import { applications, IS_BOOKED } from '../applications/tables';
import { mailTo, recipientColumns } from '../mail/recipient';
import { MAIL_WORDING } from '../mail/wording';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { notifications } from './tables';

const UNREAD_MS = 5 * MINUTE_MS;

interface NoticeMail {
  talentId: string;
  notificationId: string;
  urgent: boolean;
}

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
        personId: talentId,
        payload: { talentId, notificationId, urgent },
        topic: notificationId,
        delayMs: urgent ? 0 : UNREAD_MS,
      };
    });
  return queue(tx, mailNotice, jobs);
}

/** Mail can be late and out of order, so each says how the booking stands when it is sent. */
async function sendNotice(
  { db, mailer }: Context,
  { talentId, notificationId, urgent }: NoticeMail,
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
  const outdated = booked === (details.kind === 'shift_cancelled');
  if (outdated) {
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

export const mailNotice: Task<NoticeMail> = {
  name: 'mail_notice',
  run: sendNotice,
};
