import type { Shift, ShiftCandidate } from '@callmark/contract';
import { Button, Group, SegmentedControl, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { UserCheck, Users } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { api, type QueryMeta } from '../../api';
import { inOneLine } from '../../lib/format';
import { useList } from '../../lib/list';
import { PersonCell } from '../display/PersonCell';
import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';
import { NoMatches } from '../feedback/NoMatches';
import { SearchInput } from '../inputs/SearchInput';
import { useBulk } from '../table/bulk';
import type { Column } from '../table/columns';
import { DataTable } from '../table/DataTable';
import { stacked } from '../table/stacked';
import { CandidateActions } from './CandidateActions';
import { useT } from './locale';
import { nameAmong } from './names';
import { isBooked } from './standing';
import { useSuitabilityColumns } from './suitability-columns';

const WEIGHED_BY: QueryMeta = {
  dependsOn: [
    'account',
    'talent',
    'shifts',
    'applications',
    'offers',
    'availability',
    'timeOff',
    'documents',
    'qualifications',
    'qualificationChecks',
  ],
};

interface PeoplePickerProps {
  shift: Pick<Shift, 'id' | 'status' | 'spots' | 'filled'>;
  /** After one person is booked from their row. */
  onBooked?: (person: ShiftCandidate) => void;
}

/** The agency's people, weighed for one shift, to book or to offer it to. */
export function PeoplePicker({
  shift,
  onBooked,
}: PeoplePickerProps): React.JSX.Element {
  const t = useT();
  const [{ search, free }, setFilters] = useState({ search: '', free: true });
  const isPhone = useMediaQuery('(width < 48em)');
  const people = useList(
    api.getCandidates,
    { params: { id: shift.id }, query: { search, free: String(free) } },
    WEIGHED_BY,
  );
  const book = useBulk(api.bookManyDirectly, count =>
    t('bookedMany', { count }),
  );
  const offer = useBulk(api.makeOffers, count => t('offered', { count }));

  // A page can be empty with more to come, and an empty table asks for nothing.
  useEffect(() => {
    if (people.rows?.length === 0) {
      people.loadMore?.();
    }
  }, [people]);

  const columns: Column<ShiftCandidate>[] = [
    {
      id: 'candidate',
      header: t('person'),
      value: ({ name }) => name,
      cell: ({ name, roles, isInvited, standing }) => (
        <PersonCell
          name={name}
          detail={inOneLine(
            standing && !isBooked({ standing }) && t(`standing.${standing}`),
            isInvited && t('picker.invited'),
            roles.join(', '),
          )}
        />
      ),
    },
    {
      id: 'phone',
      header: t('common.phone'),
      value: ({ phone }) => phone,
      hideBelow: Infinity,
    },
    ...useSuitabilityColumns(380),
    {
      id: 'actions',
      header: t('actions'),
      width: 220,
      cell: person => (
        <CandidateActions
          shift={shift}
          person={person}
          onBooked={() => onBooked?.(person)}
        />
      ),
    },
  ];

  function bulkButton(
    action: typeof book | typeof offer,
    label: string,
    chosen: ShiftCandidate[],
    clear: () => void,
  ): ReactNode {
    const body = { shiftId: shift.id, talentIds: chosen.map(({ id }) => id) };
    return (
      <Button
        variant={action === book ? 'filled' : 'default'}
        loading={action.isPending}
        onClick={async () =>
          (await action.run({ body }, nameAmong(chosen))) && clear()
        }
      >
        {label}
      </Button>
    );
  }

  function emptyState(): ReactNode {
    if (people.loadMore && !people.error) {
      return <LoadingState />;
    }
    if (free && shift.filled === shift.spots) {
      return (
        <EmptyState icon={UserCheck} title={t('picker.full')}>
          {t('picker.fullDetail')}
        </EmptyState>
      );
    }
    if (free) {
      return (
        <EmptyState
          icon={Users}
          tone="muted"
          title={t('picker.nobody')}
          action={
            <Button
              variant="default"
              onClick={() => setFilters({ search, free: false })}
            >
              {t('picker.showEveryone')}
            </Button>
          }
        >
          {t('picker.nobodyDetail')}
        </EmptyState>
      );
    }
    return search ? (
      <NoMatches onClear={() => setFilters({ search: '', free })} />
    ) : (
      <EmptyState icon={Users} title={t('picker.empty')}>
        {t('picker.emptyDetail')}
      </EmptyState>
    );
  }

  return (
    <>
      <Group gap="xs">
        {/* Whoever looks someone up wants to see them, and why they cannot be booked. */}
        <SearchInput
          label={t('picker.search')}
          value={search}
          onChange={text => setFilters({ search: text, free: !text })}
        />
        <SegmentedControl
          aria-label={t('picker.show')}
          data={[
            { value: 'free', label: t('picker.free') },
            { value: 'everyone', label: t('picker.everyone') },
          ]}
          value={free ? 'free' : 'everyone'}
          onChange={shown => setFilters({ search, free: shown === 'free' })}
        />
        <Text size="sm" c="dimmed" ml="auto" role="status">
          {t('picker.spots', { filled: shift.filled, spots: shift.spots })}
        </Text>
      </Group>
      <DataTable
        label={t('picker.people')}
        list={people}
        columns={isPhone ? stacked(columns) : columns}
        empty={emptyState()}
        bulkActions={(chosen, clear) => (
          <>
            {shift.status === 'open' &&
              bulkButton(offer, t('offer'), chosen, clear)}
            {bulkButton(book, t('book'), chosen, clear)}
          </>
        )}
      />
    </>
  );
}
