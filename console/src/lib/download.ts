import { useMutation } from '@tanstack/react-query';
import { useProblem } from './problems';
import { toastProblem } from './toast';

/** Some browsers read the address a while after the click. */
const KEEP_MS = 60_000;

function saveFile(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

interface Download {
  /** As in `start('pay.csv', () => call(api.exportPayments, {}))`. A failure is told to the reader. */
  start: (name: string, read: () => Promise<Blob>) => void;
  isPending: boolean;
}

export function useDownload(): Download {
  const problemOf = useProblem();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async ([name, read]: Parameters<Download['start']>) =>
      saveFile(await read(), name),
    onError: error => toastProblem(problemOf(error)),
  });
  return { start: (...file) => mutate(file), isPending };
}
