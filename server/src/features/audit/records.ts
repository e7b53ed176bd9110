import { type AuditEntry, auditEntrySchema } from '@callmark/contract';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { constant, jsonOf, jsonValue } from '../../platform/db/json';
import { opaqueParam } from '../../platform/db/opaque-param';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { documents } from '../documents/tables';
import { events } from '../events/tables';
import { forms } from '../forms/tables';
import { qualifications } from '../qualifications/tables';
import { shifts } from '../shifts/tables';
import { staff } from '../staff/tables';
import { talent } from '../talent/tables';
import { venues } from '../venues/tables';
import { auditEntries, kindOf } from './tables';

function lookUp(
  table: PgTable & { id: AnyPgColumn },
  value: PgColumn | SQL,
  id: AnyPgColumn,
): SQL {
  return sql`(select ${jsonValue(value)} from ${table} where ${eq(table.id, id)})`;
}

const { staffId, talentId, shiftId, recordId, createdAt } = auditEntries;
const KIND = kindOf(auditEntries.action);

const RECORD_NAMES = Object.entries({
  staff: lookUp(staff, staff.name, recordId),
  event: lookUp(events, events.name, recordId),
  venue: lookUp(venues, venues.name, recordId),
  qualification: lookUp(qualifications, qualifications.name, recordId),
  form: lookUp(forms, forms.name, recordId),
  document: lookUp(documents, documents.label, recordId),
}).map(([kind, name]) => sql`when ${constant(kind)} then ${name}`);

const auditJson = jsonOf(auditEntries, auditEntrySchema, {
  staffName: lookUp(staff, staff.name, staffId),
  talentName: lookUp(
    talent,
    sql`nullif(trim(${talent.firstName} || ' ' || ${talent.lastName}), '')`,
    talentId,
  ),
  shiftTitle: lookUp(shifts, shifts.title, shiftId),
  shiftCallTime: lookUp(shifts, shifts.callTime, shiftId),
  recordName: sql`nullif(case ${KIND} ${sql.join(RECORD_NAMES, sql` `)} end, '')`,
});

export const auditList: ListSpec<AuditEntry> = {
  table: auditEntries,
  json: auditJson,
  filters: {
    ...matching(
      auditEntries,
      'recordId',
      'shiftId',
      'talentId',
      'staffId',
      'actor',
      'action',
    ),
    kind: sql`${KIND} = ${sql.placeholder('kind')}`,
    madeFrom: sql`${createdAt} >= ${opaqueParam('madeFrom', 'timestamptz')}`,
    madeBefore: sql`${createdAt} < ${opaqueParam('madeBefore', 'timestamptz')}`,
  },
};
