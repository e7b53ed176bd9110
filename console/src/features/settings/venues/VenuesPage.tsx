import type { Venue } from '@callmark/contract';
import { Text } from '@mantine/core';
import { MapPin } from 'lucide-react';
import { api } from '../../../api';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { SearchInput } from '../../../components/inputs/SearchInput';
import type { Column } from '../../../components/table/columns';
import { matchesSearch, useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { listOf, useAll } from '../../../lib/list';
import { useSession } from '../../../lib/session';
import { listFilters } from '../filters';
import { ListedRecordsPage } from '../ListedRecordsPage';
import { useT } from './locale';

export function VenuesPage(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { agency } = useSession();
  const [{ search = '', sort = 'name' }, setFilters] = useFilters(listFilters);
  const venues = useAll(api.listVenues, {});
  const radiusOf = (venue: Venue): number =>
    venue.checkInRadiusM ?? agency.checkInRadiusM;

  const columns: Column<Venue>[] = [
    {
      id: 'name',
      header: t('common.name'),
      value: venue => venue.name,
      sortable: true,
    },
    {
      id: 'address',
      header: t('address'),
      value: venue => venue.address,
      sortable: true,
      hideBelow: 480,
    },
    {
      id: 'position',
      header: t('position'),
      value: ({ lat, lng }) => `${lat}, ${lng}`,
      hideBelow: Infinity,
    },
    {
      id: 'radius',
      header: t('radius'),
      kind: 'number',
      value: radiusOf,
      cell: venue => (
        <Text span inherit c={venue.checkInRadiusM ? undefined : 'dimmed'}>
          {format.distance(radiusOf(venue))}
        </Text>
      ),
      width: 110,
      sortable: true,
    },
  ];

  return (
    <ListedRecordsPage
      to="/settings/venues/$id"
      t={t}
      toolbar={
        venues.data?.length !== 0 && (
          <SearchInput
            label={t('search')}
            value={search}
            onChange={text => setFilters({ search: text })}
          />
        )
      }
      list={listOf(
        venues,
        venues.data?.filter(({ name, address }) =>
          matchesSearch(search, name, address),
        ),
      )}
      columns={columns}
      sort={sort}
      onSort={order => setFilters({ sort: order })}
      empty={
        search ? (
          <NoMatches onClear={() => setFilters({ search: null })} />
        ) : (
          <EmptyState icon={MapPin} title={t('empty')}>
            {t('emptyDetail')}
          </EmptyState>
        )
      }
    />
  );
}
