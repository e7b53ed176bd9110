import { HOUR_MS } from '@callmark/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import {
  escape as escapeText,
  ICalCalendar,
  ICalEvent,
  type ICalEventData,
  ICalEventStatus,
} from 'ical-generator';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { agencies } from '../agencies/tables';
import { applications, IS_BOOKED } from '../applications/tables';
import { notifications } from '../notifications/tables';
import { shifts } from '../shifts/tables';
import { updateProfile } from '../talent/profiles';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { calendarFeeds } from './tables';

/** The profile says whether a feed is live, so it changes with the feed. */
function touchProfile(tx: Database, talentId: string): Promise<unknown> {
  return updateProfile(tx, talentId, {});
}

/** Returns the new feed's secret. */
export async function replaceFeed(
  db: Database,
  talentId: string,
): Promise<string> {
  const secret = newSecret('cmc');
  const secretHash = hashSecret(secret);
  await db.transaction(async tx => {
    await touchProfile(tx, talentId);
    await tx
      .insert(calendarFeeds)
      .values({ talentId, secretHash })
      .onConflictDoUpdate({
        target: calendarFeeds.talentId,
        set: { secretHash },
      });
  });
  return secret;
}

export function endFeed(db: Database, talentId: string): Promise<void> {
  return db.transaction(async tx => {
    await touchProfile(tx, talentId);
    await tx.delete(calendarFeeds).where(eq(calendarFeeds.talentId, talentId));
  });
}

/** ical-generator leaves out a position on the equator or the Greenwich meridian. */
class PlacedEvent extends ICalEvent {
  override toString(): string {
    const text = super.toString();
    const geo = this.location()?.geo;
    return geo && (geo.lat === 0 || geo.lon === 0)
      ? text.replace(/END:VEVENT\r\n$/, `GEO:${geo.lat};${geo.lon}\r\n$&`)
      : text;
  }
}

/** Calendars get shared, so an event holds no pay, brief, contact or group link. */
function eventOf(
  shift: typeof shifts.$inferSelect,
  sequence: number,
): ICalEventData {
  const changed = new Date(shift.updatedAt);
  return {
    id: shift.id,
    sequence,
    stamp: changed,
    lastModified: changed,
    start: new Date(shift.callTime),
    end: new Date(shift.endTime),
    status: ICalEventStatus.CONFIRMED,
    summary: shift.title,
    description: shift.role,
    location: {
      title: `${shift.venueName}, ${shift.venueAddress}`,
      geo: { lat: shift.venueLat, lon: shift.venueLng },
    },
  };
}

export async function writeFeed(db: Database, secret: string): Promise<string> {
  const owner = found(
    await db
      .select({ id: talent.id, agencyName: agencies.name })
      .from(calendarFeeds)
      .innerJoin(talent, eq(talent.id, calendarFeeds.talentId))
      .innerJoin(agencies, eq(agencies.id, talent.agencyId))
      .where(and(eq(calendarFeeds.secretHash, hashSecret(secret)), hasAccess)),
  );
  // An event's sequence must rise with each move, and each move is notified.
  const timesTold = db.$count(
    notifications,
    and(
      eq(notifications.talentId, owner.id),
      eq(notifications.shiftId, shifts.id),
    ),
  );
  const booked = await db
    .select({ shift: shifts, sequence: timesTold })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(
      and(
        eq(applications.talentId, owner.id),
        IS_BOOKED,
        gt(shifts.endTime, sql`now() - interval '1 year'`),
      ),
    )
    .orderBy(shifts.callTime);
  // The library neither escapes a calendar's name nor ends its last line.
  const calendar = new ICalCalendar({
    prodId: { company: 'Callmark', product: 'Shifts' },
    name: escapeText(owner.agencyName.replace(/\s+/g, ' '), false),
    ttl: HOUR_MS / 1000,
  });
  for (const { shift, sequence } of booked) {
    calendar.createEvent(new PlacedEvent(eventOf(shift, sequence), calendar));
  }
  return `${calendar.toString()}\r\n`;
}
