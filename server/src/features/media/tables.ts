import { FILE_TYPES } from '@callmark/contract';
import {
  type ExtraConfigColumn,
  foreignKey,
  type ForeignKeyBuilder,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../../platform/db/columns';
import { talent } from '../talent/tables';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    agencyId: uuid().notNull(),
    talentId: uuid()
      .notNull()
      .references(() => talent.id),
    mimeType: text({ enum: FILE_TYPES }).notNull(),
    size: integer().notNull(),
    /** Of the stored bytes, to recognise a receipt that is uploaded twice. */
    sha256: text(),
    createdAt: instant().notNull().default(NOW),
    /** When a record last stopped naming it. */
    releasedAt: instant(),
  },
  table => [unique('media_of_talent').on(table.talentId, table.key)],
);

/** A record may name only its owner's files, and a named file cannot be swept. */
export function mediaReference(
  name: string,
  talentId: ExtraConfigColumn,
  key: ExtraConfigColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${name}_media`,
    columns: [talentId, key],
    foreignColumns: [media.talentId, media.key],
  });
}
