import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import classes from './Notice.module.css';

const ICONS = {
  muted: Info,
  info: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  /** `alert` has a screen reader say it as it appears. */
  role?: 'alert' | 'status';
  /** What answers it. It stands beside the words where there is room. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A remark in the flow of a page or a form. */
export function Notice({
  tone = 'muted',
  title,
  role,
  action,
  children,
}: NoticeProps): React.JSX.Element {
  const Icon = ICONS[tone];
  return (
    <div className={classes.notice} data-tone={tone} role={role}>
      <Icon />
      <div className={classes.words}>
        {title && <strong>{title}</strong>}
        {children}
      </div>
      {action && <div className={classes.action}>{action}</div>}
    </div>
  );
}
