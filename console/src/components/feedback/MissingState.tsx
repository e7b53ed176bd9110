import { SearchX } from 'lucide-react';
import { useT } from '../locale';
import { EmptyState } from './EmptyState';

export function MissingState(): React.JSX.Element {
  const t = useT();
  return (
    <EmptyState icon={SearchX} tone="muted" title={t('missing')}>
      {t('missingDetail')}
    </EmptyState>
  );
}
