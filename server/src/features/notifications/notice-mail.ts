import { setTimeout as sleep } from 'node:timers/promises';
import {
  DAY_MS,
  MINUTE_MS,
  type Moment,
  type NotificationDetails,
  type ShiftTerms,
  toIso,
  toMs,
} from '@callmark/contract';
import { and, eq, gte, inArray, ne, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { queue, type Task } from '../../platform/jobs/queue';
import { agencies } from '../agencies/tables';
import { mailTo, recipientColumns } from '../mail/recipient';
import { talent } from '../talent/tables';
import { MAILED_KINDS, readStillTrue, wordNews } from './notice-mail-content';
import { mailedNotifications, notifications } from './tables';

/** What is not urgent is mailed only if it is still unread after this. */
const UNREAD_MS = 5 * MINUTE_MS;
/** What is urgent waits this long for the rest of its batch, which may come in several calls. */
const GATHER_MS = 2000;

interface NoticeMail {
  talentId: string;
  notificationId: string;
}

function isUrgent(details: NotificationDetails, madeAt: Moment): boolean {
  const now = toMs(madeAt);
  const isImminent = ({ callTime, endTime }: ShiftTerms): boolean =>
    toMs(callTime) - now <= DAY_MS && toMs(endTime) > now;
  return (
    details.kind === 'message' ||
    ('shift' in details && isImminent(details.shift)) ||
    (details.kind === 'shift_changed' && isImminent(details.before))
  );
}

function isWanted(notice: {
  details: NotificationDetails;
  createdAt: string;
  read: boolean;
}): boolean {
  return !notice.read || isUrgent(notice.details, notice.createdAt);
}

export async function queueNoticeMail(
  tx: Database,
  agencyId: string,
  made: readonly (NoticeMail & { details: NotificationDetails })[],
): Promise<void> {
  const jobs = made
    .filter(({ details }) => MAILED_KINDS.includes(details.kind))
    .map(({ talentId, notificationId, details }) => ({
      personId: talentId,
      payload: { talentId, notificationId },
      topic: notificationId,
      delayMs: isUrgent(details, Date.now()) ? 0 : UNREAD_MS,
    }));
  const urgent = jobs.filter(job => job.delayMs === 0);
  const routine = jobs.filter(job => job.delayMs > 0);
  await queue(tx, mailNotice, urgent, { urgency: 'urgent', agencyId });
  await queue(tx, mailNotice, routine, { urgency: 'routine', agencyId });
}

/**
 * Takes all of the person's news that waits to be mailed, unless another job has taken this one's.
 * Jobs take rows in one order, so of two that run at once, one gets them all. A retry keeps what it took.
 */
async function takeWaitingNews(
  db: Database,
  { talentId, notificationId }: NoticeMail,
  madeAt: string,
): Promise<void> {
  const takenByAnother = db
    .select()
    .from(mailedNotifications)
    .where(
      and(
        eq(mailedNotifications.notificationId, notificationId),
        ne(mailedNotifications.mailedWith, notificationId),
      ),
    );
  const waiting = db
    .select({
      notificationId: notifications.id,
      mailedWith: sql<string>`${notificationId}::uuid`.as('mailed_with'),
    })
    .from(notifications)
    .where(
      and(
        eq(notifications.talentId, talentId),
        inArray(notifications.kind, MAILED_KINDS),
        gte(notifications.createdAt, toIso(toMs(madeAt) - UNREAD_MS)),
        notExists(takenByAnother),
      ),
    )
    .orderBy(notifications.id);
  await db.insert(mailedNotifications).select(waiting).onConflictDoNothing();
}

/** Each notification has a job, and the first of a person's to run mails the news of them all. */
async function sendNews(
  { db, mailer }: Context,
  job: NoticeMail,
): Promise<void> {
  if (!mailer) {
    return;
  }
  const [own] = await db
    .select({
      ...recipientColumns,
      zone: agencies.timezone,
      details: notifications.details,
      createdAt: notifications.createdAt,
      read: notifications.read,
      mailedWith: mailedNotifications.mailedWith,
    })
    .from(notifications)
    .innerJoin(talent, eq(talent.id, notifications.talentId))
    .innerJoin(agencies, eq(agencies.id, notifications.agencyId))
    .leftJoin(
      mailedNotifications,
      eq(mailedNotifications.notificationId, notifications.id),
    )
    .where(eq(notifications.id, job.notificationId));
  const isRetry = own?.mailedWith === job.notificationId;
  if (!own || (!isRetry && (own.mailedWith || !isWanted(own)))) {
    return;
  }
  const ageMs = Math.abs(Date.now() - toMs(own.createdAt));
  await sleep(Math.max(0, GATHER_MS - ageMs));
  await takeWaitingNews(db, job, own.createdAt);
  const taken = await readStillTrue(db, job.talentId, job.notificationId);
  const content = wordNews(taken.filter(isWanted), own.language, own.zone);
  if (content) {
    await mailer.send(mailTo(own, content));
  }
}

export const mailNotice: Task<NoticeMail> = {
  name: 'mail_notice',
  run: sendNews,
};
