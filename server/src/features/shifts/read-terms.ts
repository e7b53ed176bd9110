import type { ShiftTerms } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { shifts } from './tables';
import { termsOf } from './terms';

export async function readTerms(db: Database, id: string): Promise<ShiftTerms> {
  return termsOf(
    found(await db.select().from(shifts).where(eq(shifts.id, id))),
  );
}
