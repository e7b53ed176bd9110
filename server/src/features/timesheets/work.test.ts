import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { storePayment } from '../../../test/payroll';
import { loadWork } from './work';

it('reads only the payments that name a shift, however many the person has had', async ({
  server,
  agency,
  talent,
}) => {
  const { db } = server.context;
  const { id } = await agency.addShift();
  for (const shiftId of [
    id,
    ...Array.from({ length: 300 }, () => randomUUID()),
  ]) {
    await storePayment(server, talent, [{ shiftId, amount: '96.00' }]);
  }
  await db.execute(sql`analyze payments`);

  await db.transaction(async tx => {
    const rowsRead = async () => {
      const { rows } = await tx.execute(
        sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'payments'`,
      );
      return Number(rows[0].count);
    };
    const before = await rowsRead();
    const [work] = await loadWork(
      tx,
      talent.session.agency,
      sql`select ${talent.id}::uuid talent_id, ${id}::uuid shift_id offset 0`,
    );
    expect(work.paymentLines).toMatchObject([{ amount: '96.00' }]);
    expect((await rowsRead()) - before).toBe(1);
  });
});
