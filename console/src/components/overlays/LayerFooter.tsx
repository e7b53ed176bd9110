import type { ReactNode } from 'react';
import classes from './overlay.module.css';

/** The buttons of a drawer or a dialog, which stay in view as it scrolls. The main one comes last. */
export function LayerFooter({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  return <div className={classes.footer}>{children}</div>;
}
