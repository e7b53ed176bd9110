import { Button } from '@mantine/core';
import { CloudOff } from 'lucide-react';
import { refusalOf } from '../../api';
import { useProblem } from '../../lib/problems';
import { useT } from '../locale';
import { EmptyState } from './EmptyState';
import { MissingState } from './MissingState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): React.JSX.Element {
  const t = useT();
  const problemOf = useProblem();
  const refusal = refusalOf(error);
  if (refusal?.code === 'not_found' || refusal?.fields?.id) {
    return <MissingState />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('failed')}
      action={
        <Button variant="default" onClick={() => onRetry()}>
          {t('common.tryAgain')}
        </Button>
      }
    >
      {problemOf(error)}
    </EmptyState>
  );
}
