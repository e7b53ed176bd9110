import { Navigate } from '@tanstack/react-router';
import { useSections } from './sections';

export function FirstSection(): React.JSX.Element {
  const [first] = useSections();
  return <Navigate to={first?.to ?? '/settings/account'} replace />;
}
