import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useT } from '../locale';
import { EmptyState } from './EmptyState';

/** The empty state of a list that has filters on. */
export function NoMatches({
  onClear,
}: {
  onClear: () => void;
}): React.JSX.Element {
  const t = useT();
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title={t('common.noMatches')}
      action={
        <Button variant="default" onClick={onClear}>
          {t('common.clearFilters')}
        </Button>
      }
    >
      {t('common.noMatchesDetail')}
    </EmptyState>
  );
}
