import type { Day } from '@callmark/contract';
import { useState } from 'react';
import { DayInput } from './DayInput';

interface DayRangeFilterProps {
  label: string;
  /** Shown while no days are chosen. Without it, the range cannot be cleared. */
  allLabel?: string;
  from: Day | undefined;
  to: Day | undefined;
  /** Called once both ends are chosen. */
  onChange: (range: { from: Day | null; to: Day | null }) => void;
}

export function DayRangeFilter({
  label,
  allLabel,
  from,
  to,
  onChange,
}: DayRangeFilterProps): React.JSX.Element {
  const [firstPick, setFirstPick] = useState<Day | null>(null);

  function pick([first, last]: [Day | null, Day | null]): void {
    const isCleared = !first && !firstPick;
    setFirstPick(last ? null : first);
    if (last || isCleared) {
      onChange({ from: first, to: last });
    }
  }

  return (
    <DayInput
      type="range"
      allowSingleDateInRange
      radius="xl"
      miw={174}
      aria-label={label}
      placeholder={allLabel}
      clearable={Boolean(allLabel)}
      value={firstPick ? [firstPick, null] : [from ?? null, to ?? null]}
      onChange={pick}
    />
  );
}
