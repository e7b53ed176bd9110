import { PAYMENT_STATUSES } from '@callmark/contract';
import { useQuery } from '@tanstack/react-query';
import { ArrowLeft, PenLine } from 'lucide-react';
import { api, queryOptions } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { SelectFilter } from '../../../components/inputs/SelectFilter';
import { useFilters } from '../../../lib/filters';
import { paymentFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { PayrollPage } from '../PayrollPage';
import { PeriodCard } from '../period/PeriodCard';
import { keyOfPeriod } from '../period/periods';
import { PersonFilter } from '../PersonFilter';
import { useT } from './locale';
import { PaymentTable } from './PaymentTable';
import { PeriodTable } from './PeriodTable';

export function PaymentsPage(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const [filters, setFilters] = useFilters(paymentFilters);
  const { periodEnd, talentId, status } = filters;
  // Its buttons act on the whole period, so it is not shown over one person's payments.
  const hasCard = Boolean(periodEnd) && !talentId;
  const { data } = useQuery({
    ...queryOptions(
      api.browsePayPeriods,
      { query: { periodEnd, status } },
      { dependsOn: ['payments'] },
    ),
    enabled: hasCard,
  });
  const period =
    hasCard &&
    data?.items.find(each => keyOfPeriod(each) === keyOfPeriod(filters));

  return (
    <PayrollPage
      tab="payments"
      layout="table"
      actions={
        <LinkButton
          to="/payroll/payments/new"
          search
          variant="default"
          leftSection={<PenLine />}
        >
          {t('byHand.title')}
        </LinkButton>
      }
      filters={
        <>
          {periodEnd && (
            <LinkButton
              to="/payroll/payments"
              search={{ talentId, status }}
              activeOptions={{ exact: true }}
              variant="default"
              leftSection={<ArrowLeft />}
            >
              {t('allPeriods')}
            </LinkButton>
          )}
          <PersonFilter />
          <SelectFilter
            label={t('common.status')}
            allLabel={words('anyStatus')}
            options={PAYMENT_STATUSES.map(value => ({
              value,
              label: words(value),
            }))}
            value={status}
            onChange={value => setFilters({ status: value })}
          />
        </>
      }
    >
      {period && <PeriodCard key={keyOfPeriod(period)} period={period} />}
      {periodEnd || talentId ? <PaymentTable /> : <PeriodTable />}
    </PayrollPage>
  );
}
