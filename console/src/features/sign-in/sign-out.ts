import { api, call } from '../../api';
import { restart } from '../../lib/session';
import { useProblem } from '../../lib/problems';
import { toastProblem } from '../../lib/toast';

export function useSignOut(): () => void {
  const problemOf = useProblem();
  return () =>
    call(api.logout, {}).then(restart, error => toastProblem(problemOf(error)));
}
