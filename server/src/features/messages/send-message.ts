import { randomUUID } from 'node:crypto';
import type { agencyEndpoints, BodyOf, Message } from '@callmark/contract';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { createRecord, readRecord } from '../../platform/lists/records';
import { applications, IS_BOOKED } from '../applications/tables';
import { audit } from '../audit/audit';
import { eventList } from '../events/records';
import { notify } from '../notifications/notify';
import { shiftList } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { messageList } from './records';
import { messages } from './tables';

type NewMessage = BodyOf<typeof agencyEndpoints.sendMessage>;

/** What the message is about, and the condition that picks out its shifts. */
async function readSubject(
  tx: Database,
  caller: AgencyCaller,
  { shiftId, eventId }: NewMessage,
): Promise<{ about: string; itsShifts: SQL }> {
  if (shiftId) {
    const { title } = await readRecord(tx, shiftList, caller, shiftId);
    return { about: title, itsShifts: eq(shifts.id, shiftId) };
  }
  const event = await readRecord(tx, eventList, caller, eventId as string);
  return { about: event.name, itsShifts: eq(shifts.eventId, event.id) };
}

/** Each person once, with the shift that their notification opens: their next one, or else their last. */
function readCrew(
  tx: Database,
  itsShifts: SQL,
): Promise<{ talentId: string; shiftId: string }[]> {
  return tx
    .selectDistinctOn([talent.id], { talentId: talent.id, shiftId: shifts.id })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .innerJoin(talent, eq(talent.id, applications.talentId))
    .where(and(itsShifts, IS_BOOKED, hasAccess))
    .orderBy(
      talent.id,
      sql`case when ${shifts.endTime} >= now() then ${shifts.callTime} end`,
      desc(shifts.callTime),
    );
}

export function sendMessage(
  db: Database,
  caller: AgencyCaller,
  message: NewMessage,
): Promise<Message> {
  const { id = randomUUID(), shiftId, eventId, body } = message;
  return createRecord(db, messageList, caller, message.id, async tx => {
    const { about, itsShifts } = await readSubject(tx, caller, message);
    await tx
      .insert(messages)
      .values({ ...message, id, agencyId: caller.agency.id });
    const crew = await readCrew(tx, itsShifts);
    const details = { kind: 'message', about, eventId, body } as const;
    await notify(
      tx,
      caller.agency,
      crew.map(person => ({ ...person, recordId: id, details })),
    );
    const after = { eventId, recipients: crew.length };
    await audit(tx, caller, [
      { action: 'message.sent', recordId: id, shiftId, after },
    ]);
    return [{ record: await readRecord(tx, messageList, caller, id) }];
  });
}
