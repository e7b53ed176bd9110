import { Skeleton } from '@mantine/core';
import { useT } from '../locale';
import classes from './LoadingState.module.css';

const WIDTHS = ['42%', '68%', '55%', '74%', '36%'];

export function LoadingState(): React.JSX.Element {
  const t = useT();
  return (
    <div
      className={classes.lines}
      role="status"
      aria-busy
      aria-label={t('common.loading')}
    >
      {WIDTHS.map(width => (
        <Skeleton key={width} width={width} height={12} radius="xl" />
      ))}
    </div>
  );
}
