import type { Tone } from '../../theme/colors';
import classes from './Remark.module.css';

/** Small print in a table's cell, which wraps so that none of it is cut off. */
export function Remark({
  tone,
  children,
}: {
  tone?: Tone;
  children: string | null;
}): React.JSX.Element {
  return (
    <span className={classes.remark} data-tone={tone}>
      {children}
    </span>
  );
}
