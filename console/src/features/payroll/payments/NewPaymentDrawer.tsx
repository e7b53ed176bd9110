import { CURRENCY_CODES, type Expense } from '@callmark/contract';
import { Select, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import { api, queryOptions } from '../../../api';
import { Loaded } from '../../../components/feedback/Loaded';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { PersonSelect } from '../../../components/inputs/RecordSelect';
import { FieldRow } from '../../../components/layout/FieldRow';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { paymentFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { useReach } from '../run/reach';
import { LineFields } from './LineFields';
import { BLANK_LINE, type PaymentValues, useExpenseLine } from './lines';
import { useT } from './locale';

function PaymentForm({ expense }: { expense?: Expense }): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const expenseLine = useExpenseLine();
  const { agency } = useSession();
  const { period } = useReach();
  const [listed] = useFilters(paymentFilters);
  const values: PaymentValues = {
    talentId: expense?.talentId ?? listed.talentId ?? null,
    period: [
      listed.periodStart ?? period.periodStart,
      listed.periodEnd ?? period.periodEnd,
    ],
    payDate: null,
    currency: expense?.currency ?? listed.currency ?? agency.currency,
    lines: [expense ? expenseLine(expense) : BLANK_LINE],
  };
  const form = useApiForm({
    endpoint: api.createPayment,
    values,
    labels: {
      talentId: words('person'),
      period: words('period'),
      payDate: words('payDate'),
      currency: words('currency'),
    },
    fieldOf: path => (path.startsWith('period') ? 'period' : path),
    request: ({ talentId, period: [first, last], ...rest }) => ({
      body: {
        ...rest,
        talentId: talentId ?? '',
        periodStart: first ?? '',
        periodEnd: last ?? '',
      },
    }),
    done: ({ gross, currency }) =>
      t('byHand.done', { amount: format.money(gross, currency) }),
  });

  return (
    <Form form={form} submitLabel={t('byHand.save')}>
      <Text size="sm" c="dimmed">
        {t('byHand.intro')}
      </Text>
      <PersonSelect
        placeholder={words('findPerson')}
        {...form.getInputProps('talentId')}
        onChange={talentId => {
          form.setFieldValue('talentId', talentId);
          // What the lines paid was somebody else's.
          form.setFieldValue('lines', lines =>
            lines.map(line =>
              (line.shiftId ?? line.expenseId) ? BLANK_LINE : line,
            ),
          );
        }}
      />
      <DayInput
        type="range"
        allowSingleDateInRange
        {...form.getInputProps('period')}
      />
      <FieldRow>
        <DayInput
          clearable
          placeholder={t('common.optional')}
          {...form.getInputProps('payDate')}
        />
        <Select
          searchable
          data={CURRENCY_CODES}
          {...form.getInputProps('currency')}
        />
      </FieldRow>
      <LineFields form={form} />
    </Form>
  );
}

function RepaymentForm({ id }: { id: string }): React.JSX.Element {
  return (
    <Loaded
      query={useQuery(queryOptions(api.getExpenseDetail, { params: { id } }))}
    >
      {({ expense }) => <PaymentForm expense={expense} />}
    </Loaded>
  );
}

export function NewPaymentDrawer(): React.JSX.Element {
  const t = useT();
  const { isKnown } = useReach();
  const { expenseId } = useParams({ strict: false });
  const form = expenseId ? <RepaymentForm id={expenseId} /> : <PaymentForm />;
  return (
    <RouteDrawer title={t('byHand.title')}>
      {isKnown ? form : <LoadingState />}
    </RouteDrawer>
  );
}
