import { Navigate } from '@tanstack/react-router';
import { usePages } from '../lib/pages';

/** Leads to what needs the reader now: To do, or Live for a role that has no such list. */
export function Home(): React.JSX.Element {
  const first = usePages().find(({ name }) => name !== 'schedule');
  return <Navigate to={first?.to ?? '/settings'} replace />;
}
