import type { ReactNode } from 'react';
import { Initials } from './Initials';
import classes from './PersonCell.module.css';

interface PersonCellProps {
  name: string;
  /** A second line: a role, an email or a phone number. */
  detail?: ReactNode;
}

export function PersonCell({
  name,
  detail,
}: PersonCellProps): React.JSX.Element {
  return (
    <span className={classes.person}>
      <Initials name={name} />
      <span className={classes.lines}>
        <span className={classes.name} title={name}>
          {name}
        </span>
        {detail && <span className={classes.detail}>{detail}</span>}
      </span>
    </span>
  );
}
