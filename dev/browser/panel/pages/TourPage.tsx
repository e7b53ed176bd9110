import { isActive, type Shift, whyNotCheckIn } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import { JOBS } from '../../../sample/jobs';
import { LEAD, PASSWORD } from '../../../sample/people';
import { publishForNow } from '../../../sample/shift-now';
import { changeWorld, useWorld } from '../../world';
import { type AgencyState, useAgencyState } from '../agency-state';
import { Action, type ActionProps } from '../parts/Action';
import { ConsoleLink } from '../parts/ConsoleLink';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { signInOnPhone } from '../phone-window';

interface Step {
  title: string;
  fact: string;
  done: boolean;
  action?: ActionProps;
}

const { title: TOUR_SHIFT } = JOBS.setUp.terms;

function tourShift({ shifts, agency, readAt }: AgencyState): Shift | undefined {
  return shifts.findLast(
    shift =>
      shift.title === TOUR_SHIFT &&
      shift.status !== 'cancelled' &&
      !whyNotCheckIn({ shift, agency, booked: true }, readAt),
  );
}

/** Each step is ticked by what the agency's API and the phone really hold. */
function useSteps(): Step[] {
  const agencyState = useAgencyState();
  const { signal, vault } = useWorld();
  const { api, format, leadId } = agencyState;
  const shift = tourShift(agencyState);
  const isOurs = (record: { shiftId: string; talentId: string }): boolean =>
    record.shiftId === shift?.id && record.talentId === leadId;
  const application = agencyState.leadsApplications
    .filter(isActive)
    .find(isOurs);
  const record = agencyState.leadsAttendance.find(isOurs);

  return [
    {
      title: 'Sign in',
      fact: `${LEAD.email}\n${PASSWORD}`,
      done: vault !== null,
      action: {
        label: `Sign in as ${LEAD.firstName}`,
        run: () => signInOnPhone(LEAD.email, PASSWORD),
      },
    },
    {
      title: 'Apply for a shift',
      fact: shift
        ? `In the app’s Open tab, apply for “${TOUR_SHIFT}”.`
        : 'First the agency needs one that starts soon.',
      done: application !== undefined,
      action: shift
        ? undefined
        : {
            label: 'Publish',
            run: () => publishForNow(api, leadId),
            done: 'Published.',
          },
    },
    {
      title: 'Get booked',
      fact: 'You are the agency too. The phone hears at once.',
      done: application?.status === 'booked',
      action: application && {
        label: `Book ${LEAD.firstName}`,
        run: () => api.book({ params: application }),
      },
    },
    {
      title: 'Lose the signal',
      fact: 'The staff entrance is in a basement.',
      done: signal !== 'online' || record !== undefined,
      action: {
        label: 'Go offline',
        run: () => changeWorld({ signal: 'offline' }),
      },
    },
    {
      title: 'Check in, then reconnect',
      fact: record
        ? `The agency has it, timed ${format.time(record.checkInAt)}.`
        : 'Tap the green In button and take the photo. It waits on the phone.',
      done: record !== undefined,
      action:
        signal === 'online'
          ? undefined
          : {
              label: 'Reconnect',
              run: () => changeWorld({ signal: 'online' }),
            },
    },
    {
      title: 'Check out',
      fact: record?.checkOutAt
        ? `Out at ${format.time(record.checkOutAt)}.`
        : 'Tap Check out at the foot of the shift.',
      done: Boolean(record?.checkOutAt),
    },
  ];
}

export function TourPage(): React.JSX.Element {
  const { api, leadId } = useAgencyState();
  const steps = useSteps();
  const next = steps.findIndex(({ done }) => !done);
  return (
    <>
      {' '}
      <Group
        title="A shift in two minutes"
        hint="The phone runs the real app against the real server. This panel plays the agency and the world around it."
      >
        {steps.map(({ title, fact, done, action }, index) => (
          <Row
            key={title}
            title={title}
            facts={[fact]}
            leading={
              <span
                className="step"
                data-next={index === next}
                data-tone={done ? 'accent' : 'muted'}
              >
                {done ? (
                  <Check
                    size={14}
                    strokeWidth={3}
                    role="img"
                    aria-label="Done"
                  />
                ) : (
                  index + 1
                )}
              </span>
            }
          >
            {action && !done && <Action primary={index === next} {...action} />}
          </Row>
        ))}
      </Group>
      <Group title="Then">
        <Row
          title="See it from the office"
          facts={['The console’s Live page has the check-in and its photo.']}
        >
          <ConsoleLink as="owner" page="live">
            Open the console
          </ConsoleLink>
        </Row>
        {next < 0 && (
          <Row
            title="Go round again"
            facts={[
              'A new shift starts soon, and ends any that is in its way.',
            ]}
          >
            <Action label="Publish" run={() => publishForNow(api, leadId)} />
          </Row>
        )}
      </Group>
    </>
  );
}
