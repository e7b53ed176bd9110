import {
  type Attendance,
  type FlagReason,
  MINUTE_MS,
  toMs,
  wordRefusal,
} from '@callmark/contract';
import { useState } from 'react';
import { useAgencyState } from '../agency-state';
import { Action } from '../parts/Action';
import { Attachment } from '../parts/Attachment';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { newestFirst } from '../records';
import { shiftLine } from '../requests';

const SHOWN = 12;

const FLAGS: Record<FlagReason, string> = {
  distance: 'Too far',
  accuracy: 'Vague position',
  mock_location: 'Mocked position',
  no_position: 'No position',
  clock: 'Wrong clock',
};

interface ArrivalRowProps {
  record: Attendance;
}

function ArrivalRow({ record }: ArrivalRowProps): React.JSX.Element {
  const agencyState = useAgencyState();
  const { api, format } = agencyState;
  const { id, checkInAt, checkOutAt, checkInDistanceM, reviewedHours } = record;
  const [typed, setTyped] = useState<string>();
  const hours = typed ?? reviewedHours ?? record.hours ?? '';
  const delayMin = Math.floor(
    (toMs(record.checkInReceivedAt) - toMs(checkInAt)) / MINUTE_MS,
  );
  const distance =
    checkInDistanceM === null ? '' : `, ${checkInDistanceM} m away`;
  const departure = checkOutAt
    ? `Out ${format.time(checkOutAt)} · ${record.hours} h`
    : 'No check-out';

  return (
    <Row
      leading={<Attachment mediaKey={record.checkInPhotoKey} />}
      title={agencyState.nameOf(record.talentId)}
      tags={record.flagReasons.map(reason => [FLAGS[reason], 'warning'])}
      facts={[
        shiftLine(agencyState, record.shiftId),
        `In ${format.time(checkInAt)}${distance} · ${departure}`,
        delayMin > 0 && `Reached the agency ${delayMin} min later`,
        record.checkInNote && `“${record.checkInNote}”`,
        reviewedHours && `Payable hours set to ${reviewedHours}`,
      ]}
    >
      <input
        aria-label="Payable hours"
        inputMode="decimal"
        placeholder="0.00"
        value={hours}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Action
        label="Set hours"
        done="Hours set."
        run={() => api.reviewAttendance({ params: { id }, body: { hours } })}
      />
    </Row>
  );
}

export function ArrivalsPage(): React.JSX.Element {
  const agencyState = useAgencyState();
  return (
    <>
      {agencyState.refused.length > 0 && (
        <Group title="Refused attempts">
          {newestFirst(agencyState.refused, ({ at }) => at)
            .slice(0, SHOWN)
            .map(attempt => (
              <Row
                key={attempt.id}
                leading={
                  attempt.photoKey && <Attachment mediaKey={attempt.photoKey} />
                }
                title={agencyState.nameOf(attempt.talentId)}
                tags={[
                  [
                    `${attempt.kind === 'check_in' ? 'In' : 'Out'} ${agencyState.format.time(attempt.at)}`,
                    'danger',
                  ],
                ]}
                facts={[
                  shiftLine(agencyState, attempt.shiftId),
                  wordRefusal(attempt.code, 'en').reason,
                ]}
              />
            ))}
        </Group>
      )}
      <Group title="Latest arrivals" empty="Nobody has checked in yet.">
        {newestFirst(agencyState.attendance, ({ checkInAt }) => checkInAt)
          .slice(0, SHOWN)
          .map(record => (
            <ArrivalRow key={record.id} record={record} />
          ))}
      </Group>
    </>
  );
}
