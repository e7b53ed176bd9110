import type { PeriodTotals } from '@callmark/contract';
import { Button, Divider, Group, Text, Title } from '@mantine/core';
import { Check } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { useFormat } from '../../../lib/format';
import { write } from '../../../lib/write';
import { useT } from './locale';
import { PayrollFile } from './PayrollFile';
import { keyOfPeriod } from './periods';
import { type Settlement, useSettle } from './settle';
import { useRemembered } from './usual-period';

const ENDPOINTS = {
  markPaid: api.markPeriodPaid,
  delete: api.deletePendingOfPeriod,
};

interface PeriodCardProps {
  period: PeriodTotals;
  /** Its payments are not listed on this page. */
  withLink?: boolean;
}

/** What is left to do once a period's pay has been run: download its file, and mark it paid. */
export function PeriodCard({
  period,
  withLink,
}: PeriodCardProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const settle = useSettle();
  const { paid, pending, digest, ...which } = period;
  const { currency } = which;
  // The money is often sent hours after the download, so this outlasts the tab.
  const [inFile, rememberFile, forgetFile] = useRemembered(
    `downloaded.${keyOfPeriod(period)}`,
    '',
  );
  const status = digest ? 'pending' : 'paid';
  const amount = format.money(period[status].amount, currency);
  const warning = digest && inFile && inFile !== digest && (
    <Notice tone="warning" role="alert" title={t('file.stale')}>
      {t('file.staleDetail')}
    </Notice>
  );

  async function settleAll(how: Settlement): Promise<void> {
    const body = { ...which, digest: digest ?? undefined };
    const act = async (): Promise<number> =>
      (await write(ENDPOINTS[how], { body })).count;
    if (await settle(how, { count: pending.count, amount, warning, act })) {
      forgetFile();
    }
  }

  return (
    <Card
      role="group"
      aria-label={`${format.period(period.periodStart, period.periodEnd)}, ${currency}`}
    >
      <Group gap="xs">
        <Text component="div" flex="1 1 260px">
          <Title order={2}>
            {t(status, { count: period[status].count })} · {amount}
          </Title>
          <Text size="sm" c="dimmed">
            {format.period(period.periodStart, period.periodEnd)}
            {digest &&
              paid.count > 0 &&
              ` · ${t('alsoPaid', { count: paid.count, amount: format.money(paid.amount, currency) })}`}
          </Text>
        </Text>
        {digest && (
          <Button
            size="xs"
            variant="subtle"
            color="danger"
            onClick={() => settleAll('delete')}
          >
            {t('delete.action')}
          </Button>
        )}
        {withLink && (
          <LinkButton
            size="xs"
            variant="default"
            to="/payroll/payments"
            search={which}
          >
            {t('seePayments')}
          </LinkButton>
        )}
      </Group>
      {warning}
      <Divider color="var(--line)" />
      <PayrollFile
        period={period}
        isNextStep={Boolean(digest) && inFile !== digest}
        onDownloaded={() => digest && rememberFile(digest)}
      >
        {digest && (
          <Button
            variant={inFile === digest ? 'filled' : 'default'}
            leftSection={<Check />}
            onClick={() => settleAll('markPaid')}
          >
            {t('markPaid.action')}
          </Button>
        )}
      </PayrollFile>
    </Card>
  );
}
