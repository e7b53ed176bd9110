import { dayOf, type Shift } from '@callmark/contract';
import { api } from '../../../api';
import { inOneLine, useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { LoadedPage } from '../LoadedPage';
import { useShiftOverview } from '../overview';
import { Trail } from '../Trail';
import { useT } from './locale';
import { Sheet, SheetPage } from './SheetPage';

export function ShiftSheetPage(): React.JSX.Element {
  const t = useT();
  return (
    <LoadedPage title={t('title')} query={useShiftOverview()}>
      {({ shift }) => <Contents shift={shift} />}
    </LoadedPage>
  );
}

function Contents({ shift }: { shift: Shift }): React.JSX.Element {
  const { id, title, eventId, eventName } = shift;
  const format = useFormat();
  const day = dayOf(shift.callTime, format.zone);
  return (
    <SheetPage
      about={inOneLine(eventName ?? title, format.day(day, 'long'))}
      parent={
        <Trail
          day={day}
          eventId={eventId}
          eventName={eventName}
          shift={shift}
        />
      }
    >
      <Sheet
        shifts={[shift]}
        crew={useAll(api.getShiftCrew, { params: { id } })}
      />
    </SheetPage>
  );
}
