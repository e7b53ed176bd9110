import { ActionIcon, Button, Group, Select, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Plus, Trash2 } from 'lucide-react';
import { api, queryOptions } from '../../../api';
import type { ApiForm } from '../../../components/forms/api-form';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { useT as usePayrollT } from '../locale';
import { useRecentWork } from '../recent-work';
import {
  BLANK_LINE,
  type Line,
  type PaymentValues,
  useExpenseLine,
} from './lines';
import { useT } from './locale';

/** Something on record that a line may pay. */
interface Source {
  value: string;
  label: string;
  line: Line;
  currency: string;
}

function useSources(
  talentId: string | null,
): Record<'shifts' | 'expenses', Source[]> {
  const format = useFormat();
  const { agency } = useSession();
  const expenseLine = useExpenseLine();
  const { data } = useQuery({
    ...queryOptions(api.browseExpenses, {
      query: { talentId: talentId ?? '', status: 'approved' },
    }),
    enabled: Boolean(talentId),
  });
  const sourceOf = (value: string, line: Line, currency: string): Source => ({
    value,
    line,
    currency,
    label: `${line.description} · ${format.money(line.amount, currency)}`,
  });
  return {
    shifts: useRecentWork(talentId)
      .filter(({ onPayment, status }) => !onPayment && status !== 'settled')
      .map(({ shiftId, label, total }) =>
        sourceOf(
          shiftId,
          { ...BLANK_LINE, shiftId, description: label, amount: total },
          agency.currency,
        ),
      ),
    expenses: (data?.items ?? [])
      .filter(({ paymentId }) => !paymentId)
      .map(expense =>
        sourceOf(expense.id, expenseLine(expense), expense.currency),
      ),
  };
}

export function LineFields({
  form,
}: {
  form: ApiForm<PaymentValues>;
}): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const { talentId, lines, currency } = form.values;
  const sources = useSources(talentId);
  const groups = (['shifts', 'expenses'] as const)
    .map(kind => ({ group: t(`byHand.${kind}`), items: sources[kind] }))
    .filter(({ items }) => items.length > 0);

  function choose(index: number, id: string | null): void {
    const source = groups
      .flatMap(({ items }) => items)
      .find(({ value }) => value === id);
    form.replaceListItem('lines', index, source?.line ?? BLANK_LINE);
    form.setFieldValue('currency', source?.currency ?? currency);
    form.clearErrors();
  }

  return (
    <Section title={t('byHand.lines')}>
      {lines.map(({ shiftId, expenseId }, index) => (
        <Card
          key={index}
          role="group"
          aria-label={t('byHand.line', { number: index + 1 })}
        >
          {groups.length > 0 && (
            <Select
              clearable
              label={t('byHand.source')}
              placeholder={t('byHand.nothingOnRecord')}
              description={
                !expenseId &&
                t(shiftId ? 'byHand.shiftHint' : 'byHand.extraHint')
              }
              clearButtonProps={{ 'aria-label': t('common.clear') }}
              data={groups}
              value={shiftId ?? expenseId}
              error={
                form.errors[
                  `lines.${index}.${shiftId ? 'shiftId' : 'expenseId'}`
                ]
              }
              onChange={id => choose(index, id)}
            />
          )}
          <Group gap="sm" align="flex-start">
            <TextInput
              flex="3 1 180px"
              label={words('description')}
              {...form.getInputProps(`lines.${index}.description`)}
            />
            <DecimalInput
              flex="1 1 120px"
              unit={currency}
              label={words('amount')}
              {...form.getInputProps(`lines.${index}.amount`)}
            />
            {lines.length > 1 && (
              <ActionIcon
                mt={27}
                aria-label={t('byHand.removeLine', { number: index + 1 })}
                onClick={() => form.removeListItem('lines', index)}
              >
                <Trash2 />
              </ActionIcon>
            )}
          </Group>
        </Card>
      ))}
      <Button
        variant="default"
        mr="auto"
        leftSection={<Plus />}
        onClick={() => form.insertListItem('lines', BLANK_LINE)}
      >
        {t('byHand.addLine')}
      </Button>
    </Section>
  );
}
