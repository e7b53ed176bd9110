import { Button } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { EmptyState } from '../components/feedback/EmptyState';
import { useT } from './locale';

/** In place of a page that threw, or whose code could not be fetched. */
export function CrashState(): React.JSX.Element {
  const t = useT();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('crash.title')}
      action={
        <Button variant="default" onClick={() => location.reload()}>
          {t('crash.reload')}
        </Button>
      }
    >
      {t('crash.detail')}
    </EmptyState>
  );
}
