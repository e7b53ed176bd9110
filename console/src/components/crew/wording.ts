import { type Cause, type Suitability, wordRefusal } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { useT } from './locale';

const { checks } = useT.texts.en;

function isCheck(cause: string): cause is keyof typeof checks {
  return cause in checks;
}

interface Wording {
  cause: (cause: Cause) => string;
  /** All that keeps the person from being booked. */
  reasons: (suitability: Suitability) => string[];
  /** Those, then any warnings, or else that the person is free. */
  findings: (suitability: Suitability) => string[];
  qualification: (each: Suitability['qualifications'][number]) => string;
}

/** The booking decision's answers, in few enough words for a table. */
export function useCheckWording(): Wording {
  const t = useT();
  const format = useFormat();
  const wordCause: Wording['cause'] = cause =>
    isCheck(cause)
      ? t(`checks.${cause}`)
      : wordRefusal(cause, format.language).reason;

  function reasons({ cause, failed, clash }: Suitability): string[] {
    if (cause === 'overlaps_booking' && clash) {
      return [
        t('clash', { times: format.times(clash.callTime, clash.endTime) }),
      ];
    }
    return cause ? [...new Set([cause, ...failed])].map(wordCause) : [];
  }

  return {
    cause: wordCause,
    reasons,
    findings(suitability) {
      const found = [
        ...reasons(suitability),
        ...suitability.warnings.map(warning => t(`checks.${warning}`)),
      ];
      if (found.length > 0) {
        return found;
      }
      return suitability.hasAvailability
        ? [t('available')]
        : [t('free'), t('noAvailability')];
    },
    qualification: ({ name, status }) => t(`qualification.${status}`, { name }),
  };
}
