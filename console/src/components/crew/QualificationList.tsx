import type { Suitability } from '@callmark/contract';
import classes from './crew.module.css';
import { useCheckWording } from './wording';

/** What a person lacks for a shift, then what they hold. */
export function QualificationList({
  qualifications,
}: Pick<Suitability, 'qualifications'>): React.JSX.Element {
  const word = useCheckWording().qualification;
  const held = qualifications.filter(({ status }) => status === 'held');
  return (
    <span className={classes.lines}>
      {qualifications
        .filter(each => !held.includes(each))
        .map(each => (
          <span
            key={each.name}
            className={classes.detail}
            data-tone={each.status === 'pending' ? 'warning' : 'danger'}
          >
            {word(each)}
          </span>
        ))}
      <span className={classes.detail}>{held.map(word).join(', ')}</span>
    </span>
  );
}
