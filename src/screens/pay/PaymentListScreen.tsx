import { type Payment, PAYMENT_STATUSES } from '@callmark/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/buttons/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPaymentsNewestFirst } from '../../redux/selectors/payments';
import type { ScreenProps } from '../../types/routes';
import { PaymentRow } from './parts/PaymentRow';
import { AmountList } from './parts/AmountList';
import { Total } from './parts/Total';
import { usePayCheck } from './usePayCheck';

const FILTERS = [undefined, ...PAYMENT_STATUSES];

export function PaymentListScreen({
  route,
  navigation,
}: ScreenProps<'PaymentList'>): React.JSX.Element {
  const { t } = useTranslation();
  const check = usePayCheck();
  const all = useAppSelector(selectPaymentsNewestFirst);
  const status = FILTERS.find(each => each === route.params?.status);
  const payments = status ? check[status] : all;
  const yearOf = (payment: Payment): string => payment.periodEnd.slice(0, 4);

  return (
    <AmountList
      title={t('pay.payments.title')}
      summary={
        <Stack gap="lg">
          <Row wrap role="radiogroup" aria-label={t('pay.payments.title')}>
            {FILTERS.map(each => (
              <Chip
                key={each ?? 'all'}
                role="radio"
                label={t(`pay.payments.${each ?? 'all'}.name`)}
                selected={each === status}
                onPress={() => navigation.setParams({ status: each })}
              />
            ))}
          </Row>
          {status && payments.length > 0 && (
            <Total
              label={t('pay.count.payments', { count: payments.length })}
              totals={check.totals[status]}
            />
          )}
        </Stack>
      }
      data={payments}
      initialNumToRender={9}
      groupOf={yearOf}
      renderHeading={payment => (
        <SectionHeader
          title={yearOf(payment)}
          detail={status ? undefined : t('pay.beforeTax')}
        />
      )}
      renderRow={payment => <PaymentRow payment={payment} />}
      empty={
        <EmptyState
          icon={Wallet}
          title={t(`pay.payments.${status ?? 'all'}.empty`)}
          message={t('pay.payments.emptyDetail')}
        />
      }
    />
  );
}
