import type { CrewGroup, CrewPlace, ShiftOverview } from '@callmark/contract';
import { useState } from 'react';
import { api, refusalOf } from '../../../api';
import { Loaded } from '../../../components/feedback/Loaded';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { useT as useFieldsT } from '../fields/locale';
import { useNames } from '../fields/names';
import type { TypedTimes } from '../fields/times';
import { fieldOfShift, useLabels } from '../fields/values';
import { useShiftOverview } from '../overview';
import { FILLED_BY } from '../shift-facts';
import { ClashNotice } from './ClashNotice';
import { useT } from './locale';
import { ShiftFields } from './ShiftFields';
import { ToldNotice } from './ToldNotice';
import { changesTo, useTimesCheck, valuesOf } from './values';

export function EditShiftDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <RouteDrawer title={t('editing')} size="wide">
      <Loaded query={useShiftOverview()}>
        {overview => <EditForm {...overview} />}
      </Loaded>
    </RouteDrawer>
  );
}

function usePlaces(id: string, group: CrewGroup): CrewPlace[] | undefined {
  return useAll(
    api.getShiftCrew,
    { params: { id }, query: { group } },
    FILLED_BY,
  ).data;
}

function keyOf({ day, from, to, lastDay }: TypedTimes): string {
  return [day, from, to, lastDay].join();
}

function EditForm({ shift, isWorked }: ShiftOverview): React.JSX.Element {
  const t = useT();
  const fieldsT = useFieldsT();
  const { zone, day: wordDay } = useFormat();
  const booked = usePlaces(shift.id, 'booked');
  const applied = usePlaces(shift.id, 'applied');
  // Other times would release other people, so the agreement holds only for these.
  const [releasedAt, setReleasedAt] = useState<string | null>(null);

  const form = useApiForm({
    endpoint: api.editShift,
    seen: shift.updatedAt,
    values: valuesOf(shift, zone),
    labels: useLabels(),
    show: {
      ...useNames(),
      eventId: () => shift.eventName ?? '',
      day: day => wordDay(day),
      lastDay: day => (day ? wordDay(day) : ''),
      payUnit: unit => fieldsT(`units.${unit}`),
    },
    check: useTimesCheck(),
    fieldOf: fieldOfShift,
    request: values => ({
      params: { id: shift.id },
      body: {
        ...changesTo(shift, values, zone),
        releaseClashes: releasedAt === keyOf(values),
      },
    }),
    done: t('common.saved'),
  });
  const times = keyOf(form.values);
  const clashing = refusalOf(form.failure)?.talentIds;
  const told = booked && applied && form.hasChanges() && (
    <ToldNotice
      shift={shift}
      changes={changesTo(shift, form.values, zone)}
      places={{ booked, applied }}
    />
  );

  return (
    <Form
      // The notice says more about a clash than its refusal does.
      form={clashing && booked ? { ...form, failure: undefined } : form}
      notice={
        clashing && booked ? (
          <ClashNotice
            shiftId={shift.id}
            places={booked.filter(({ talentId }) =>
              clashing.includes(talentId),
            )}
            times={times}
            isAgreed={releasedAt === times}
            onAgree={isAgreed => setReleasedAt(isAgreed ? times : null)}
            otherwise={told}
          />
        ) : (
          told
        )
      }
    >
      <ShiftFields
        form={form}
        venueName={shift.venueName}
        isWorked={isWorked}
      />
    </Form>
  );
}
