import type { Suitability } from '@callmark/contract';
import { Remark } from './Remark';
import { useCheckWording } from './wording';

/** What a person lacks for a shift, then what they hold. */
export function QualificationList({
  qualifications,
}: Pick<Suitability, 'qualifications'>): React.JSX.Element {
  const word = useCheckWording().qualification;
  const held = qualifications.filter(({ status }) => status === 'held');
  return (
    <>
      {qualifications
        .filter(each => !held.includes(each))
        .map(each => (
          <Remark
            key={each.name}
            tone={each.status === 'pending' ? 'warning' : 'danger'}
          >
            {word(each)}
          </Remark>
        ))}
      <Remark>{held.map(word).join(', ')}</Remark>
    </>
  );
}
