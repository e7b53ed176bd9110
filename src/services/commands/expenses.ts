import { endpoints, type Expense } from '@callmark/contract';
import type { Context } from '../context';
import type { Outbox } from '../outbox/outbox';
import type { Sync } from '../sync/sync';
import type { BodyInput } from './body-input';
import { createCacheWriter } from './cache-writer';

/** For expenses that the server has. A new one, or an edit with a new receipt, goes through the outbox. */
export interface Expenses {
  edit: (
    id: string,
    changes: Omit<BodyInput<'editExpense'>, 'receiptKey'>,
  ) => Promise<Expense>;
  delete: (id: string) => Promise<void>;
}

export function createExpenses(
  context: Context,
  sync: Sync,
  outbox: Outbox,
): Expenses {
  const { api } = context;
  const expenses = createCacheWriter(context, sync, 'expenses');

  return {
    async edit(id, body) {
      const expense = await expenses.change(
        api.call(endpoints.editExpense, { params: { id }, body }),
      );
      // A correction left on disk would undo this one at the next launch.
      await outbox.dismiss(id).catch(context.report);
      return expense;
    },

    async delete(id) {
      // An entry left on disk would make the expense again at the next launch.
      await outbox.dismiss(id);
      await expenses.remove(
        id,
        api.call(endpoints.deleteExpense, { params: { id } }),
      );
    },
  };
}
