import type { AuditEntry } from '@callmark/contract';
import { Text } from '@mantine/core';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { History } from 'lucide-react';
import { api } from '../../../api';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { Page } from '../../../components/layout/Page';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { useList } from '../../../lib/list';
import { auditFilters, OTHER_ACTORS } from '../filters';
import { AuditFilters } from './AuditFilters';
import { useT } from './locale';
import { useAuditWording } from './wording';

/** A new record's every field counts as changed, which is too much for a list. */
function isEdit({ action, changes }: AuditEntry): boolean {
  return (
    action.endsWith('.edited') ||
    Object.values(changes).some(({ from }) => from !== null)
  );
}

export function AuditPage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const { who, what, changes } = useAuditWording();
  const [filters] = useFilters(auditFilters);
  const { by, ...others } = filters;
  const actor = OTHER_ACTORS.find(each => each === by);
  const entries = useList(
    api.listAudit,
    { query: { ...others, actor, staffId: actor ? undefined : by } },
    { dependsOn: ['audit'] },
  );
  const summary = (entry: AuditEntry): string =>
    changes(entry)
      .map(change => change.join(': '))
      .join(' · ');

  const columns: Column<AuditEntry>[] = [
    {
      id: 'what',
      header: t('what'),
      value: what,
      cell: entry => (
        <>
          <Text inherit lineClamp={2} textWrap="wrap">
            {what(entry)}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {isEdit(entry) && summary(entry)}
          </Text>
        </>
      ),
    },
    { id: 'who', header: t('who'), value: who, width: 140 },
    {
      id: 'when',
      header: t('when'),
      kind: 'instant',
      value: entry => entry.createdAt,
      width: 156,
      hideBelow: 520,
    },
    {
      id: 'changes',
      header: t('changes'),
      value: summary,
      hideBelow: Infinity,
    },
  ];

  return (
    <Page
      title={t('title')}
      description={t('intro')}
      layout="table"
      toolbar={<AuditFilters />}
    >
      <DataTable
        label={t('title')}
        list={entries}
        columns={columns}
        onOpen={({ recordId }) =>
          navigate({
            to: '/settings/audit/$recordId',
            params: { recordId },
            search: true,
          })
        }
        empty={
          Object.values(filters).some(Boolean) ? (
            <NoMatches onClear={() => navigate({ to: '/settings/audit' })} />
          ) : (
            <EmptyState icon={History} title={t('empty')}>
              {t('emptyDetail')}
            </EmptyState>
          )
        }
      />
      <Outlet />
    </Page>
  );
}
