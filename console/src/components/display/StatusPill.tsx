import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import classes from './StatusPill.module.css';

interface StatusPillProps {
  /** Done is `accent`, waiting `warning`, wrong `danger`, under way `info`, and over `muted`. */
  tone: Tone;
  children: ReactNode;
}

export function StatusPill({
  tone,
  children,
}: StatusPillProps): React.JSX.Element {
  return (
    <span className={classes.pill} data-tone={tone}>
      {children}
    </span>
  );
}
