import type { ReactNode } from 'react';
import classes from './crew.module.css';

interface TwoLinesProps {
  children: ReactNode;
  detail?: ReactNode;
}

/** A table's cell, with small print beneath. */
export function TwoLines({
  children,
  detail,
}: TwoLinesProps): React.JSX.Element {
  return (
    <span className={classes.lines}>
      <span>{children}</span>
      {detail && <span className={classes.detail}>{detail}</span>}
    </span>
  );
}
