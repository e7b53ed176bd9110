import { hasEnded, type Presence, PRESENCES } from '@callmark/contract';
import { Fragment, useDeferredValue } from 'react';
import { useT } from './locale';
import { countIn, type RosterShift } from './roster';
import classes from './ShiftList.module.css';

/** One shift, or the day's shifts of one event. With neither, the whole day. */
export interface Focus {
  eventId?: string;
  shiftId?: string;
}

interface ShiftListProps {
  shifts: RosterShift[];
  chosen?: Focus;
  /** An event's name can be chosen too. */
  withEvents?: boolean;
  onChoose: (focus: Focus) => void;
}

const ARRIVED: Presence[] = ['in', 'out', 'missing_check_out'];
const MISSING: Presence[] = ['late', 'missing_check_in'];
const BOOKED = PRESENCES.filter(presence => presence !== 'no_show');
/** These fill a screen. A large day's other events are drawn after it has been painted. */
const FIRST_EVENTS = 10;

export function shiftsIn(
  shifts: RosterShift[],
  { eventId, shiftId }: Focus,
): RosterShift[] {
  return shifts.filter(
    shift =>
      (!eventId || shift.eventId === eventId) &&
      (!shiftId || shift.id === shiftId),
  );
}

function Turnout({ shift }: { shift: RosterShift }): React.JSX.Element {
  const t = useT();
  const { role, times, spots, filled, counts } = shift;
  const arrived = countIn([shift], ARRIVED);
  const booked = countIn([shift], BOOKED);
  const share = (count: number): string => `${(100 * count) / spots}%`;
  const toFill = hasEnded(shift, Date.now()) ? 0 : spots - filled;
  return (
    <>
      <span className={classes.line}>
        <strong>{role}</strong> {times}
      </span>
      <span className={classes.bar}>
        <span style={{ width: share(arrived) }} />
        <span style={{ width: share(countIn([shift], MISSING)) }} />
      </span>
      <span className={classes.tally}>
        {booked > 0 && t('arrived', { arrived, booked })}
        {counts.late && (
          <b data-tone="danger">{t('lateCount', { count: counts.late })}</b>
        )}
        {toFill > 0 && (
          <b data-tone="warning">{t('toFill', { count: toFill })}</b>
        )}
      </span>
    </>
  );
}

/** The day's shifts under their events, each with how many have come. Those that are over come last. */
export function ShiftList({
  shifts,
  chosen,
  withEvents,
  onChoose,
}: ShiftListProps): React.JSX.Element {
  const drawn = useDeferredValue(Infinity, FIRST_EVENTS);
  const now = Date.now();
  const groups = new Map<string, [RosterShift, ...RosterShift[]]>();
  for (const shift of [
    ...shifts.filter(each => !hasEnded(each, now)),
    ...shifts.filter(each => hasEnded(each, now)),
  ]) {
    const key = shift.eventId ?? shift.title;
    if (!groups.get(key)?.push(shift)) {
      groups.set(key, [shift]);
    }
  }

  return (
    <div className={classes.list}>
      {[...groups].slice(0, drawn).map(([key, group]) => {
        const [{ eventId, eventName, title }] = group;
        return (
          <Fragment key={key}>
            {withEvents && eventId ? (
              <button
                type="button"
                className={classes.event}
                aria-pressed={chosen && chosen.eventId === eventId}
                onClick={() => onChoose({ eventId })}
              >
                {eventName}
              </button>
            ) : (
              <div className={classes.event}>{eventName ?? title}</div>
            )}
            {group.map(shift => (
              <button
                key={shift.id}
                type="button"
                className={classes.shift}
                aria-pressed={chosen && chosen.shiftId === shift.id}
                onClick={() => onChoose({ shiftId: shift.id })}
              >
                <Turnout shift={shift} />
              </button>
            ))}
          </Fragment>
        );
      })}
    </div>
  );
}
