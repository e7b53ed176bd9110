import type { ReactNode } from 'react';
import classes from './FieldRow.module.css';

/** Fields side by side in equal widths, wrapping where there is no room. */
export function FieldRow({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  return <div className={classes.row}>{children}</div>;
}
