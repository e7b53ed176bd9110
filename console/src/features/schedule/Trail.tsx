import type { Day } from '@callmark/contract';
import { Group } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { TextLink } from '../../components/display/links';
import { useT } from './locale';

interface TrailProps {
  /** The schedule opens at this day's week. */
  day?: Day;
  eventId?: string | null;
  eventName?: string | null;
  shift?: { id: string; role: string };
}

const EXACT = { exact: true };

/** The way back up from a page: the schedule, its event and its shift. */
export function Trail({
  day,
  eventId,
  eventName,
  shift,
}: TrailProps): React.JSX.Element {
  const t = useT();
  const step = <ChevronRight size={14} color="var(--muted)" />;
  return (
    <Group gap={4} lh="24px">
      <TextLink to="/schedule" search={{ from: day }}>
        {t('common.pages.schedule')}
      </TextLink>
      {eventId && step}
      {eventId && (
        <TextLink
          to="/events/$id"
          params={{ id: eventId }}
          activeOptions={EXACT}
        >
          {eventName}
        </TextLink>
      )}
      {shift && step}
      {shift && (
        <TextLink
          to="/shifts/$id"
          params={{ id: shift.id }}
          activeOptions={EXACT}
        >
          {shift.role}
        </TextLink>
      )}
    </Group>
  );
}
