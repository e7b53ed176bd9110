import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import type { PayCheck } from '../../../redux/selectors/pay-check';
import { selectPaymentsNewestFirst } from '../../../redux/selectors/payments';
import { PaymentRow } from '../parts/PaymentRow';

const LATEST = 2;

interface LatestPaymentsProps {
  check: PayCheck;
}

export function LatestPayments({
  check: { paid, totals },
}: LatestPaymentsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const payments = useAppSelector(selectPaymentsNewestFirst);
  const amounts = totals.paid
    .map(({ amount, currency }) => format.money(amount, currency))
    .join(' + ');
  return payments.length > 0 ? (
    <RowGroup title={t('pay.payments.title')}>
      {payments.slice(0, LATEST).map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      <ListRow
        title={t('pay.payments.seeAll')}
        detail={paid[0] && t('pay.payments.toDate', { amounts })}
        onPress={() => navigate('PaymentList')}
      />
    </RowGroup>
  ) : null;
}
