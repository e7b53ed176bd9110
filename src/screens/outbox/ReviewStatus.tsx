import type { ReactNode } from 'react';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import type { OutboxEntry } from '../../redux/types/outbox';
import { EntryStatus } from './EntryStatus';

interface ReviewStatusProps {
  record: { reviewerNote?: string | null; entry?: OutboxEntry };
  /** Its pill, and below, what that means for the person. */
  children: ReactNode;
  next: string;
}

/** Where a record stands: with the outbox until it is sent, and then with the agency. */
export function ReviewStatus({
  record,
  next,
  children,
}: ReviewStatusProps): React.JSX.Element {
  if (record.entry) {
    return <EntryStatus entry={record.entry} />;
  }
  return (
    <>
      <Stack gap="sm">
        {children}
        <Text variant="detail" color="muted">
          {next}
        </Text>
      </Stack>
      <ReviewerNote note={record.reviewerNote ?? null} />
    </>
  );
}
