import type { Form } from '@callmark/contract';
import { ClipboardList } from 'lucide-react';
import { api } from '../../../api';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Column } from '../../../components/table/columns';
import { useList } from '../../../lib/list';
import { ListedRecordsPage } from '../ListedRecordsPage';
import { useT } from './locale';

export function FormsPage(): React.JSX.Element {
  const t = useT();
  const columns: Column<Form>[] = [
    {
      id: 'name',
      header: t('common.name'),
      value: form => form.name,
      sortable: true,
    },
    {
      id: 'questions',
      header: t('questions'),
      kind: 'number',
      value: form => form.fields.length,
      width: 120,
      sortable: true,
    },
    {
      id: 'updated',
      header: t('updated'),
      kind: 'instant',
      value: form => form.updatedAt,
      width: 170,
      sortable: true,
      hideBelow: 520,
    },
  ];

  return (
    <ListedRecordsPage
      to="/settings/forms/$id"
      t={t}
      list={useList(api.listForms, {})}
      columns={columns}
      empty={
        <EmptyState icon={ClipboardList} title={t('empty')}>
          {t('emptyDetail')}
        </EmptyState>
      }
    />
  );
}
