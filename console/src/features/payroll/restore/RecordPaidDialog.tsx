import { type Day, type PayPreview, sumDecimals } from '@callmark/contract';
import { MultiSelect, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { Dialog } from '../../../components/overlays/Dialog';
import { fullName, inOneLine, useFormat } from '../../../lib/format';
import type { Period } from '../period/periods';
import { useT } from './locale';

const PEOPLE_SHOWN = 20;

interface RecordPaidDialogProps {
  reach: Period & { includeEarlier: boolean };
  people: PayPreview['payees'][number]['person'][];
  onClose: () => void;
}

interface Values {
  payDate: Day | null;
  exceptTalentIds: string[];
}

const BLANK: Values = { payDate: null, exceptTalentIds: [] };

export function RecordPaidDialog({
  reach,
  people,
  onClose,
}: RecordPaidDialogProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const bodyOf = (
    values: Values,
  ): typeof reach & Values & { payDate: Day } => ({
    ...reach,
    ...values,
    payDate: values.payDate ?? format.today(),
  });
  const form = useApiForm({
    endpoint: api.recordPaidPeriod,
    values: BLANK,
    labels: {
      payDate: t('record.payDate'),
      exceptTalentIds: t('record.leaveOut'),
    },
    check: ({ payDate }) => ({
      payDate: !payDate && t('record.payDateMissing'),
    }),
    request: values => ({ body: bodyOf(values) }),
    done: ({ items }) => t('record.done', { count: items.length }),
  });
  const { data: run } = useQuery(
    queryOptions(
      api.recordPaidPeriod,
      { body: { ...bodyOf(form.values), dryRun: true } },
      { dependsOn: ['payments', 'adjustments', 'expenses'] },
    ),
  );
  const held =
    run?.skipped.filter(({ code }) => code !== 'earlier_period').length ?? 0;

  return (
    <Dialog
      title={t('record.title', {
        days: format.days(reach.periodStart, reach.periodEnd),
      })}
      onClose={onClose}
    >
      <Form
        form={form}
        danger
        submitLabel={t('record.submit')}
        notice={
          run && (
            <Notice
              tone={held > 0 ? 'warning' : 'muted'}
              title={t('record.total', {
                count: run.items.length,
                amount: format.money(
                  sumDecimals(run.items.map(({ gross }) => gross)),
                ),
              })}
            >
              {held > 0 && t('record.held', { count: held })}
            </Notice>
          )
        }
      >
        <Text c="dimmed">{t('record.body')}</Text>
        <DayInput {...form.getInputProps('payDate')} />
        <MultiSelect
          searchable
          hidePickedOptions
          limit={PEOPLE_SHOWN}
          description={t('record.leaveOutHint')}
          nothingFoundMessage={t('common.noMatches')}
          data={people.map(person => ({
            value: person.id,
            label: inOneLine(fullName(person), person.payrollRef),
          }))}
          {...form.getInputProps('exceptTalentIds')}
        />
      </Form>
    </Dialog>
  );
}
