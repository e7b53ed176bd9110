import {
  and,
  eq,
  getTableName,
  inArray,
  not,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { isOneOf } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import {
  changedSinceMark,
  MARK_COLUMNS,
  readSinceOrAfresh,
} from '../../platform/lists/marks';
import { tombstones } from '../../platform/lists/tables';
import { agencies } from '../agencies/tables';
import { applications, IS_BOOKED } from '../applications/tables';
import { documents } from '../documents/tables';
import { qualificationChecks, qualifications } from '../qualifications/tables';
import { HAS_NOT_ENDED } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { staff } from '../staff/tables';
import { talent } from '../talent/tables';
import { timeOff } from '../time-off/tables';
import { casesWhere, obstaclesIn } from './cases';

/** The bookings that failed as of a mark, each with its person's id, and the settings by which they were judged. */
interface Survey {
  asOf: string;
  settings: string;
  failing: Map<string, string>;
}

type Stamped = PgTable & Record<'agencyId' | 'xid', AnyPgColumn>;

/** A column of the agency's rows that were written since the mark. The order keeps PostgreSQL to the index by change. */
function written(table: Stamped, column: AnyPgColumn, condition?: SQL): SQL {
  const rows = and(
    eq(table.agencyId, sql.placeholder('agencyId')),
    changedSinceMark(table.xid),
    condition,
  );
  return sql`(select ${column} from ${table} where ${rows} order by ${table.xid})`;
}

/** Everyone of whom something has changed that a booking rule reads. */
const CHANGED_PEOPLE = sql.join(
  [
    written(talent, talent.id),
    written(documents, documents.talentId),
    ...[qualificationChecks, timeOff].flatMap(table => [
      written(table, table.talentId),
      written(
        tombstones,
        tombstones.talentId,
        eq(tombstones.tableName, getTableName(table)),
      ),
    ]),
    written(
      applications,
      applications.talentId,
      not(isOneOf(applications.status, ['applied'])),
    ),
    sql`select ${applications.talentId} from ${applications} where ${IS_BOOKED}
      and ${applications.shiftId} = any(array${written(shifts, shifts.id)})`,
  ],
  sql` union `,
);

const REQUIRED_OF_EVERYONE = sql`select ${qualifications.id} from ${qualifications}
  where ${qualifications.agencyId} = ${sql.placeholder('agencyId')} and ${qualifications.requiredOfEveryone} order by 1`;

/** Those whose To do somebody may open at any moment. */
export function agenciesWithStaff(db: Database): Promise<AgencyRules[]> {
  const employers = db
    .select({ id: staff.agencyId })
    .from(staff)
    .where(eq(staff.status, 'active'));
  return db.select().from(agencies).where(inArray(agencies.id, employers));
}

/**
 * Gives the ids of an agency's bookings that no longer pass. Judging them all takes seconds in a
 * large agency, so each process keeps its last survey, asks the database whose records have
 * changed since, and judges only those people again. No feature has to report its changes.
 */
export function createFailingBookings(
  db: Database,
): (agency: AgencyRules) => Promise<string[]> {
  const surveys = new Map<string, Promise<Survey | undefined>>();
  const changes = db
    .select({
      ...MARK_COLUMNS,
      people: sql<string[]>`array(${CHANGED_PEOPLE})`,
      ofEveryone: sql<string[]>`array(${REQUIRED_OF_EVERYONE})`,
    })
    .from(agencies)
    .where(eq(agencies.id, sql.placeholder('agencyId')))
    .prepare('booking_changes');

  async function survey(agency: AgencyRules, last?: Survey): Promise<Survey> {
    const { people, ofEveryone, asOf, afresh } = await readSinceOrAfresh(
      db,
      changes,
      { agencyId: agency.id },
      last?.asOf,
    );
    const settings = `${agency.timezone} ${agency.maxDayHours} ${ofEveryone.join()}`;
    const stands = !afresh && last?.settings === settings;
    if (stands && people.length === 0) {
      return { ...last, asOf };
    }

    const changed = new Set(people);
    const failing = new Map(
      stands ? [...last.failing].filter(([, who]) => !changed.has(who)) : [],
    );
    const bookings = and(
      IS_BOOKED,
      HAS_NOT_ENDED,
      stands ? isAnyId(applications.talentId, people) : undefined,
    );
    for await (const each of casesWhere(db, agency, bookings)) {
      const { clash, failed } = obstaclesIn(each);
      if (clash || failed.length > 0) {
        failing.set(each.id, each.person.id);
      }
    }
    return { asOf, settings, failing };
  }

  return async agency => {
    const last = surveys.get(agency.id) ?? Promise.resolve(undefined);
    const next = last.then(earlier => survey(agency, earlier));
    surveys.set(
      agency.id,
      next.catch(() => last),
    );
    return [...(await next).failing.keys()];
  };
}
