import type { Fill, ShiftTimes } from '@callmark/contract';
import { createLink } from '@tanstack/react-router';
import type { ComponentProps } from 'react';
import { useFormat } from '../../../lib/format';
import classes from './FillTile.module.css';
import { useFillWording, type Waiting } from './wording';

interface TileProps extends ComponentProps<'a'> {
  work: Fill & Waiting & ShiftTimes;
  /** Its roles, where the row does not name them. */
  heading?: string;
}

function Tile({ work, heading, ...link }: TileProps): React.JSX.Element {
  const format = useFormat();
  const word = useFillWording();
  const { tone, words } = word.state(work);
  const [applicants, dropOuts] = [word.applicants(work), word.dropOuts(work)];
  return (
    <a {...link} className={classes.tile} data-tone={tone}>
      {heading && (
        <span className={classes.heading} title={heading}>
          {heading}
        </span>
      )}
      <span className={classes.line}>
        <span>{format.times(work.callTime, work.endTime)}</span>
        {applicants && <span className={classes.note}>{applicants}</span>}
      </span>
      <span className={classes.bar}>
        <span
          style={{ width: `${(100 * work.filled) / (work.spots || 1)}%` }}
        />
      </span>
      <span className={classes.line}>
        <strong>{words}</strong>
        <span>{word.count(work)}</span>
      </span>
      {dropOuts && <strong data-tone="danger">{dropOuts}</strong>}
    </a>
  );
}

/** One shift or a day of them, as a link. */
export const FillTile = createLink(Tile);
