import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface TwoLinesProps {
  /** The quieter second line. */
  detail?: ReactNode;
  children: ReactNode;
}

/** For a cell or a choice. Each line is cut short where there is no room. */
export function TwoLines({
  detail,
  children,
}: TwoLinesProps): React.JSX.Element {
  return (
    <Text span inherit display="grid" miw={0} lh={1.3}>
      <Text span inherit truncate>
        {children}
      </Text>
      {detail && (
        <Text span truncate size="xs" c="dimmed">
          {detail}
        </Text>
      )}
    </Text>
  );
}
