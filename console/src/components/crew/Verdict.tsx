import type { Suitability } from '@callmark/contract';
import type { Tone } from '../../theme/colors';
import { StatusPill } from '../display/StatusPill';
import { useT } from './locale';
import { Remark } from './Remark';
import { useCheckWording } from './wording';

interface VerdictProps {
  suitability: Suitability;
}

function toneOf({ cause, warnings }: Suitability): Tone | null {
  if (cause) {
    return cause === 'shift_full' ? 'muted' : 'danger';
  }
  return warnings.length > 0 ? 'warning' : null;
}

/** Whether a person can work a shift. Only an obstacle is coloured. */
export function Verdict({ suitability }: VerdictProps): React.JSX.Element {
  const t = useT();
  const [first, ...others] = useCheckWording().findings(suitability);
  const { failed, overridden } = suitability;
  const isAccepted =
    failed.length > 0 && failed.every(check => overridden.includes(check));
  const tone = isAccepted ? 'muted' : toneOf(suitability);
  return (
    <>
      {tone ? <StatusPill tone={tone}>{first}</StatusPill> : first}
      <Remark>{isAccepted ? t('overridden') : others.join(' · ')}</Remark>
    </>
  );
}
