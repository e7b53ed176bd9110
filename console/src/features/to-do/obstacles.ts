import type { ToDo } from '@callmark/contract';
import { useCheckWording } from '../../components/crew/wording';

/** A function that words all that stands in the way of a booking, less the checks that the agency has set aside. */
export function useObstacles(): (
  item: ToDo<'application' | 'failing_booking'>,
) => string[] {
  const word = useCheckWording();
  return ({ suitability }) => {
    const { failed, overridden, qualifications } = suitability;
    if (failed.length === 0) {
      return word.reasons(suitability);
    }
    return failed
      .filter(check => !overridden.includes(check))
      .flatMap(check =>
        check === 'missing_qualification'
          ? qualifications
              .filter(({ status }) => status !== 'valid')
              .map(word.qualification)
          : word.cause(check),
      );
  };
}
