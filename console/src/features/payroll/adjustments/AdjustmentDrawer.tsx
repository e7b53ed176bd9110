import { readDecimal, subtractDecimals } from '@callmark/contract';
import { SegmentedControl, Select, TextInput } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { PersonSelect } from '../../../components/inputs/RecordSelect';
import { FieldRow } from '../../../components/layout/FieldRow';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { personFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { useRecentWork } from '../recent-work';
import { useT } from './locale';

export function AdjustmentDrawer(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const { currency } = useSession().agency;
  const [listed] = useFilters(personFilters);
  const form = useApiForm({
    endpoint: api.addAdjustment,
    values: {
      talentId: listed.talentId ?? null,
      direction: 'adds',
      amount: '',
      date: format.today(),
      description: '',
      shiftId: null as string | null,
    },
    labels: {
      talentId: words('person'),
      amount: words('amount'),
      date: words('date'),
      description: words('description'),
      shiftId: words('shift'),
    },
    check: ({ amount }) => ({
      amount: Number(readDecimal(amount).value) < 0 && t('notPositive'),
    }),
    request({ talentId, direction, amount, ...rest }) {
      const { value } = readDecimal(amount);
      const signed =
        value && direction === 'deducts'
          ? subtractDecimals('0', value)
          : amount;
      return { body: { ...rest, talentId: talentId ?? '', amount: signed } };
    },
    done: t('added'),
  });
  const work = useRecentWork(form.values.talentId);

  return (
    <RouteDrawer title={t('add')}>
      <Form form={form} submitLabel={t('save')}>
        <PersonSelect
          placeholder={words('findPerson')}
          {...form.getInputProps('talentId')}
          onChange={talentId => {
            form.setFieldValue('talentId', talentId);
            form.setFieldValue('shiftId', null);
          }}
        />
        <SegmentedControl
          aria-label={t('direction')}
          data={(['adds', 'deducts'] as const).map(value => ({
            value,
            label: t(value),
          }))}
          value={form.values.direction}
          onChange={value => form.setFieldValue('direction', value)}
        />
        <FieldRow>
          <DecimalInput unit={currency} {...form.getInputProps('amount')} />
          <DayInput
            description={!form.values.shiftId && t('dateHint')}
            {...form.getInputProps('date')}
          />
        </FieldRow>
        <TextInput
          description={t('descriptionHint')}
          {...form.getInputProps('description')}
        />
        <Select
          clearable
          disabled={work.length === 0}
          placeholder={t('noShift')}
          description={t('shiftHint')}
          clearButtonProps={{ 'aria-label': t('common.clear') }}
          data={work.map(({ shiftId, label }) => ({ value: shiftId, label }))}
          {...form.getInputProps('shiftId')}
        />
      </Form>
    </RouteDrawer>
  );
}
