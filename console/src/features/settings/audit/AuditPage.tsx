import { Outlet, useNavigate } from '@tanstack/react-router';
import { History } from 'lucide-react';
import { useAuditColumns } from '../../../components/audit/columns';
import { useT } from '../../../components/audit/locale';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { Page } from '../../../components/layout/Page';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { useList } from '../../../lib/list';
import { auditFilters } from '../filters';
import { AuditFilters } from './AuditFilters';
import { auditQuery } from './query';

export function AuditPage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const columns = useAuditColumns();
  const [filters] = useFilters(auditFilters);
  const entries = useList(...auditQuery(filters));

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
