import { isExpiring, type QualificationStanding } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import type { Tone } from '../../theme/colors';
import { useT } from './locale';

const TONES = {
  valid: 'accent',
  expiring: 'warning',
  pending: 'warning',
  expired: 'danger',
  rejected: 'danger',
  missing: 'danger',
} as const;

/** A function that says in a word or two how a person stands with a qualification. */
export function useStandingWords(): (standing: QualificationStanding) => {
  words: string;
  tone: Tone;
} {
  const t = useT();
  const format = useFormat();
  return standing => {
    const { status, expiresOn } = standing;
    const state =
      status === 'valid' && isExpiring(standing, format.today(), null)
        ? 'expiring'
        : status;
    const day = expiresOn && format.day(expiresOn, 'bare');
    return { words: t(state, { day }), tone: TONES[state] };
  };
}
