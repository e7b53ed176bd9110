import type { Qualification } from '@callmark/contract';
import { BadgeCheck } from 'lucide-react';
import { api } from '../../../api';
import { StatusPill } from '../../../components/display/StatusPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Column } from '../../../components/table/columns';
import { useList } from '../../../lib/list';
import { ListedRecordsPage } from '../ListedRecordsPage';
import { useT } from './locale';

export function QualificationsPage(): React.JSX.Element {
  const t = useT();
  const whenRequired = (row: Qualification): string =>
    t(row.requiredOfEveryone ? 'everyone' : 'byShift');

  const columns: Column<Qualification>[] = [
    {
      id: 'name',
      header: t('common.name'),
      value: row => row.name,
      sortable: true,
    },
    {
      id: 'required',
      header: t('required'),
      value: whenRequired,
      cell: row => (
        <StatusPill tone={row.requiredOfEveryone ? 'info' : 'muted'}>
          {whenRequired(row)}
        </StatusPill>
      ),
      width: 170,
      sortable: true,
    },
  ];

  return (
    <ListedRecordsPage
      to="/settings/qualifications/$id"
      t={t}
      list={useList(api.listQualifications, {})}
      columns={columns}
      empty={
        <EmptyState icon={BadgeCheck} title={t('empty')}>
          {t('emptyDetail')}
        </EmptyState>
      }
    />
  );
}
