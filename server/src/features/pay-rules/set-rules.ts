import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  type agencyEndpoints,
  type BodyOf,
  type Day,
  type PayRules,
  startOfDay,
  toIso,
} from '@callmark/contract';
import { and, eq, gte, or, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { createRecord } from '../../platform/lists/records';
import { found, refuseIf, refuseIfChanged } from '../../platform/refusal';
import { applications } from '../applications/tables';
import { audit } from '../audit/audit';
import { isOnAnyPayment } from '../payments/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { timesheetQueue, timesheets } from '../timesheets/tables';
import { payRulesJson, payRulesList } from './records';
import { payRules } from './tables';

function isCalledFrom(agency: AgencyRules, day: Day): SQL | undefined {
  const start = toIso(startOfDay(day, agency.timezone));
  return and(eq(shifts.agencyId, agency.id), gte(shifts.callTime, start));
}

async function refuseIfPaid(
  tx: Database,
  agency: AgencyRules,
  from: Day,
): Promise<void> {
  const paid = await tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(isCalledFrom(agency, from), isOnAnyPayment(shifts.id)))
    .limit(1);
  refuseIf(paid.length > 0 ? 'work_already_paid' : null);
}

/** Overtime reaches back to the start of the set's first week, and a cancellation may only now earn a timesheet. */
async function queueRepricing(
  tx: Database,
  agency: AgencyRules,
  from: Day,
): Promise<void> {
  await tx.execute(sql`
    insert into ${timesheetQueue} (agency_id, talent_id, shift_id)
    select ${timesheets.agencyId}, ${timesheets.talentId}, ${timesheets.shiftId} from ${timesheets}
    where ${timesheets.agencyId} = ${agency.id} and ${timesheets.workDate} >= ${addDays(from, -6)}
    union
    select ${shifts.agencyId}, ${applications.talentId}, ${shifts.id}
    from ${shifts} join ${applications} on ${applications.shiftId} = ${shifts.id}
    where ${isCalledFrom(agency, from)} and ${applications.cancelledBy} = 'agency' and ${applications.bookedAt} is not null`);
}

/** Adds a set, or replaces the one of its date, and prices the unpaid work that it covers again. */
export async function setPayRules(
  db: Database,
  caller: AgencyCaller,
  { id, seen, ...rules }: BodyOf<typeof agencyEndpoints.setPayRules>,
): Promise<PayRules> {
  const { agency } = caller;
  const { effectiveFrom } = rules;
  const record = await createRecord(db, payRulesList, caller, id, async tx => {
    // With everyone locked, nobody is paid, or priced by the old rules, until this commits.
    await tx
      .select({ id: talent.id })
      .from(talent)
      .where(eq(talent.agencyId, agency.id))
      .orderBy(talent.id)
      .for('no key update');
    const stored = await tx
      .select({ record: payRulesJson })
      .from(payRules)
      .where(
        and(
          eq(payRules.agencyId, agency.id),
          or(
            eq(payRules.effectiveFrom, effectiveFrom),
            id ? eq(payRules.id, id) : undefined,
          ),
        ),
      );
    const repeated = stored.filter(
      ({ record: set }) =>
        set.id === id || isDeepStrictEqual(set, { ...set, ...rules }),
    );
    if (repeated.length > 0) {
      return repeated;
    }

    stored.forEach(({ record: set }) => refuseIfChanged(set, seen));
    await refuseIfPaid(tx, agency, effectiveFrom);
    const saved = await tx
      .insert(payRules)
      .values({ ...rules, id, agencyId: agency.id })
      .onConflictDoUpdate({
        target: [payRules.agencyId, payRules.effectiveFrom],
        set: rules,
      })
      .returning({ record: payRulesJson });
    await queueRepricing(tx, agency, effectiveFrom);
    await audit(tx, caller, [
      {
        action: 'pay_rules.set',
        recordId: found(saved).record.id,
        before: stored[0]?.record,
        after: rules,
      },
    ]);
    return saved;
  });
  await catchUpTimesheets(db, { agencyId: agency.id });
  return record;
}
