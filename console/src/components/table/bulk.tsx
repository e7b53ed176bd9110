import type { BulkResult, Endpoint } from '@callmark/contract';
import type { Reply, Request } from '../../api';
import { toastDone } from '../../lib/toast';
import { useWrite } from '../../lib/write';
import { useT } from '../locale';
import { useOpenDialog } from '../overlays/dialogs';
import { BulkReport } from './BulkReport';

interface Bulk<E extends Endpoint> {
  /** `nameOf` names a row that was left out, from the rows as they were before the call. */
  run: (
    request: Request<E>,
    nameOf: (id: string) => string | undefined,
  ) => Promise<Reply<E> | undefined>;
  isPending: boolean;
}

/** For a call that answers `{items, skipped}`. It says how many were done, and reports each row that was left out. */
export function useBulk<E extends Endpoint>(
  endpoint: E,
  done: (count: number) => string,
): Bulk<E> {
  const t = useT();
  const openDialog = useOpenDialog();
  const { run, isPending } = useWrite(endpoint);
  return {
    isPending,
    async run(request, nameOf) {
      const reply = await run(request);
      if (!reply) {
        return undefined;
      }
      const { items, skipped } = reply as BulkResult<unknown>;
      const leftOut = skipped.map(({ id, reason }) => ({
        name: nameOf(id) ?? t('bulk.unnamed'),
        reason,
      }));
      if (leftOut.length > 0) {
        void openDialog(close => (
          <BulkReport
            done={items.length > 0 ? done(items.length) : undefined}
            leftOut={leftOut}
            onClose={close}
          />
        ));
      } else {
        toastDone(done(items.length));
      }
      return reply;
    },
  };
}
