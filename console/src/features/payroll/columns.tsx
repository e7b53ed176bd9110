import type { Payee } from '@callmark/contract';
import { PersonCell } from '../../components/display/PersonCell';
import type { Column } from '../../components/table/columns';
import { fullName, useFormat } from '../../lib/format';
import { useT } from './locale';

interface CommonColumns {
  /** The name, with the payroll reference beneath it and, in the export, beside it. */
  person: Column<{ person: Payee }>[];
  /** For an amount that may be in another currency than the agency's. */
  money: <Row extends { currency: string }>(
    id: string,
    header: string,
    value: (row: Row) => string,
  ) => Column<Row>;
  /** For the export of a table that has such amounts. */
  currency: Column<{ currency: string }>;
}

export function useCommonColumns({ sortable = false } = {}): CommonColumns {
  const t = useT();
  const format = useFormat();
  return {
    person: [
      {
        id: 'name',
        header: t('person'),
        sortable,
        value: ({ person }) => fullName(person),
        cell: ({ person }) => (
          <PersonCell name={fullName(person)} detail={person.payrollRef} />
        ),
      },
      {
        id: 'payrollRef',
        header: t('payrollRef'),
        hideBelow: Infinity,
        value: ({ person }) => person.payrollRef,
      },
    ],
    money: (id, header, value) => ({
      id,
      header,
      value,
      kind: 'money',
      width: 124,
      cell: row =>
        Number(value(row)) === 0 ? '–' : format.money(value(row), row.currency),
    }),
    currency: {
      id: 'currency',
      header: t('currency'),
      hideBelow: Infinity,
      value: row => row.currency,
    },
  };
}
