import { endpoints } from '@callmark/contract';
import type { Context } from '../context';
import type { Outbox } from '../outbox/outbox';
import type { Sync } from '../sync/sync';
import { createCacheWriter } from './cache-writer';

/** For documents that the server has. A new or corrected one goes through the outbox. */
export interface Documents {
  withdraw: (id: string) => Promise<void>;
}

export function createDocuments(
  context: Context,
  sync: Sync,
  outbox: Outbox,
): Documents {
  const documents = createCacheWriter(context, sync, 'documents');
  return {
    async withdraw(id) {
      // An entry left on disk would make the document again at the next launch.
      await outbox.dismiss(id);
      await documents.remove(
        id,
        context.api.call(endpoints.deleteDocument, { params: { id } }),
      );
    },
  };
}
