import type { Staff } from '@callmark/contract';
import { Text } from '@mantine/core';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { Plus } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { PersonCell } from '../../../components/display/PersonCell';
import { StatusPill } from '../../../components/display/StatusPill';
import { Page } from '../../../components/layout/Page';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { listOf, useAll } from '../../../lib/list';
import { useSession } from '../../../lib/session';
import { useT } from './locale';
import { RequireAuthenticator } from './RequireAuthenticator';

const TONES = {
  invited: 'warning',
  active: 'accent',
  deactivated: 'muted',
} as const;

export function StaffPage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const me = useSession().staff;
  const staff = useAll(api.listStaff, {});

  const columns: Column<Staff>[] = [
    {
      id: 'name',
      header: t('common.name'),
      value: member => member.name,
      cell: ({ id, name, email }) => (
        <PersonCell
          name={id === me.id ? t('you', { name }) : name}
          detail={email}
        />
      ),
      sortable: true,
    },
    {
      id: 'email',
      header: t('common.email'),
      value: member => member.email,
      hideBelow: Infinity,
    },
    {
      id: 'role',
      header: t('role'),
      value: ({ role }) => t(`common.roles.${role}`),
      cell: ({ role, eventIds }) => (
        <>
          {t(`common.roles.${role}`)}
          {role === 'supervisor' && (
            <Text span inherit c="dimmed">
              {' '}
              · {t('eventCount', { count: eventIds.length })}
            </Text>
          )}
        </>
      ),
      width: 190,
      sortable: true,
      hideBelow: 480,
    },
    {
      id: 'authenticator',
      header: t('authenticator'),
      value: member => t(member.hasAuthenticator ? 'on' : 'off'),
      width: 130,
      sortable: true,
      hideBelow: 660,
    },
    {
      id: 'status',
      header: t('common.status'),
      value: ({ status }) => t(`statuses.${status}`),
      cell: ({ status }) => (
        <StatusPill tone={TONES[status]}>{t(`statuses.${status}`)}</StatusPill>
      ),
      width: 120,
      sortable: true,
    },
  ];

  return (
    <Page
      title={t('title')}
      description={t('intro')}
      actions={
        <LinkButton
          to="/settings/staff/$id"
          params={{ id: 'new' }}
          leftSection={<Plus />}
        >
          {t('add')}
        </LinkButton>
      }
    >
      <DataTable
        label={t('title')}
        list={listOf(staff, staff.data)}
        columns={columns}
        sort="name"
        onOpen={({ id }) =>
          navigate({ to: '/settings/staff/$id', params: { id } })
        }
        empty={null}
      />
      {staff.data && <RequireAuthenticator staff={staff.data} />}
      <Outlet />
    </Page>
  );
}
