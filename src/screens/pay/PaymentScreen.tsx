import { sumDecimals, toHundredths } from '@callmark/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../components/buttons/ContactAgency';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectPayment } from '../../redux/selectors/payments';
import type { ScreenProps } from '../../types/routes';
import { PayStatusPill } from './parts/PayStatusPill';
import { AmountList } from './parts/AmountList';
import { Total } from './parts/Total';
import { type LineItem, lineItemsOf } from './payment/line-items';
import { LineRow } from './payment/LineRow';
import { StatementButtons } from './payment/StatementButtons';
import { usePayWords } from './usePayWords';

export function PaymentScreen({
  route,
}: ScreenProps<'Payment'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { payday } = usePayWords();
  const payment = useAppSelector(state =>
    selectPayment(state, route.params.id),
  );
  const items = useMemo(() => (payment ? lineItemsOf(payment) : []), [payment]);

  if (!payment) {
    return (
      <MissingRecord
        screenTitle={t('pay.payment.title')}
        icon={Wallet}
        title={t('pay.payment.missing')}
        message={t('pay.payment.missingDetail')}
      />
    );
  }

  const { gross, currency } = payment;
  const takesBack = toHundredths(gross) < 0;
  const subtotal = (kind: LineItem['kind']): string =>
    format.money(
      sumDecimals(
        items
          .filter(item => item.kind === kind)
          .flatMap(({ lines }) => lines.map(line => line.amount)),
      ),
      currency,
    );
  return (
    <AmountList
      title={t('pay.payment.title')}
      summary={
        <Stack gap="lg">
          <Stack gap="sm">
            <Total
              label={format.days(payment.periodStart, payment.periodEnd)}
              totals={[{ amount: gross, currency }]}
              note={takesBack ? t('pay.payment.negative') : undefined}
            />
            <Row wrap>
              <PayStatusPill standing={payment.status} />
              <Text variant="detail">{payday(payment)}</Text>
            </Row>
            {takesBack && <ContactAgency />}
          </Stack>
          <StatementButtons payment={payment} />
        </Stack>
      }
      data={items}
      initialNumToRender={5}
      groupOf={line => line.kind}
      renderHeading={({ kind }) => (
        <SectionHeader
          title={t(`pay.payment.kinds.${kind}`)}
          detail={subtotal(kind)}
        />
      )}
      renderRow={item => <LineRow payment={payment} item={item} />}
      empty={null}
    />
  );
}
