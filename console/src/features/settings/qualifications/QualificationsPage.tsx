import type { Qualification } from '@callmark/contract';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { BadgeCheck, Plus } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Page } from '../../../components/layout/Page';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useList } from '../../../lib/list';
import { useT } from './locale';

export function QualificationsPage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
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
    <Page
      title={t('title')}
      description={t('intro')}
      layout="table"
      actions={
        <LinkButton
          to="/settings/qualifications/$id"
          params={{ id: 'new' }}
          leftSection={<Plus />}
        >
          {t('add')}
        </LinkButton>
      }
    >
      <DataTable
        label={t('title')}
        list={useList(api.listQualifications, {})}
        columns={columns}
        sort="name"
        onOpen={({ id }) =>
          navigate({ to: '/settings/qualifications/$id', params: { id } })
        }
        empty={
          <EmptyState icon={BadgeCheck} title={t('empty')}>
            {t('emptyDetail')}
          </EmptyState>
        }
      />
      <Outlet />
    </Page>
  );
}
