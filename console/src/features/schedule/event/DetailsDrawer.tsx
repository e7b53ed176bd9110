import type { Shift } from '@callmark/contract';
import { api } from '../../../api';
import { Loaded } from '../../../components/feedback/Loaded';
import { Notice } from '../../../components/feedback/Notice';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { differingFields, pickFields } from '../../../components/forms/merge';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { BriefingFields } from '../fields/BriefingFields';
import { useT as useFieldsT } from '../fields/locale';
import { useNames } from '../fields/names';
import { sharedDetails, useLabels } from '../fields/values';
import { VenueField } from '../fields/VenueField';
import { useEventOverview } from '../overview';
import { isAhead } from '../shift-facts';
import { WithShifts } from '../WithShifts';
import { useT } from './locale';

export function DetailsDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <RouteDrawer title={t('details')}>
      <Loaded query={useEventOverview()}>
        {({ event }) => (
          <WithShifts query={{ eventId: event.id }}>
            {shifts => <DetailsForm shifts={shifts.filter(isAhead)} />}
          </WithShifts>
        )}
      </Loaded>
    </RouteDrawer>
  );
}

function DetailsForm({ shifts }: { shifts: Shift[] }): React.JSX.Element {
  const t = useT();
  const fieldsT = useFieldsT();
  const { shared, differing } = sharedDetails(shifts);
  const form = useApiForm({
    endpoint: api.editShifts,
    seen: shifts
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1),
    values: shared,
    labels: useLabels(),
    show: useNames(),
    request: values => ({
      body: {
        ...pickFields(values, differingFields(shared, values)),
        ids: shifts.map(({ id }) => id),
        seen: Object.fromEntries(
          shifts.map(({ id, updatedAt }) => [id, updatedAt]),
        ),
      },
    }),
    done: t('common.saved'),
  });
  const movesVenue = form.values.venueId !== shared.venueId;

  return (
    <Form form={form}>
      <Notice title={t('appliesTo', { count: shifts.length })}>
        {t('onlyChanged')}
      </Notice>
      <VenueField
        inputs={form.getInputProps}
        placeholder={
          differing.includes('venueId')
            ? fieldsT('differs')
            : shifts[0]?.venueName
        }
      />
      <BriefingFields inputs={form.getInputProps} differing={differing} />
      {form.hasChanges() && (
        <Notice tone="info" role="status">
          {t(movesVenue ? 'tellsAll' : 'tellsCrew')}
        </Notice>
      )}
    </Form>
  );
}
