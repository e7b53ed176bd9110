import type { Day, PayPreview, PeriodTotals } from '@callmark/contract';
import { Button, Checkbox, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, isOutage, refusalOf } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { DayInput } from '../../../components/inputs/DayInput';
import { Card } from '../../../components/layout/Card';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { renewKeptMark } from '../../../lib/kept-mark';
import { useProblem } from '../../../lib/problems';
import { useSession } from '../../../lib/session';
import { toastDone } from '../../../lib/toast';
import { write } from '../../../lib/write';
import { Figures } from '../Figures';
import { runFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { isSamePeriod } from '../period/periods';
import { RecordPaidButton } from '../restore/RecordPaidButton';
import { useT } from './locale';
import { useReach } from './reach';

interface RunCardProps {
  preview: PayPreview;
  /** It is that of the period which was chosen before. */
  isOutdated: boolean;
  pending: PeriodTotals[];
  /** After a restore, a period can only be recorded as already paid. */
  isStopped: boolean;
}

function Failure({ error }: { error: Error }): React.JSX.Element {
  const t = useT();
  const problemOf = useProblem();
  return isOutage(error) ? (
    <Notice tone="warning" role="alert" title={t('unanswered')}>
      {t('unansweredDetail')}
    </Notice>
  ) : (
    <Notice tone="danger" role="alert" title={t('failed')}>
      {refusalOf(error)?.code === 'changed' ? t('changed') : problemOf(error)}
    </Notice>
  );
}

/** What a run would pay, and the button that pays exactly that or nothing. */
export function RunCard({
  preview: { totals, payees, payeeCount: count, earlier, working, digest },
  isOutdated,
  pending,
  isStopped,
}: RunCardProps): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const { currency } = useSession().agency;
  const { period, includeEarlier } = useReach();
  const [, setFilters] = useFilters(runFilters);
  const [payDate, setPayDate] = useState<Day | null>(null);
  const run = useMutation({
    networkMode: 'always',
    async mutationFn() {
      await renewKeptMark();
      const made = await write(api.runPay, {
        body: { ...period, includeEarlier, payDate, digest },
      });
      // The run stands even if this fails, and the next poll tries again.
      await renewKeptMark().catch(() => {});
      return made;
    },
    onSuccess: ({ items }) => toastDone(t('ran', { count: items.length })),
  });
  const variant = pending.length > 0 ? 'default' : 'filled';

  return (
    <Card aria-busy={isOutdated || undefined}>
      {count > 0 ? (
        <Group justify="space-between">
          <Figures
            figures={[
              [words('grossTotal'), format.money(totals.gross)],
              [words('wages'), format.money(totals.wages)],
              [words('expenses'), format.money(totals.expenses)],
              [words('hours'), format.decimal(totals.hours)],
            ]}
          />
          {isStopped ? (
            <RecordPaidButton
              variant={variant}
              people={payees.map(({ person }) => person)}
              loading={isOutdated}
            />
          ) : (
            <Group gap="xs" data-screen-only>
              <DayInput
                clearable
                radius="xl"
                miw={174}
                aria-label={words('payDate')}
                placeholder={t('noPayDate')}
                value={payDate}
                onChange={setPayDate}
              />
              <Button
                variant={variant}
                loading={run.isPending || isOutdated}
                onClick={() => run.mutate()}
              >
                {t('run', { count })}
              </Button>
            </Group>
          )}
        </Group>
      ) : (
        <div>
          <Text fw={560}>{t('nothing')}</Text>
          <Text size="sm" c="dimmed">
            {t('nothingDetail')}
          </Text>
        </div>
      )}
      {earlier.count > 0 && (
        <Checkbox
          label={t('earlier', {
            count: earlier.count,
            day: format.day(period.periodStart, 'bare'),
            amount: format.money(earlier.amount),
          })}
          checked={includeEarlier}
          onChange={({ target }) => setFilters({ earlier: target.checked })}
        />
      )}
      {working > 0 && (
        <Text size="sm" c="dimmed">
          {t('working', { count: working })}
        </Text>
      )}
      {run.error && <Failure error={run.error} />}
      {count > 0 && period.periodEnd >= format.today() && (
        <Notice>{t('notOver')}</Notice>
      )}
      {count > 0 &&
        !run.isPending &&
        pending.some(
          each => isSamePeriod(each, period) && each.currency === currency,
        ) && <Notice tone="warning">{t('joinsPending')}</Notice>}
    </Card>
  );
}
