import { Outlet, useNavigate } from '@tanstack/react-router';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/display/links';
import { Page } from '../../components/layout/Page';
import {
  DataTable,
  type DataTableProps,
} from '../../components/table/DataTable';

interface ListedRecordsPageProps<Item> extends Pick<
  DataTableProps<Item>,
  'list' | 'columns' | 'empty' | 'sort' | 'onSort'
> {
  /** The address of the list's `ListedRecordDrawer`. */
  to: `/settings/${'venues' | 'qualifications' | 'forms'}/$id`;
  t: (key: 'title' | 'intro' | 'add') => string;
  toolbar?: ReactNode;
}

/** The page of one of Settings' short lists: its table, and the button that adds to it. */
export function ListedRecordsPage<Item extends { id: string }>({
  to,
  t,
  toolbar,
  sort = 'name',
  ...table
}: ListedRecordsPageProps<Item>): React.JSX.Element {
  const navigate = useNavigate();
  return (
    <Page
      title={t('title')}
      description={t('intro')}
      layout="table"
      actions={
        <LinkButton
          to={to}
          params={{ id: 'new' }}
          search
          leftSection={<Plus />}
        >
          {t('add')}
        </LinkButton>
      }
      toolbar={toolbar}
    >
      <DataTable<Item>
        {...table}
        label={t('title')}
        sort={sort}
        idOf={({ id }) => id}
        onOpen={({ id }) => navigate({ to, params: { id }, search: true })}
      />
      <Outlet />
    </Page>
  );
}
