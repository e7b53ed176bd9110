import type { EventOverview } from '@callmark/contract';
import { Select } from '@mantine/core';
import { api } from '../../../api';
import { useFilters } from '../../../lib/filters';
import { inOneLine, useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { sheetFilters } from '../filters';
import { LoadedPage } from '../LoadedPage';
import { useEventOverview } from '../overview';
import { nearestDay } from '../shift-facts';
import { Trail } from '../Trail';
import { WithShifts } from '../WithShifts';
import { useT } from './locale';
import { Sheet, SheetPage } from './SheetPage';

export function EventSheetPage(): React.JSX.Element {
  const t = useT();
  return (
    <LoadedPage title={t('title')} query={useEventOverview()}>
      {overview => <Contents {...overview} />}
    </LoadedPage>
  );
}

function Contents({
  event: { id, name },
  days,
}: EventOverview): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const [filters, setFilters] = useFilters(sheetFilters);
  const day = nearestDay(days, filters.day ?? format.today());
  const crew = useAll(api.getEventCrew, { params: { id }, query: { day } });
  return (
    <SheetPage
      about={inOneLine(name, format.day(day, 'long'))}
      parent={<Trail day={day} eventId={id} eventName={name} />}
      toolbar={
        days.length > 1 && (
          <Select
            radius="xl"
            mr="xs"
            aria-label={t('day')}
            data={days.map(value => ({ value, label: format.day(value) }))}
            value={day}
            onChange={chosen => setFilters({ day: chosen })}
          />
        )
      }
    >
      <WithShifts query={{ eventId: id, from: day, to: day }}>
        {shifts => <Sheet shifts={shifts} crew={crew} />}
      </WithShifts>
    </SheetPage>
  );
}
