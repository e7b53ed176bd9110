import { Page } from '../../../components/layout/Page';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { additionFilters } from '../filters';
import { LoadedPage } from '../LoadedPage';
import { useEventOverview } from '../overview';
import { Trail } from '../Trail';
import { WithShifts } from '../WithShifts';
import { useT } from './locale';
import { planToAdd } from './plan';
import { PlanForm } from './PlanForm';

export function AddShiftsPage(): React.JSX.Element {
  const t = useT();
  const { zone } = useFormat();
  const [{ adding = 'days' }] = useFilters(additionFilters);
  const title = t(`adding.${adding}`);
  return (
    <LoadedPage title={title} query={useEventOverview()}>
      {({ event, days }) => (
        <Page
          title={title}
          parent={<Trail eventId={event.id} eventName={event.name} />}
        >
          <WithShifts query={{ eventId: event.id }}>
            {shifts => (
              <PlanForm
                eventId={event.id}
                lastDay={days.at(-1)}
                start={() => planToAdd(adding, event, shifts, zone)}
              />
            )}
          </WithShifts>
        </Page>
      )}
    </LoadedPage>
  );
}
