import type { PersonRow } from '@callmark/contract';
import { Button } from '@mantine/core';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { CalendarClock, Plus, Upload, Users } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { Page } from '../../../components/layout/Page';
import { useShowCodes } from '../../../components/people/invitations';
import { WaitingInvitations } from '../../../components/people/WaitingInvitations';
import { usePeopleSheet } from '../../../components/sheets/sheet-columns';
import { useBulk } from '../../../components/table/bulk';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { fullName } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { useCan } from '../../../lib/session';
import { peopleFilters } from '../filters';
import { usePeopleColumns } from './columns';
import { useT } from './locale';
import { PeopleFilters } from './PeopleFilters';
import { peopleQuery, USUAL_SORT } from './query';

function InviteButton({
  people,
  onDone,
}: {
  people: PersonRow[];
  onDone: () => void;
}): React.JSX.Element {
  const t = useT();
  const showCodes = useShowCodes();
  const invitation = useBulk(api.inviteMany, count => t('invited', { count }));

  async function invite(): Promise<void> {
    const names = new Map(people.map(person => [person.id, fullName(person)]));
    const reply = await invitation.run(
      { body: { ids: [...names.keys()] } },
      id => names.get(id),
    );
    if (reply) {
      showCodes(reply.items);
      onDone();
    }
  }

  return (
    <Button size="xs" loading={invitation.isPending} onClick={invite}>
      {t('invite')}
    </Button>
  );
}

function Actions(): React.JSX.Element {
  const t = useT();
  return (
    <>
      <LinkButton
        to="/people/qualifications"
        variant="default"
        leftSection={<CalendarClock />}
      >
        {t('expiries.link')}
      </LinkButton>
      <LinkButton
        to="/import/people"
        variant="default"
        leftSection={<Upload />}
      >
        {t('import')}
      </LinkButton>
      <LinkButton from="/people" to="/people/new" search leftSection={<Plus />}>
        {t('add')}
      </LinkButton>
    </>
  );
}

export function PeoplePage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const mayWrite = useCan()(api.addTalent);
  const columns = usePeopleColumns();
  const sheet = usePeopleSheet();
  const [{ sort = USUAL_SORT, ...filters }, setFilters] =
    useFilters(peopleFilters);
  const people = useList(...peopleQuery({ ...filters, sort }));

  return (
    <Page
      title={t('common.pages.people')}
      layout="table"
      actions={mayWrite && <Actions />}
      toolbar={
        <PeopleFilters
          rolesShown={people.rows?.flatMap(({ roles }) => roles) ?? []}
        />
      }
    >
      {mayWrite && <WaitingInvitations />}
      <DataTable
        label={t('common.pages.people')}
        list={people}
        columns={columns}
        exportColumns={[
          ...sheet,
          ...columns.filter(
            ({ id }) => id !== 'name' && !sheet.some(each => each.id === id),
          ),
        ]}
        sortedByServer
        sort={sort}
        onSort={chosen => setFilters({ sort: chosen as typeof sort })}
        onOpen={({ id }) => navigate({ to: '/people/$id', params: { id } })}
        bulkActions={
          mayWrite
            ? (selected, clear) => (
                <InviteButton people={selected} onDone={clear} />
              )
            : undefined
        }
        empty={
          Object.values(filters).some(Boolean) ? (
            <NoMatches onClear={() => navigate({ to: '/people' })} />
          ) : (
            <EmptyState icon={Users} title={t('empty')}>
              {t(mayWrite ? 'emptyDetail' : 'emptyForReader')}
            </EmptyState>
          )
        }
      />
      <Outlet />
    </Page>
  );
}
