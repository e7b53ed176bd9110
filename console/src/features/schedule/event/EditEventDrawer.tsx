import type { AgencyEvent } from '@callmark/contract';
import { api } from '../../../api';
import { Loaded } from '../../../components/feedback/Loaded';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { EventFields } from '../fields/EventFields';
import { useLabels } from '../fields/values';
import { useEventOverview } from '../overview';
import { useT } from './locale';

export function EditEventDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <RouteDrawer title={t('edit')}>
      <Loaded query={useEventOverview()}>
        {({ event }) => <EventForm {...event} />}
      </Loaded>
    </RouteDrawer>
  );
}

function EventForm({
  id,
  name,
  client,
  reference,
  updatedAt,
}: AgencyEvent): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.editEvent,
    seen: updatedAt,
    values: { name, client: client ?? '', reference: reference ?? '' },
    labels: useLabels(),
    request: body => ({ params: { id }, body }),
    done: t('common.saved'),
  });
  return (
    <Form form={form}>
      <EventFields inputs={form.getInputProps} />
    </Form>
  );
}
