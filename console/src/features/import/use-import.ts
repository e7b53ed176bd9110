import {
  type ImportKind,
  type ImportOptions,
  importOptionsSchema,
  type ImportProgress,
  type ImportReport,
} from '@callmark/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { sendSheet, type Source } from './send-sheet';

/** What each part of the review is given. */
export interface Review {
  kind: ImportKind;
  report: ImportReport;
  options: ImportOptions;
  /** Has the file checked again with these options changed. */
  change: (options: Partial<ImportOptions>) => void;
}

interface Import {
  /** Undefined until the file has been checked once. */
  review?: Review;
  check: UseQueryResult<ImportReport>;
  save: UseMutationResult<ImportReport, Error, void>;
  progress: ImportProgress;
}

const STARTING: ImportProgress = { stage: 'reading', done: 0, total: 0 };

/** Checks the file whenever an option changes, and imports exactly what the last check showed. */
export function useImport(
  kind: ImportKind,
  source: Source,
  onImported: (report: ImportReport) => void,
): Import {
  const [id] = useState(() => crypto.randomUUID());
  const [options, setOptions] = useState(() =>
    importOptionsSchema.parse({ inviteLater: true }),
  );
  const [progress, setProgress] = useState(STARTING);
  const [report, setReport] = useState<ImportReport>();

  function send(
    sent: ImportOptions,
    signal?: AbortSignal,
  ): Promise<ImportReport> {
    setProgress(STARTING);
    return sendSheet(kind, source, sent, setProgress, signal);
  }

  const trial = { ...options, dryRun: true, inviteLater: false };
  const check = useQuery({
    queryKey: ['import', id, trial],
    queryFn: ({ signal }) => send(trial, signal),
    gcTime: 0,
    staleTime: Infinity,
    refetchInterval: false,
    meta: { dependsOn: [] },
  });
  // The last report stays on screen while the next is fetched, or if that fails.
  if (check.data && check.data !== report) {
    setReport(check.data);
  }

  const save = useMutation({
    networkMode: 'always',
    mutationFn: () => send({ ...options, seen: report?.digest }),
    onSettled(result) {
      if (result?.imported) {
        onImported(result);
      } else {
        void check.refetch();
      }
    },
  });

  function change(changed: Partial<ImportOptions>): void {
    save.reset();
    setOptions(earlier => ({ ...earlier, ...changed }));
  }

  return {
    review: report && { kind, report, options, change },
    check,
    save,
    progress,
  };
}
