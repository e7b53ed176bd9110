import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectPaymentsNewestFirst } from '../../../redux/selectors/payments';
import type { Work } from '../../../redux/selectors/work';
import { latestMonthsWorked } from '../months';
import { AmountRow } from '../parts/AmountRow';
import { PaymentRow } from '../parts/PaymentRow';
import { usePayWords } from '../usePayWords';

const LATEST = 3;

interface HistoryProps {
  worked: readonly Work[];
}

/** The latest payments and months of work, each leading to its whole list. */
export function History({ worked }: HistoryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { zone } = useFormat();
  const words = usePayWords();
  const payments = useAppSelector(selectPaymentsNewestFirst);
  return (
    <>
      {payments.length > 0 && (
        <RowGroup title={t('pay.payments.title')}>
          {payments.slice(0, LATEST).map(payment => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
          <ListRow
            title={t('pay.payments.seeAll')}
            onPress={() => navigate('PaymentList')}
          />
        </RowGroup>
      )}
      {worked.length > 0 && (
        <RowGroup title={t('pay.worked.title')}>
          {latestMonthsWorked(worked, LATEST, zone).map(
            ({ firstDay, count, hours }) => (
              <AmountRow
                key={firstDay}
                title={words.month(firstDay)}
                detail={t('pay.count.shifts', { count })}
                amount={words.hours(hours)}
                onPress={() => navigate('WorkedShifts', { month: firstDay })}
              />
            ),
          )}
          <ListRow
            title={t('pay.worked.seeAll')}
            onPress={() => navigate('WorkedShifts')}
          />
        </RowGroup>
      )}
    </>
  );
}
