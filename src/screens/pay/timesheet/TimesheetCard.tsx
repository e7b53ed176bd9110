import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReviewerNote } from '../../../components/feedback/ReviewerNote';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { payStatusOf, type Work } from '../../../redux/selectors/work';
import { purposeOf } from '../hours/query-times';
import { QuerySummary } from '../hours/QuerySummary';
import { AmountRow } from '../parts/AmountRow';
import { PayStatusPill } from '../parts/PayStatusPill';
import { WorkRemark } from '../parts/WorkRemark';
import { usePayWords } from '../usePayWords';
import { Breakdown } from './Breakdown';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';

interface TimesheetCardProps {
  work: Work;
  offersQuery: boolean;
}

/** What a shift is worth and why, with its queries and the payments that it is on. */
export function TimesheetCard({
  work,
  offersQuery,
}: TimesheetCardProps): React.JSX.Element {
  const { attendance, timesheet, queries, instalments, pay, owed } = work;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const words = usePayWords();
  const standing = payStatusOf(work);
  const note = timesheet?.note ?? attendance?.reviewerNote ?? null;

  return (
    <RowGroup>
      <>
        <Card>
          <Row spread wrap>
            <Text role="heading" aria-level={3} variant="heading">
              {t('pay.hours.title')}
            </Text>
            {(pay ?? standing !== 'nothing') && (
              <PayStatusPill standing={standing} />
            )}
          </Row>
          {pay && (pay.endAt ?? pay.lines[0]) ? (
            <Breakdown work={work} pay={pay} />
          ) : null}
          {queries.every(({ reviewerNote }) => reviewerNote !== note) && (
            <ReviewerNote note={note} />
          )}
        </Card>
        <WorkRemark withoutQuery work={work} />
      </>
      {[...queries].reverse().map(query => (
        <QuerySummary key={query.id} query={query} />
      ))}
      {instalments.map(({ payment, amount }) => (
        <AmountRow
          key={payment.id}
          title={t('pay.hours.payment', {
            period: format.days(payment.periodStart, payment.periodEnd),
          })}
          detail={`${t(`pay.standings.${payment.status}`)} · ${words.payday(payment)}`}
          amount={words.money(amount)}
          onPress={() => navigate('Payment', { id: payment.id })}
        />
      ))}
      {owed && instalments.length > 0 ? (
        <AmountRow
          title={t('pay.hours.difference')}
          detail={t('pay.standings.unpaid')}
          amount={words.signed(owed)}
        />
      ) : null}
      {offersQuery && (
        <ListRow
          icon={MessageCircleQuestionMark}
          title={t(`pay.query.titles.${purposeOf(work)}`)}
          onPress={() => navigate('HoursQuery', { shiftId: work.id })}
        />
      )}
    </RowGroup>
  );
}
