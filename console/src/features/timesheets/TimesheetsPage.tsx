import { Button } from '@mantine/core';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { CircleCheck, Clock } from 'lucide-react';
import { api } from '../../api';
import { LinkButton } from '../../components/display/links';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatches } from '../../components/feedback/NoMatches';
import { Page } from '../../components/layout/Page';
import { DataTable } from '../../components/table/DataTable';
import { useFilters } from '../../lib/filters';
import { useList } from '../../lib/list';
import { useCan } from '../../lib/session';
import { ApproveButtons } from './ApproveButtons';
import { useColumns } from './columns';
import { timesheetFilters } from './filters';
import { Holds } from './Holds';
import { useT } from './locale';
import { timesheetsQuery, USUAL_SORT } from './query';
import { TimesheetFilters } from './TimesheetFilters';

function NoTimesheets(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const [filters, setFilters] = useFilters(timesheetFilters);
  if (filters.hold || filters.status === 'held') {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('allDecided')}
        action={
          <Button
            variant="default"
            onClick={() => setFilters({ hold: null, status: null })}
          >
            {t('showAll')}
          </Button>
        }
      />
    );
  }
  return Object.values({ ...filters, sort: null }).some(Boolean) ? (
    <NoMatches onClear={() => navigate({ to: '/timesheets' })} />
  ) : (
    <EmptyState icon={Clock} title={t('empty')}>
      {t('emptyDetail')}
    </EmptyState>
  );
}

export function TimesheetsPage(): React.JSX.Element {
  const t = useT();
  const can = useCan();
  const navigate = useNavigate();
  const columns = useColumns();
  const [filters, setFilters] = useFilters(timesheetFilters);
  const { sort = USUAL_SORT } = filters;
  const list = useList(...timesheetsQuery(filters));

  return (
    <Page
      title={t('common.pages.timesheets')}
      layout="table"
      toolbar={<TimesheetFilters />}
      actions={
        can(api.runPay) && (
          <LinkButton to="/payroll" variant="default">
            {t('toPayroll')}
          </LinkButton>
        )
      }
    >
      <Holds />
      <DataTable
        label={t('common.pages.timesheets')}
        list={list}
        columns={columns}
        sortedByServer
        sort={sort}
        onSort={order =>
          setFilters({ sort: timesheetFilters.shape.sort.parse(order) })
        }
        onOpen={({ shiftId, talentId }) =>
          navigate({
            to: '/timesheets/$shiftId/$talentId',
            params: { shiftId, talentId },
            search: true,
            resetScroll: false,
          })
        }
        bulkActions={(selected, clear) => (
          <ApproveButtons selected={selected} onApproved={clear} />
        )}
        empty={<NoTimesheets />}
      />
      <Outlet />
    </Page>
  );
}
