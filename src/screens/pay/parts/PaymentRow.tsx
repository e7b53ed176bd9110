import type { Payment } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePayWords } from '../usePayWords';
import { AmountRow } from './AmountRow';
import { PayStatusPill } from './PayStatusPill';

interface PaymentRowProps {
  payment: Payment;
}

export const PaymentRow = memo(function PaymentRowView({
  payment,
}: PaymentRowProps): React.JSX.Element {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { payday } = usePayWords();
  return (
    <AmountRow
      title={format.days(payment.periodStart, payment.periodEnd)}
      amount={format.money(payment.gross, payment.currency)}
      onPress={() => navigate('Payment', { id: payment.id })}
    >
      <Row wrap>
        <PayStatusPill standing={payment.status} />
        <Text variant="detail" color="muted">
          {payday(payment)}
        </Text>
      </Row>
    </AmountRow>
  );
});
