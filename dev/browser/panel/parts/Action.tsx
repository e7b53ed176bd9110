import { useTransition } from 'react';
import { useAgencyState } from '../agency-state';

export interface ActionProps {
  label: string;
  run: () => unknown;
  /** Said once it has worked. */
  done?: string;
  primary?: boolean;
}

export function Action({
  label,
  run,
  done,
  primary,
}: ActionProps): React.JSX.Element {
  const { act } = useAgencyState();
  const [busy, start] = useTransition();
  return (
    <button
      className={primary ? 'action primary' : 'action'}
      disabled={busy}
      onClick={() => start(() => act(run, done))}
    >
      {label}
    </button>
  );
}
