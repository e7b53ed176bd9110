import {
  type Application,
  createFormat,
  type Language,
  type NotificationDetails,
  type NotificationKind,
  type Offer,
  wordNotification,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { applications, IS_ACTIVE } from '../applications/tables';
import { MAIL_WORDING, type MailContent } from '../mail/wording';
import { offers } from '../offers/tables';
import { shifts } from '../shifts/tables';
import { mailedNotifications, notifications } from './tables';

const MAX_LISTED = 50;

/** A notification, with how its shift stands for the person now. */
interface News {
  details: NotificationDetails;
  createdAt: string;
  read: boolean;
  shift: typeof shifts.$inferSelect;
  application: Application['status'] | null;
  offer: Offer['status'] | null;
}

const isBooked = (news: News): boolean => news.application === 'booked';

/** The kinds that are mailed. Mail can be late, so each is checked when it is sent. */
const IS_STILL_TRUE: {
  [Kind in NotificationKind]?: (news: News) => boolean;
} = {
  booked: isBooked,
  shift_updated: isBooked,
  shift_changed: news => news.application !== null,
  shift_cancelled: news => !isBooked(news),
  offered: news =>
    news.offer === 'open' &&
    news.shift.storedStatus === 'open' &&
    !isBooked(news),
  message: () => true,
};
export const MAILED_KINDS = Object.keys(IS_STILL_TRUE) as NotificationKind[];

/** The news that one job has taken, by call time. */
export async function readStillTrue(
  db: Database,
  talentId: string,
  mailedWith: string,
): Promise<News[]> {
  const taken = await db
    .select({
      details: notifications.details,
      createdAt: notifications.createdAt,
      read: notifications.read,
      shift: shifts,
      application: applications.status,
      offer: offers.status,
    })
    .from(notifications)
    .innerJoin(
      mailedNotifications,
      eq(mailedNotifications.notificationId, notifications.id),
    )
    .innerJoin(shifts, eq(shifts.id, notifications.shiftId))
    .leftJoin(
      applications,
      and(
        eq(applications.shiftId, shifts.id),
        eq(applications.talentId, talentId),
        IS_ACTIVE,
      ),
    )
    .leftJoin(
      offers,
      and(eq(offers.shiftId, shifts.id), eq(offers.talentId, talentId)),
    )
    .where(
      and(
        eq(notifications.talentId, talentId),
        eq(mailedNotifications.mailedWith, mailedWith),
      ),
    )
    .orderBy(shifts.callTime, notifications.createdAt);
  return taken.filter(news => IS_STILL_TRUE[news.details.kind]?.(news));
}

/** Mails can arrive out of order, so each also says how the bookings stand. Null when there is no news. */
export function wordNews(
  all: readonly News[],
  language: Language,
  zone: string,
): MailContent | null {
  const format = createFormat(language, zone, { namesOtherYears: true });
  const wording = MAIL_WORDING[language];
  const listed = all
    .slice(0, MAX_LISTED)
    .map(news => ({ ...news, ...wordNotification(news.details, format) }));
  const [first] = listed;
  if (!first) {
    return null;
  }

  const bookings = new Set(
    listed
      .filter(isBooked)
      .map(({ shift }) =>
        [
          `${format.date(shift.callTime)}, ${format.times(shift.callTime, shift.endTime)}`,
          `${shift.venueName}, ${shift.venueAddress}`,
        ].join('\n'),
      ),
  );
  const ending = [
    ...(all.length > MAX_LISTED ? [wording.more(all.length - MAX_LISTED)] : []),
    ...(bookings.size > 0
      ? [`${wording.bookingsNow(bookings.size)}\n${[...bookings].join('\n\n')}`]
      : []),
    `${wording.timesIn(zone)} ${wording.openTheApp}`,
  ];
  if (all.length > 1) {
    const alike = all.every(news => news.details.kind === first.details.kind);
    const updates = wording.updates(all.length);
    return {
      subject: alike ? `${first.title}: ${updates}` : updates,
      paragraphs: [
        ...listed.map(({ title, body }) => `${title}\n${body}`),
        ...ending,
      ],
    };
  }
  const about =
    first.details.kind === 'message'
      ? first.details.about
      : `${first.shift.title}, ${format.date(first.shift.callTime)}`;
  return {
    subject: `${first.title}: ${about}`,
    paragraphs: [first.body, ...ending],
  };
}
