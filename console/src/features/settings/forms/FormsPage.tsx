import type { Form } from '@callmark/contract';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { ClipboardList, Plus } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Page } from '../../../components/layout/Page';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useList } from '../../../lib/list';
import { useT } from './locale';

export function FormsPage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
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
    <Page
      title={t('title')}
      description={t('intro')}
      layout="table"
      actions={
        <LinkButton
          to="/settings/forms/$id"
          params={{ id: 'new' }}
          leftSection={<Plus />}
        >
          {t('add')}
        </LinkButton>
      }
    >
      <DataTable
        label={t('title')}
        list={useList(api.listForms, {})}
        columns={columns}
        sort="name"
        onOpen={({ id }) =>
          navigate({ to: '/settings/forms/$id', params: { id } })
        }
        empty={
          <EmptyState icon={ClipboardList} title={t('empty')}>
            {t('emptyDetail')}
          </EmptyState>
        }
      />
      <Outlet />
    </Page>
  );
}
