import type { CrewStanding } from '@callmark/contract';
import type { Tone } from '../../theme/colors';
import { StatusPill } from '../display/StatusPill';
import { useT } from './locale';

const TONES: Partial<Record<CrewStanding, Tone>> = {
  confirmed: 'accent',
  checked_in: 'info',
  applied: 'info',
  offered: 'info',
  new_terms: 'warning',
  applied_on_old_terms: 'warning',
  asks_to_drop_out: 'danger',
  no_show: 'danger',
};

export function StandingPill({
  standing,
}: {
  standing: CrewStanding;
}): React.JSX.Element {
  const t = useT();
  return (
    <StatusPill tone={TONES[standing] ?? 'muted'}>
      {t(`standing.${standing}`)}
    </StatusPill>
  );
}
