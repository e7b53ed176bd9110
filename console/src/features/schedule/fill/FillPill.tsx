import type { Fill } from '@callmark/contract';
import { StatusPill } from '../../../components/display/StatusPill';
import { useFillWording } from './wording';

export function FillPill({ fill }: { fill: Fill }): React.JSX.Element {
  const { tone, words } = useFillWording().state(fill);
  return <StatusPill tone={tone}>{words}</StatusPill>;
}
