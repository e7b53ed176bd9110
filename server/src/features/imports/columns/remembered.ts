import { groupBy, type ImportKind } from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../../platform/db/database';
import { importColumns } from '../tables';
import { CHOSEN, type Column, IGNORE } from './column';
import { plainHeading } from './headings';

export async function readRemembered(
  db: Database,
  agencyId: string,
  kind: ImportKind,
): Promise<Map<string, string>> {
  const rows = await db
    .select()
    .from(importColumns)
    .where(
      and(eq(importColumns.agencyId, agencyId), eq(importColumns.kind, kind)),
    );
  return new Map(rows.map(({ heading, field }) => [heading, field]));
}

/** Keeps the caller's choices for the next file, except where a heading is blank or shared. */
export async function remember(
  tx: Database,
  agencyId: string,
  kind: ImportKind,
  columns: readonly Column[],
): Promise<void> {
  const byHeading = groupBy(columns, column => plainHeading(column.heading));
  const rows = [...byHeading].flatMap(([heading, [column, twin]]) =>
    heading && column?.rank === CHOSEN && !twin
      ? [{ agencyId, kind, heading, field: column.field ?? IGNORE }]
      : [],
  );
  if (rows.length > 0) {
    await tx
      .insert(importColumns)
      .values(rows)
      .onConflictDoUpdate({
        target: [
          importColumns.agencyId,
          importColumns.kind,
          importColumns.heading,
        ],
        set: { field: sql`excluded.field` },
      });
  }
}
