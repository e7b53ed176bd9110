import type { Suitability } from '@callmark/contract';
import { Remark } from './Remark';
import { useCheckWording } from './wording';

/** What a person lacks for a shift, then what they hold. */
export function QualificationList({
  qualifications,
}: Pick<Suitability, 'qualifications'>): React.JSX.Element {
  const word = useCheckWording().qualification;
  const valid = qualifications.filter(({ status }) => status === 'valid');
  return (
    <>
      {qualifications
        .filter(each => !valid.includes(each))
        .map(each => (
          <Remark
            key={each.name}
            tone={each.status === 'pending' ? 'warning' : 'danger'}
          >
            {word(each)}
          </Remark>
        ))}
      <Remark>{valid.map(word).join(', ')}</Remark>
    </>
  );
}
