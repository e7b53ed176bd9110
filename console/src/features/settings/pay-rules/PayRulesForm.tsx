import {
  DISTANCE_UNITS,
  newPayRulesSchema,
  PAID_FROM,
  type PayRules,
  rulesOn,
} from '@callmark/contract';
import { Select, Switch } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { FieldRow } from '../../../components/layout/FieldRow';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { weekdayOptions } from '../../../lib/weekdays';
import { WithPreview } from '../WithPreview';
import { useT } from './locale';
import { PremiumFields } from './PremiumFields';
import { StartingPoints } from './StartingPoints';
import { OVERTIME_LIMITS, toBody, toValues } from './values';
import { WorkedExample } from './WorkedExample';

interface PayRulesFormProps {
  /** Without one, a new set starts as a copy of today's. */
  set: PayRules | undefined;
  all: PayRules[];
}

export function PayRulesForm({
  set,
  all,
}: PayRulesFormProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { currency } = useSession().agency;
  const form = useApiForm({
    endpoint: api.setPayRules,
    seen: set?.updatedAt,
    values: toValues(
      set ?? { ...rulesOn(all, format.today()), effectiveFrom: format.today() },
    ),
    labels: {
      effectiveFrom: t('effectiveFrom'),
      paidFrom: t('paidFrom'),
      minimumHours: t('minimumHours'),
      holidayPayPercent: t('holidayPayPercent'),
      premiums: t('premiums.title'),
      overtime: t('overtime.title'),
      cancellation: t('cancellation.title'),
      mileage: t('mileage.title'),
    },
    check: ({ effectiveFrom }) => ({
      effectiveFrom:
        !set &&
        all.some(other => other.effectiveFrom === effectiveFrom) &&
        t('dayTaken'),
    }),
    request: values => ({ body: toBody(values) }),
    done: t('common.saved'),
  });

  return (
    <Form form={form}>
      <WithPreview
        preview={
          <WorkedExample
            rules={newPayRulesSchema.safeParse(toBody(form.values)).data}
          />
        }
      >
        {!set && (
          <StartingPoints
            onChoose={rules =>
              form.setValues({
                ...toValues(rules),
                effectiveFrom: form.values.effectiveFrom,
              })
            }
          />
        )}
        <DayInput
          readOnly={Boolean(set)}
          description={t('effectiveHint')}
          mb="xs"
          {...form.getInputProps('effectiveFrom')}
        />
        <Section title={t('hours')} description={t('blank')}>
          <Select
            data={PAID_FROM.map(value => ({ value, label: t(value) }))}
            {...form.getInputProps('paidFrom')}
          />
          <FieldRow>
            <DecimalInput unit="h" {...form.getInputProps('minimumHours')} />
            <DecimalInput
              unit="%"
              {...form.getInputProps('holidayPayPercent')}
            />
          </FieldRow>
        </Section>
        <PremiumFields form={form} />
        <Section title={t('overtime.title')} description={t('overtime.hint')}>
          <FieldRow>
            {OVERTIME_LIMITS.map(limit => (
              <DecimalInput
                key={limit}
                label={t(`overtime.${limit}`)}
                unit="h"
                {...form.getInputProps(`overtime.${limit}`)}
              />
            ))}
          </FieldRow>
          <Select
            label={t('overtime.weekStartsOn')}
            data={weekdayOptions(format, 'weekday')}
            {...form.getInputProps('overtime.weekStartsOn')}
          />
          <Switch
            label={t('overtime.seventhDay')}
            {...form.getInputProps('overtime.seventhDay', { type: 'checkbox' })}
          />
        </Section>
        <Section
          title={t('cancellation.title')}
          description={t('cancellation.hint')}
        >
          <FieldRow>
            <DecimalInput
              label={t('cancellation.withinHours')}
              unit="h"
              {...form.getInputProps('cancellation.withinHours')}
            />
            <DecimalInput
              label={t('cancellation.hours')}
              unit="h"
              {...form.getInputProps('cancellation.hours')}
            />
          </FieldRow>
        </Section>
        <Section title={t('mileage.title')} description={t('mileage.hint')}>
          <FieldRow>
            <DecimalInput
              label={t('mileage.rate')}
              unit={currency}
              {...form.getInputProps('mileage.rate')}
            />
            <Select
              label={t('mileage.unit')}
              data={DISTANCE_UNITS.map(value => ({
                value,
                label: t(`mileage.${value}`),
              }))}
              {...form.getInputProps('mileage.unit')}
            />
          </FieldRow>
        </Section>
      </WithPreview>
    </Form>
  );
}
