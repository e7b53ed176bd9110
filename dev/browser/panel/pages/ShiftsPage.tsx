import {
  addDays,
  dayOf,
  hasEnded,
  HOUR_MS,
  type Shift,
  toIso,
  toMs,
} from '@callmark/contract';
import { JOBS, timesOn } from '../../../sample/jobs';
import { publishForNow } from '../../../sample/shift-now';
import { VENUES } from '../../../sample/venues';
import { useAgencyState } from '../agency-state';
import { Action } from '../parts/Action';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';

interface ShiftRowProps {
  shift: Shift;
  crew: string[];
}

function ShiftRow({ shift, crew }: ShiftRowProps): React.JSX.Element {
  const { api, format } = useAgencyState();
  const { id, title, callTime, endTime, venueName, filled, spots } = shift;
  const edit = (body: Partial<Shift>) => () =>
    api.editShift({ params: { id }, body });
  const later = (time: string): string => toIso(toMs(time) + HOUR_MS);
  const elsewhere =
    venueName === VENUES.barbican.venueName
      ? VENUES.guildhall
      : VENUES.barbican;

  return (
    <Row
      title={title}
      tags={[[`${filled} of ${spots}`, filled === spots ? 'accent' : 'muted']]}
      facts={[
        `${format.date(callTime)} · ${format.times(callTime, endTime)} · ${venueName}`,
        crew.join(', '),
      ]}
    >
      <Action
        label="Move 1 h later"
        done="Moved an hour later."
        run={edit({ callTime: later(callTime), endTime: later(endTime) })}
      />
      <Action
        label="Change venue"
        done={`Moved to ${elsewhere.venueName}.`}
        run={edit(elsewhere)}
      />
      <Action
        label="Cancel"
        done="Cancelled."
        run={() => api.cancelShift({ params: { id } })}
      />
    </Row>
  );
}

export function ShiftsPage(): React.JSX.Element {
  const { api, agency, shifts, applications, forms, leadId, nameOf, readAt } =
    useAgencyState();
  const ahead = shifts.filter(
    shift => shift.status !== 'cancelled' && !hasEnded(shift, readAt),
  );
  const bookings = applications.filter(({ status }) => status === 'booked');

  const publishIn = (days: number) => () =>
    api.publishShift({
      body: {
        ...JOBS.conference.terms,
        ...timesOn(
          addDays(dayOf(readAt, agency.timezone), days),
          JOBS.conference,
          agency.timezone,
        ),
        spots: 1,
        formIds: forms.map(({ id }) => id),
      },
    });
  const row = (shift: Shift): React.JSX.Element => (
    <ShiftRow
      key={shift.id}
      shift={shift}
      crew={bookings
        .filter(({ shiftId }) => shiftId === shift.id)
        .map(({ talentId }) => nameOf(talentId))}
    />
  );

  return (
    <>
      <Group title="Publish a shift">
        <Row
          title="Open for check-in now"
          facts={[
            `It fits round ${nameOf(leadId)}’s bookings, or ends those in its way.`,
          ]}
        >
          <Action
            primary
            label="Publish for now"
            done="Published."
            run={() => publishForNow(api, leadId)}
          />
        </Row>
        <Row title="One spot, with forms">
          <Action
            label="Tomorrow"
            done="Published for tomorrow."
            run={publishIn(1)}
          />
          <Action
            label="In a week"
            done="Published for next week."
            run={publishIn(7)}
          />
        </Row>
      </Group>
      <Group title="With people booked" empty="Nobody is booked yet.">
        {ahead.filter(shift => shift.filled > 0).map(row)}
      </Group>
      <Group title="With nobody yet" empty="Every shift has somebody.">
        {ahead.filter(shift => shift.filled === 0).map(row)}
      </Group>
    </>
  );
}
