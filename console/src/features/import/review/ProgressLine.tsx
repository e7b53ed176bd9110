import type { ImportProgress } from '@callmark/contract';
import { Progress, Stack, Text } from '@mantine/core';
import { useT } from '../locale';

interface ProgressLineProps {
  progress: ImportProgress;
  /** Nothing is being stored. */
  isTrial: boolean;
}

/** Where each stage starts and ends on the bar, in percent. */
const STRETCHES = {
  reading: [8, 8],
  checking: [20, 40],
  saving: [45, 100],
} as const;

export function ProgressLine({
  progress,
  isTrial,
}: ProgressLineProps): React.JSX.Element {
  const t = useT();
  const { stage, done, total } = progress;
  const [from, to] = STRETCHES[stage];
  const label = t(
    `stages.${isTrial && stage === 'saving' ? 'trying' : stage}`,
    { done, total },
  );
  return (
    <Stack gap={6}>
      <Text size="sm">{label}</Text>
      <Progress
        size="sm"
        radius="xl"
        aria-label={label}
        value={from + ((to - from) * done) / (total || 1)}
      />
    </Stack>
  );
}
