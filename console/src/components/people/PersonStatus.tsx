import type { Profile } from '@callmark/contract';
import { StatusPill } from '../display/StatusPill';
import { useT } from './locale';

const TONES = {
  invited: 'info',
  active: 'accent',
  deactivated: 'muted',
  erased: 'muted',
} as const;

export function PersonStatus({
  status,
}: Pick<Profile, 'status'>): React.JSX.Element {
  return (
    <StatusPill tone={TONES[status]}>{useT()(`statuses.${status}`)}</StatusPill>
  );
}
