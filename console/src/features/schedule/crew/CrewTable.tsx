import type { CrewGroup, CrewPlace } from '@callmark/contract';
import { Button, Group } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../../api';
import { DeclineDialog } from '../../../components/crew/DeclineDialog';
import { nameAmong } from '../../../components/crew/names';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { SearchInput } from '../../../components/inputs/SearchInput';
import { SelectFilter } from '../../../components/inputs/SelectFilter';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { useBulk } from '../../../components/table/bulk';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { useCan } from '../../../lib/session';
import { crewFilters } from '../filters';
import { useCrewColumns } from './columns';
import { useT } from './locale';
import type { Subject } from './subject';

interface CrewTableProps {
  subject: Subject;
  group: CrewGroup;
}

export function CrewTable({
  subject,
  group,
}: CrewTableProps): React.JSX.Element {
  const { kind, id, name, days = [] } = subject;
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const navigate = useNavigate();
  const openDialog = useOpenDialog();
  const [{ day, search }, setFilters] = useFilters(crewFilters);
  const book = useBulk(api.bookMany, count => t('booked', { count }));
  const list = useList(kind === 'event' ? api.getEventCrew : api.getShiftCrew, {
    params: { id },
    query: { group, day, search },
  });
  const columns = useCrewColumns(subject, group, list.rows ?? []);

  function answers(applicants: CrewPlace[]): ReactNode {
    const body = { ids: applicants.map(each => each.id) };
    return (
      <>
        <Button
          variant="default"
          onClick={() =>
            openDialog(close => (
              <DeclineDialog applicants={applicants} onClose={close} />
            ))
          }
        >
          {t('decline')}
        </Button>
        <Button
          loading={book.isPending}
          onClick={() => book.run({ body }, nameAmong(applicants))}
        >
          {t('book')}
        </Button>
      </>
    );
  }

  return (
    <>
      {kind === 'event' && (
        <Group gap="xs">
          <SearchInput
            label={t('search')}
            value={search}
            onChange={text => setFilters({ search: text })}
          />
          {days.length > 1 && (
            <SelectFilter
              label={t('day')}
              allLabel={t('anyDay')}
              options={days.map(value => ({ value, label: format.day(value) }))}
              value={day}
              onChange={chosen => setFilters({ day: chosen })}
            />
          )}
        </Group>
      )}
      <DataTable
        label={`${t(`tabs.${group}`)}, ${name}`}
        list={list}
        columns={columns}
        bulkActions={
          group === 'applied' && can(api.bookMany) ? answers : undefined
        }
        onOpen={
          can('people.read')
            ? ({ talentId }) =>
                navigate({ to: '/people/$id', params: { id: talentId } })
            : undefined
        }
        empty={
          day || search ? (
            <NoMatches
              onClear={() => setFilters({ day: null, search: null })}
            />
          ) : (
            <EmptyState icon={Users} tone="muted" title={t(`empty.${group}`)}>
              {t(`emptyDetail.${group}`)}
            </EmptyState>
          )
        }
      />
    </>
  );
}
