import type { Answers, FormField } from '@callmark/contract';
import {
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../../platform/db/columns';
import { agencyRecordColumns } from '../agencies/tables';
import { mediaReference } from '../media/tables';
import { shiftReference } from '../shifts/tables';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const forms = pgTable(
  'forms',
  {
    ...agencyRecordColumns,
    name: text().notNull(),
    fields: jsonb().$type<FormField[]>().notNull(),
  },
  table => [
    index('forms_by_agency').on(table.agencyId, table.createdAt, table.id),
  ],
);

/** A form as it was before an edit, for responses that were waiting on a phone meanwhile. */
export const formVersions = pgTable(
  'form_versions',
  {
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    updatedAt: instant().notNull(),
    name: text().notNull(),
    fields: jsonb().$type<FormField[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.formId, table.updatedAt] })],
);

export const formResponses = pgTable(
  'form_responses',
  {
    ...ownedColumns,
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    shiftId: uuid().notNull(),
    formName: text().notNull(),
    fields: jsonb().$type<FormField[]>().notNull(),
    answers: jsonb().$type<Answers>().notNull(),
    submittedAt: instant().notNull().default(NOW),
  },
  table => [
    ...ownedConstraints('form_responses', table),
    shiftReference('form_responses', table),
    unique('form_responses_once').on(
      table.shiftId,
      table.talentId,
      table.formId,
    ),
  ],
);

/** The files that a response's answers name, where a foreign key can hold them. */
export const formPhotos = pgTable(
  'form_photos',
  {
    responseId: uuid()
      .notNull()
      .references(() => formResponses.id, { onDelete: 'cascade' }),
    talentId: uuid().notNull(),
    key: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.responseId, table.key] }),
    index('form_photos_by_file').on(table.talentId, table.key),
    mediaReference('form_photos', table.talentId, table.key),
  ],
);
