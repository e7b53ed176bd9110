import { endpoints, type Expense } from '@callmark/contract';
import type { KeptFile } from '../../device/files';
import { isFinalRefusal, UnreachableError } from '../api/errors';
import { backoffMs } from '../clock';
import type { Context } from '../context';
import { RETRIES } from '../outbox/courier';
import type { Outbox } from '../outbox/outbox';
import { isCurrentUser, requireAccount } from '../session/signed-in';
import { releaseFiles } from '../storage/kept-files';
import type { Sync } from '../sync/sync';
import { createRecorder } from './recorder';
import type { Typed } from './typed';

/** For claims that the server has. New ones go through the outbox. */
export interface Claims {
  /** Give `receipt` only to replace it. */
  edit: (
    id: string,
    changes: Omit<Typed<'editExpense'>, 'receiptKey'> & { receipt?: KeptFile },
  ) => Promise<Expense>;
  delete: (id: string) => Promise<void>;
}

export function createClaims(
  context: Context,
  sync: Sync,
  outbox: Outbox,
): Claims {
  const { api, clock, store } = context;
  const expenses = createRecorder(context, sync, 'expenses');

  async function upload(receipt: KeptFile, failures = 0): Promise<string> {
    const userId = requireAccount(store).profile.id;
    try {
      return (await api.upload(receipt, { inconclusive: true })).key;
    } catch (error) {
      if (isFinalRefusal(error) || failures === RETRIES) {
        throw error;
      }
      if (error instanceof UnreachableError) {
        // With no signal this rejects too, and the person need not wait.
        await api.call(endpoints.getProfile, {});
      }
      await new Promise<void>(resume => {
        clock.after(backoffMs(clock, failures + 1), resume);
      });
      if (!isCurrentUser(store, userId)) {
        throw error;
      }
      return upload(receipt, failures + 1);
    }
  }

  return {
    async edit(id, { receipt, ...changes }) {
      const body = {
        ...changes,
        receiptKey: receipt && (await upload(receipt)),
      };
      const claim = await expenses.change(
        api.call(endpoints.editExpense, { params: { id }, body }),
      );
      // A correction left on disk would undo this one at the next launch.
      await outbox.dismiss(id).catch(context.report);
      await releaseFiles(context, receipt ? [receipt] : []);
      return claim;
    },

    async delete(id) {
      // An entry left on disk would make the claim again at the next launch.
      await outbox.dismiss(id);
      await expenses.remove(
        id,
        api.call(endpoints.deleteExpense, { params: { id } }),
      );
    },
  };
}
