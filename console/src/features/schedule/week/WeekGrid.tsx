import { addDays, type Day, type WeekRow } from '@callmark/contract';
import { Button, Center } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Link } from '@tanstack/react-router';
import { type ReactNode, useState } from 'react';
import { LinkButton } from '../../../components/display/links';
import { Loaded } from '../../../components/feedback/Loaded';
import { inOneLine } from '../../../lib/format';
import { DayGrid, GridFrame } from '../fill/DayGrid';
import { FillTile } from '../fill/FillTile';
import { useFillWording } from '../fill/wording';
import { useT } from '../locale';
import { isAhead } from '../shift-facts';
import type { ShiftQuery } from '../WithShifts';
import { ROW_LIMITS, weekQuery } from './query';

interface WeekGridProps {
  query: Pick<ShiftQuery, 'search' | 'role' | 'status'> & { from: Day };
  empty: ReactNode;
}

export function WeekGrid({ query, empty }: WeekGridProps): React.JSX.Element {
  const t = useT();
  const word = useFillWording();
  const [step, setStep] = useState(0);
  const week = useQuery({
    ...weekQuery(query, step),
    placeholderData: keepPreviousData,
  });

  function tileOf({ eventId, name, days }: WeekRow, day: Day): ReactNode {
    const work = days.find(each => each.day === day);
    if (!work) {
      return null;
    }
    const tile = { work, heading: work.roles.join(', ') };
    if (work.shifts === 1) {
      return (
        <FillTile {...tile} to="/shifts/$id" params={{ id: work.shiftId }} />
      );
    }
    return eventId ? (
      <FillTile
        {...tile}
        to="/events/$id"
        params={{ id: eventId }}
        search={{ from: day }}
      />
    ) : (
      <FillTile
        {...tile}
        to="/schedule"
        search={{ ...query, view: 'list', from: day, to: day, search: name }}
      />
    );
  }

  const more =
    step + 1 < ROW_LIMITS.length || week.isPlaceholderData ? (
      <Button
        variant="default"
        loading={week.isPlaceholderData}
        onClick={() => setStep(step + 1)}
      >
        {t('showMore')}
      </Button>
    ) : (
      <LinkButton
        variant="default"
        to="/schedule"
        search={{ ...query, view: 'list', to: addDays(query.from, 6) }}
      >
        {t('seeList')}
      </LinkButton>
    );

  return (
    <GridFrame isBusy={week.isPlaceholderData}>
      <Loaded query={week}>
        {({ monday, days, rows, hasMore }) =>
          rows.length === 0 ? (
            empty
          ) : (
            <>
              <DayGrid
                rowLabel={t('event')}
                days={Array.from({ length: 7 }, (_, index) =>
                  addDays(monday, index),
                )}
                noteOf={day => {
                  const total = days.find(each => each.day === day);
                  return total && isAhead(total) && word.state(total).words;
                }}
                rows={rows.map(row => ({
                  key: `${row.eventId} ${row.name}`,
                  name: row.eventId ? (
                    <Link to="/events/$id" params={{ id: row.eventId }}>
                      {row.name}
                    </Link>
                  ) : (
                    row.name
                  ),
                  detail: inOneLine(row.client, row.venues.join(', ')),
                  cellOf: day => tileOf(row, day),
                }))}
              />
              {hasMore && <Center p="sm">{more}</Center>}
            </>
          )
        }
      </Loaded>
    </GridFrame>
  );
}
