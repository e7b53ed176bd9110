import type { BulkResult, Endpoint, Skipped } from '@callmark/contract';
import type { Reply, Request } from '../../api';
import { toastDone } from '../../lib/toast';
import { useWrite } from '../../lib/write';
import { useT } from '../locale';
import { useOpenDialog } from '../overlays/dialogs';
import { BulkReport } from './BulkReport';

type Report = <Row extends Skipped>(
  result: { items: unknown[]; skipped: Row[] },
  nameOf: (id: string, row: Row) => string | undefined,
) => void;

/** A function that says how many were done, and reports each row that was left out. A form calls it once it is saved. */
export function useBulkReport(done: (count: number) => string): Report {
  const t = useT();
  const openDialog = useOpenDialog();
  return ({ items, skipped }, nameOf) => {
    const leftOut = skipped.map(row => ({
      name: nameOf(row.id, row) ?? t('bulk.unnamed'),
      reason: row.reason,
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
  };
}

interface Bulk<E extends Endpoint> {
  /** `nameOf` names a row that was left out, from the rows as they were before the call. */
  run: (
    request: Request<E>,
    nameOf: (id: string) => string | undefined,
  ) => Promise<Reply<E> | undefined>;
  isPending: boolean;
}

/** For one click on a call that answers `{items, skipped}`. */
export function useBulk<E extends Endpoint>(
  endpoint: E,
  done: (count: number) => string,
): Bulk<E> {
  const report = useBulkReport(done);
  const { run, isPending } = useWrite(endpoint);
  return {
    isPending,
    async run(request, nameOf) {
      const reply = await run(request);
      if (reply) {
        report(reply as BulkResult<unknown>, nameOf);
      }
      return reply;
    },
  };
}
