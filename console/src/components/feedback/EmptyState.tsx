import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import classes from './EmptyState.module.css';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  children?: ReactNode;
  action?: ReactNode;
  tone?: Tone;
}

export function EmptyState({
  icon: Icon,
  title,
  children,
  action,
  tone = 'accent',
}: EmptyStateProps): React.JSX.Element {
  return (
    <div
      className={classes.state}
      role={tone === 'danger' ? 'alert' : undefined}
    >
      <div className={classes.rings} data-tone={tone}>
        <Icon size={20} />
      </div>
      <p className={classes.title}>{title}</p>
      {children && <p className={classes.detail}>{children}</p>}
      {action && <div className={classes.action}>{action}</div>}
    </div>
  );
}
