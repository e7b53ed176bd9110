import type { HoursQuery } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { ReviewerNote } from '../../../components/feedback/ReviewerNote';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { QueryPill } from '../parts/QueryPill';
import { usePayWords } from '../usePayWords';

interface QuerySummaryProps {
  query: HoursQuery;
}

export function QuerySummary({ query }: QuerySummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePayWords();
  const times = format.times(query.startAt, query.endAt);
  return (
    <Card>
      <Row spread wrap>
        <QueryPill status={query.status} />
        <Text variant="detail" color="muted">
          {format.date(query.reviewedAt ?? query.createdAt, 'bare')}
        </Text>
      </Row>
      <Stack>
        <Row spread wrap>
          <Text>
            {query.breakMin > 0
              ? t('pay.query.withBreak', { times, minutes: query.breakMin })
              : times}
          </Text>
          <Text variant="strong">{words.hours(query.hours)}</Text>
        </Row>
        {query.note ? (
          <Text variant="detail" color="muted">
            {query.note}
          </Text>
        ) : null}
      </Stack>
      <ReviewerNote note={query.reviewerNote} />
    </Card>
  );
}
