import { eq, type SQL } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { eventList } from '../events/records';
import { shiftList } from '../shifts/records';
import { shifts } from '../shifts/tables';

/** Gives the condition for the shifts that a call is about, or refuses if they are not the caller's. */
type Subject = (db: Database, caller: AgencyCaller, id: string) => Promise<SQL>;

export const ofEvent: Subject = async (db, caller, id) =>
  eq(shifts.eventId, (await readRecord(db, eventList, caller, id)).id);

export const ofShift: Subject = async (db, caller, id) =>
  eq(shifts.id, (await readRecord(db, shiftList, caller, id)).id);
