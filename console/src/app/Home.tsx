import { Navigate } from '@tanstack/react-router';
import { usePages } from '../lib/pages';

/** Leads to the first page that this role may open. */
export function Home(): React.JSX.Element {
  const [first] = usePages();
  return <Navigate to={first?.to ?? '/settings'} replace />;
}
