import type { NamedAdjustment } from '@callmark/contract';
import { ActionIcon } from '@mantine/core';
import { Diff, Plus, Trash2 } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton, TextLink } from '../../../components/display/links';
import { TwoLines } from '../../../components/display/TwoLines';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useConfirm } from '../../../components/overlays/confirm';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { fullName, useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { write } from '../../../lib/write';
import { useCommonColumns } from '../columns';
import { personFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { PaymentStatus, stageOf } from '../PaymentStatus';
import { PayrollPage } from '../PayrollPage';
import { PersonFilter } from '../PersonFilter';
import { useT } from './locale';

export function AdjustmentsPage(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const confirm = useConfirm();
  const [query] = useFilters(personFilters);
  const list = useList(
    api.browseAdjustments,
    { query },
    { dependsOn: ['adjustments', 'payments'] },
  );

  const remove = ({
    id,
    person,
    description,
    amount,
  }: NamedAdjustment): Promise<boolean> =>
    confirm({
      title: t('deleteTitle'),
      body: t('deleteBody', {
        name: fullName(person),
        description,
        amount: format.money(amount),
      }),
      confirmLabel: t('common.delete'),
      danger: true,
      action: () => write(api.deleteAdjustment, { params: { id } }),
    });
  const shiftOf = ({ shift }: NamedAdjustment): string | null =>
    shift && `${shift.title}, ${format.date(shift.callTime)}`;

  const columns: Column<NamedAdjustment>[] = [
    ...useCommonColumns().person,
    {
      id: 'description',
      header: words('description'),
      value: row => row.description,
      cell: row => <TwoLines detail={shiftOf(row)}>{row.description}</TwoLines>,
    },
    {
      id: 'shift',
      header: words('shift'),
      hideBelow: Infinity,
      value: shiftOf,
    },
    {
      id: 'date',
      header: words('date'),
      kind: 'day',
      width: 116,
      hideBelow: 720,
      value: row => row.date,
    },
    {
      id: 'status',
      header: t('common.status'),
      width: 160,
      hideBelow: 600,
      value: row => words(stageOf(row)),
      cell: row => <PaymentStatus status={stageOf(row)} />,
    },
    {
      id: 'amount',
      header: words('amount'),
      kind: 'money',
      width: 104,
      value: row => row.amount,
    },
    {
      id: 'actions',
      header: t('common.more'),
      width: 88,
      cell: row =>
        row.paymentId ? (
          <TextLink to="/payroll/payments/$id" params={{ id: row.paymentId }}>
            {words('payment')}
          </TextLink>
        ) : (
          <ActionIcon
            aria-label={t('delete', { description: row.description })}
            onClick={() => remove(row)}
          >
            <Trash2 />
          </ActionIcon>
        ),
    },
  ];

  return (
    <PayrollPage
      tab="adjustments"
      layout="table"
      filters={<PersonFilter />}
      actions={
        <LinkButton to="/payroll/adjustments/new" search leftSection={<Plus />}>
          {t('add')}
        </LinkButton>
      }
    >
      <DataTable
        label={words('tabs.adjustments')}
        list={list}
        columns={columns}
        empty={
          <EmptyState icon={Diff} title={t('empty')}>
            {t('emptyDetail')}
          </EmptyState>
        }
      />
    </PayrollPage>
  );
}
