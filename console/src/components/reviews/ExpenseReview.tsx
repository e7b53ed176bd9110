import { type Expense, mileageOn } from '@callmark/contract';
import { SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { inOneLine, useFormat } from '../../lib/format';
import { useAll } from '../../lib/list';
import { Facts } from '../display/Facts';
import { Notice } from '../feedback/Notice';
import { FileViewer } from '../files/FileViewer';
import { useT } from './locale';
import { ReviewButtons } from './ReviewButtons';

interface ExpenseReviewProps {
  expense: Expense;
  /** Whose it is. */
  name: string;
  shift?: ReactNode;
  /** The one that `similarToId` names, to show beside it. */
  similar?: Expense | null;
  /** Even a pending payment ends its review. */
  isOnPayment?: boolean;
}

function Mileage({
  distance,
  date,
}: {
  distance: string;
  date: string;
}): string {
  const t = useT();
  const format = useFormat();
  const { data = [] } = useAll(
    api.listPayRules,
    {},
    { dependsOn: ['payRules'] },
  );
  const rule = mileageOn(data, date);
  return rule
    ? t('expense.mileage', {
        distance: format.number(distance),
        unit: rule.unit,
        rate: format.rate(rule.rate),
      })
    : format.number(distance);
}

/** What was rejected and why, since whoever reviews the new claim may not have seen the first. */
function ClaimedAgain({
  expense,
}: Pick<ExpenseReviewProps, 'expense'>): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { data = [] } = useAll(
    api.listExpenses,
    { query: { talentId: expense.talentId, status: 'rejected' } },
    { dependsOn: ['expenses'] },
  );
  const rejected = data.find(({ id }) => id === expense.replacesId);
  return (
    <Notice tone="warning" title={t('expense.claimedAgain')}>
      {rejected &&
        inOneLine(
          format.money(rejected.amount, rejected.currency),
          rejected.reviewerNote,
        )}
    </Notice>
  );
}

/** An expense beside its receipt, with Approve and Reject until it is paid. */
export function ExpenseReview({
  expense,
  name,
  shift,
  similar,
  isOnPayment = expense.status === 'paid',
}: ExpenseReviewProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { amount, currency, date, distance, editedAt } = expense;
  const receipts = [
    { fileKey: expense.receiptKey, label: t('expense.receipt') },
    { fileKey: similar?.receiptKey ?? '', label: t('expense.otherReceipt') },
  ].filter(({ fileKey }) => fileKey);

  return (
    <>
      {editedAt && (
        <Notice tone="warning">
          {t('expense.edited', { when: format.dateTime(editedAt) })}
        </Notice>
      )}
      {expense.replacesId && <ClaimedAgain expense={expense} />}
      {expense.similarToId && similar !== null && (
        <Notice tone="warning" title={t('expense.similar')}>
          {similar &&
            inOneLine(
              t(`expense.categories.${similar.category}`),
              t(`expense.statuses.${similar.status}`),
              similar.note,
            )}
        </Notice>
      )}
      <Facts
        facts={[
          [
            t('expense.amount'),
            <Text key="amount" span size="xl" fw={620}>
              {format.money(amount, currency)}
            </Text>,
          ],
          [t('expense.category'), t(`expense.categories.${expense.category}`)],
          [
            t('expense.distance'),
            distance && <Mileage distance={distance} date={date} />,
          ],
          [t('expense.date'), format.day(date, 'dated')],
          [t('expense.shift'), shift],
          [t('expense.note'), expense.note],
          [t('reason'), expense.reviewerNote],
        ]}
      />
      {!expense.receiptKey && <Notice>{t('expense.erased')}</Notice>}
      <SimpleGrid cols={{ base: 1, sm: receipts.length }} spacing="sm">
        {receipts.map(({ fileKey, label }) => (
          <Stack key={label} gap={6}>
            {receipts.length > 1 && (
              <Text size="sm" c="dimmed">
                {label}
              </Text>
            )}
            <FileViewer
              fileKey={fileKey}
              name={`${label}, ${name}`}
              height={380}
            />
          </Stack>
        ))}
      </SimpleGrid>
      {!isOnPayment && (
        <ReviewButtons
          endpoint={api.reviewExpense}
          record={expense}
          name={name}
        />
      )}
    </>
  );
}
