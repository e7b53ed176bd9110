import type { PaymentDetail } from '@callmark/contract';
import { Button, Divider } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import { Download } from 'lucide-react';
import { use } from 'react';
import { api, call, queryOptions } from '../../../api';
import { Facts } from '../../../components/display/Facts';
import { TextLink } from '../../../components/display/links';
import { Loaded } from '../../../components/feedback/Loaded';
import { LayerContext } from '../../../components/overlays/layer';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { useDownload } from '../../../lib/download';
import { fullName, useFormat } from '../../../lib/format';
import { write } from '../../../lib/write';
import { useT as usePayrollT } from '../locale';
import { PayBreakdown } from '../PayBreakdown';
import { PaymentStatus } from '../PaymentStatus';
import { type Settlement, useSettle } from '../period/settle';
import { useT } from './locale';

const ENDPOINTS = { markPaid: api.markPaid, delete: api.deletePayment };

function Contents({ payment }: { payment: PaymentDetail }): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const settle = useSettle();
  const download = useDownload();
  const layer = use(LayerContext);
  const { person, currency, payDate, paidAt } = payment;
  const params = { id: payment.id };

  async function settleIt(how: Settlement): Promise<void> {
    const amount = format.money(payment.gross, currency);
    const act = (): Promise<number> =>
      write(ENDPOINTS[how], { params }).then(() => 1);
    if (await settle(how, { count: 1, amount, act })) {
      layer?.close();
    }
  }

  return (
    <>
      <Facts
        facts={[
          [
            words('person'),
            <TextLink key="person" to="/people/$id" params={{ id: person.id }}>
              {fullName(person)}
            </TextLink>,
          ],
          [words('payrollRef'), person.payrollRef],
          [words('payDate'), payDate && format.day(payDate, 'dated')],
          [t('made'), format.dateTime(payment.createdAt, 'dated')],
          [t('markedPaid'), paidAt && format.dateTime(paidAt, 'dated')],
        ]}
      />
      <Divider color="var(--line)" />
      <PayBreakdown pay={payment} currency={currency} />
      <LayerFooter>
        {!paidAt && (
          <Button
            variant="subtle"
            color="danger"
            mr="auto"
            onClick={() => settleIt('delete')}
          >
            {t('common.delete')}
          </Button>
        )}
        <Button
          variant="default"
          leftSection={<Download />}
          aria-label={t('downloadStatement')}
          loading={download.isPending}
          onClick={() =>
            download.start(
              `${t('statement')} ${fullName(person)} ${payment.periodEnd}.pdf`,
              () => call(api.getStatement, { params }),
            )
          }
        >
          {t('statement')}
        </Button>
        {!paidAt && (
          <Button onClick={() => settleIt('markPaid')}>{t('markPaid')}</Button>
        )}
      </LayerFooter>
    </>
  );
}

export function PaymentDrawer(): React.JSX.Element {
  const words = usePayrollT();
  const format = useFormat();
  const { id = '' } = useParams({ strict: false });
  const query = useQuery(
    queryOptions(
      api.getPaymentDetail,
      { params: { id } },
      { dependsOn: ['payments'] },
    ),
  );
  const { data } = query;
  return (
    <RouteDrawer
      title={words('payment')}
      subtitle={data && format.period(data.periodStart, data.periodEnd)}
      actions={data && <PaymentStatus status={data.status} />}
    >
      <Loaded query={query}>{payment => <Contents payment={payment} />}</Loaded>
    </RouteDrawer>
  );
}
