import type { ShiftOutline } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { TextLink } from '../display/links';

/** Which shift, and when, leading to its page. */
export function ShiftLine({
  shift: { id, title, role, callTime, endTime },
}: {
  shift: ShiftOutline;
}): React.JSX.Element {
  const format = useFormat();
  return (
    <>
      <TextLink to="/shifts/$id" params={{ id }} c="inherit" underline="always">
        {title}
      </TextLink>
      {` · ${role} · ${format.date(callTime)}, ${format.times(callTime, endTime)}`}
    </>
  );
}
