import { DOCUMENT_TYPES, FILE_TYPES } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  date,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isOneOf } from '../../platform/db/columns';
import { mediaReference } from '../media/tables';
import { expiryIndexes, qualifications } from '../qualifications/tables';
import { ownedConstraints, reviewedColumns } from '../talent/ownership';

/** `expired` is derived on reading. */
const STORED_STATUSES = ['pending', 'approved', 'rejected'] as const;

export function provesQualification(
  table: Record<'status' | 'qualificationId', AnyPgColumn>,
): SQL {
  return sql`${table.status} = 'approved' and ${table.qualificationId} is not null`;
}

export const documents = pgTable(
  'documents',
  {
    ...reviewedColumns,
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    label: text().notNull(),
    fileKey: text().notNull(),
    mimeType: text({ enum: FILE_TYPES }).notNull(),
    expiresOn: date(),
    status: text({ enum: STORED_STATUSES }).notNull().default('pending'),
    qualificationId: uuid().references(() => qualifications.id),
    fileName: text(),
    replacesId: uuid().references((): AnyPgColumn => documents.id),
  },
  table => [
    ...ownedConstraints('documents', table),
    ...expiryIndexes('documents', table).map(each =>
      each.where(provesQualification(table)),
    ),
    mediaReference('documents', table.talentId, table.fileKey),
    check('documents_status', isOneOf(table.status, STORED_STATUSES)),
  ],
);
