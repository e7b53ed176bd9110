import { type Shift, shiftSchema } from '@callmark/contract';
import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { opaqueParam } from '../../platform/db/opaque-param';
import { type ListSpec, matching, type Part } from '../../platform/lists/spec';
import { applications, IS_BOOKED } from '../applications/tables';
import { timesheets } from '../timesheets/tables';
import { MAX_SHIFT_LENGTH, shifts } from './tables';

const HAS_ENDED = sql`${shifts.endTime} < now()`;
/** The second half follows from the first, and lets a scan by call time skip the agency's history. */
export const HAS_NOT_ENDED = sql`${shifts.endTime} >= now() and ${shifts.callTime} >= now() - ${MAX_SHIFT_LENGTH}`;
const IS_COMPLETED = sql`${HAS_ENDED} and not ${shifts.cancelled}`;

/** The contract's `shiftStatusAt`, in SQL so that a list can filter by it. */
export const shiftStatus = sql<Shift['status']>`case
  when ${IS_COMPLETED} then 'completed' else ${shifts.storedStatus} end`;

/** In a prepared statement: the shift `shiftId`, if it is of `agencyId`. */
export const NAMED_SHIFT = and(
  eq(shifts.id, sql.placeholder('shiftId')),
  eq(shifts.agencyId, sql.placeholder('agencyId')),
);

export function hasApplication(
  talentId: string | Placeholder | SQL,
  condition?: SQL,
): SQL<boolean> {
  const theirs = and(
    eq(applications.shiftId, shifts.id),
    eq(applications.talentId, talentId),
    condition,
  );
  return sql`exists (select from ${applications} where ${theirs})`;
}

export const shiftJson = jsonOf(shifts, shiftSchema, { status: shiftStatus });

/** A WhatsApp group shows its members' numbers, so it and the contact are for booked talent only. */
const FOR_THE_BOOKED = {
  whatsappLink: shifts.whatsappLink,
  contactName: shifts.contactName,
  contactPhone: shifts.contactPhone,
};

function shiftJsonForTalent(booked: SQL): SQL<Shift> {
  const ifBooked = Object.entries(FOR_THE_BOOKED).map(
    ([name, column]) =>
      [
        name,
        sql`case when ${column} is not null and ${booked} then ${column} end`,
      ] as const,
  );
  return jsonOf(shifts, shiftSchema, {
    status: shiftStatus,
    reference: sql`null`,
    ...Object.fromEntries(ifBooked),
  });
}

export function talentShiftJson(talentId: string | Placeholder): SQL<Shift> {
  return shiftJsonForTalent(hasApplication(talentId, IS_BOOKED));
}

export const shiftList: ListSpec<Shift> = {
  table: shifts,
  json: shiftJson,
  ascendingBy: shifts.callTime,
  filters: {
    open: sql`${shifts.storedStatus} = 'open' and ${HAS_NOT_ENDED}`,
    full: sql`${shifts.storedStatus} = 'full' and ${HAS_NOT_ENDED}`,
    cancelled: sql`${shifts.storedStatus} = 'cancelled'`,
    completed: IS_COMPLETED,
    role: sql`lower(${shifts.role}) = lower(${sql.placeholder('role')})`,
    ...matching(shifts, 'eventId'),
    callFrom: sql`${shifts.callTime} >= ${opaqueParam('callFrom', 'timestamptz')}`,
    callBefore: sql`${shifts.callTime} < ${opaqueParam('callBefore', 'timestamptz')}`,
  },
};

const TALENT_ID = sql.placeholder('talentId');

/** With those on which the agency gave the person hours but could not book them. */
const APPLIED_FOR = sql`select ${applications.shiftId} from ${applications} where ${applications.talentId} = ${TALENT_ID}
  union all select ${timesheets.shiftId} from ${timesheets}
  where ${timesheets.talentId} = ${TALENT_ID} and ${timesheets.decidedBy} is not null`;
const IS_APPLIED_FOR = sql`${shifts.id} in (${APPLIED_FOR})`;

const OWN_PAST: Part = {
  where: sql`${HAS_ENDED} and ${IS_APPLIED_FOR}`,
  among: APPLIED_FOR,
};

export const talentShiftList: ListSpec<Shift> = {
  ...shiftList,
  json: talentShiftJson(TALENT_ID),
  versionedBy: [
    shifts.updatedAt,
    HAS_ENDED,
    sql`num_nonnulls${Object.values(FOR_THE_BOOKED)} > 0 and ${hasApplication(TALENT_ID, IS_BOOKED)}`,
  ],
  parts(filters) {
    if (filters.includes('open') || filters.includes('full')) {
      return [{ where: sql`true` }];
    }
    return filters.includes('completed')
      ? [OWN_PAST]
      : [OWN_PAST, { where: HAS_NOT_ENDED }];
  },
};

export const appliedShiftList: ListSpec<Shift> = {
  ...shiftList,
  json: talentShiftList.json,
  parts: () => [{ where: IS_APPLIED_FOR, among: APPLIED_FOR }],
};

export const upcomingOwnShiftList: ListSpec<Shift> = {
  ...appliedShiftList,
  parts: () => [
    { where: sql`${HAS_NOT_ENDED} and ${IS_APPLIED_FOR}`, among: APPLIED_FOR },
  ],
};

/** The shifts not yet ended, as someone who is booked on none of them sees them. */
export const sharedShiftList: ListSpec<Shift> = {
  ...shiftList,
  json: shiftJsonForTalent(sql`false`),
  parts: () => [{ where: HAS_NOT_ENDED }],
};
