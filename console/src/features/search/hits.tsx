import type { SearchResults } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { CalendarDays, Clock, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { Initials } from '../../components/display/Initials';
import { useT as usePeopleT } from '../../components/people/locale';
import { fullName, useFormat } from '../../lib/format';
import { useCan } from '../../lib/session';
import { useT } from './locale';

export interface Hit {
  id: string;
  icon: ReactNode;
  label: string;
  /** Empty ones are left out. */
  facts?: (string | null)[];
  /** At the end of its row. */
  note?: string;
  open: () => unknown;
}

/** What the server found, each leading to the page on which this role may see it. */
export function useHits({
  people = [],
  events = [],
  shifts = [],
  venues = [],
}: Partial<SearchResults> = {}): Record<keyof SearchResults, Hit[]> {
  const t = useT();
  const peopleT = usePeopleT();
  const can = useCan();
  const format = useFormat();
  const navigate = useNavigate();

  return {
    people: people.map(({ id, status, ...person }) => ({
      id,
      icon: <Initials name={fullName(person)} />,
      label: fullName(person),
      facts: [person.phone || person.email, person.roles.join(', ')],
      note: status === 'active' ? '' : peopleT(`statuses.${status}`),
      open: () =>
        can(api.browsePeople)
          ? navigate({ to: '/people/$id', params: { id } })
          : navigate({ to: '/live', search: { search: fullName(person) } }),
    })),
    events: events.map(({ id, name, client, ...event }) => ({
      id,
      icon: <CalendarDays />,
      label: name,
      facts: [format.eventDays(event), client],
      open: () => navigate({ to: '/events/$id', params: { id } }),
    })),
    shifts: shifts.map(
      ({ id, callTime, endTime, filled, spots, ...shift }) => ({
        id,
        icon: <Clock />,
        label: `${shift.role} · ${shift.title}`,
        facts: [
          `${format.date(callTime, 'dated')}, ${format.times(callTime, endTime)}`,
          shift.venueName,
        ],
        note: shift.cancelled ? t('cancelled') : t('filled', { filled, spots }),
        open: () => navigate({ to: '/shifts/$id', params: { id } }),
      }),
    ),
    venues: (can(api.editVenue) ? venues : []).map(({ id, name, address }) => ({
      id,
      icon: <MapPin />,
      label: name,
      facts: [address],
      open: () => navigate({ to: '/settings/venues/$id', params: { id } }),
    })),
  };
}
