import { type Shift, sumDecimals } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReviewerNote } from '../../../components/feedback/ReviewerNote';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useStage } from '../../../hooks/useStage';
import { isOnAgenda } from '../../../redux/selectors/stage';
import {
  isOnRecord,
  payStatusOf,
  worthOf,
} from '../../../redux/selectors/work';
import { AmountRow } from '../parts/AmountRow';
import { PayStatusPill } from '../parts/PayStatusPill';
import { QueryButton } from '../parts/QueryButton';
import { usePayWords } from '../usePayWords';
import { QuerySummary } from './QuerySummary';
import { Stat } from './Stat';
import { useQueryable } from './useQueryable';

interface ShiftHoursProps {
  shift: Shift;
}

/** On a shift that has begun: its clocked and payable hours, its queries, and the payments that it is on. */
export function ShiftHours({
  shift,
}: ShiftHoursProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const words = usePayWords();
  const stage = useStage(shift);
  const { work, whyNot } = useQueryable(shift);
  const { attendance, queries, lines, hours, hold } = work;

  if (isOnAgenda(stage) && !hours && queries.length === 0) {
    return whyNot ? null : <QueryButton quiet shiftId={shift.id} />;
  }
  if (!isOnRecord(work)) {
    return whyNot ? null : (
      <Card>
        <Text variant="detail">
          {t(stage === 'missed' ? 'pay.holds.missed' : 'pay.hours.cancelled')}
        </Text>
        <QueryButton shiftId={shift.id} />
      </Card>
    );
  }

  const clocked = attendance?.hours ?? null;
  const worth = worthOf(work);
  const payments = new Set(lines.map(line => line.payment));
  return (
    <RowGroup>
      <Card>
        <Row spread wrap>
          <Text role="heading" aria-level={3} variant="heading">
            {t('pay.hours.title')}
          </Text>
          <PayStatusPill standing={payStatusOf(work)} />
        </Row>
        {(hours ?? worth) !== null && (
          <Row wrap top gap="md">
            {clocked !== hours && (
              <Stat
                label={t('pay.hours.clocked')}
                value={clocked && words.hours(clocked)}
              />
            )}
            <Stat
              label={t('pay.hours.payable')}
              value={hours && words.hours(hours)}
            />
            <Stat
              label={t('pay.hours.pay')}
              value={worth && words.money(worth)}
            />
          </Row>
        )}
        {hold && (
          <Text variant="detail" color="muted">
            {t(`pay.holds.${hold}`)}
          </Text>
        )}
        <ReviewerNote note={attendance?.reviewerNote ?? null} />
        {!whyNot && <QueryButton shiftId={shift.id} />}
      </Card>
      {[...queries].reverse().map(query => (
        <QuerySummary key={query.id} query={query} />
      ))}
      {[...payments].map(payment => (
        <AmountRow
          key={payment.id}
          title={t('pay.hours.payment', {
            period: format.days(payment.periodStart, payment.periodEnd),
          })}
          detail={`${t(`pay.standings.${payment.status}`)} · ${words.payday(payment)}`}
          amount={words.money(
            sumDecimals(
              lines
                .filter(line => line.payment === payment)
                .map(line => line.amount),
            ),
          )}
          onPress={() => navigate('Payment', { id: payment.id })}
        />
      ))}
    </RowGroup>
  );
}
