import { useParams } from '@tanstack/react-router';
import { fullName, useFormat } from '../../lib/format';
import { TextLink } from '../display/links';
import { RouteDrawer } from '../overlays/RouteDrawer';
import { useEvidence } from './evidence';
import { useT } from './locale';
import { TimesheetDecision } from './TimesheetDecision';
import { TimesheetStatus } from './TimesheetStatus';

/** The component of any child route whose path has `$shiftId` and `$talentId`. */
export function TimesheetDrawer(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { talentId = '', shiftId = '' } = useParams({ strict: false });
  const { person, shift, timesheet } =
    useEvidence(talentId, shiftId).data ?? {};
  return (
    <RouteDrawer
      size="wide"
      title={person ? fullName(person) : t('common.pages.timesheets')}
      subtitle={
        shift && (
          <>
            <TextLink
              to="/shifts/$id"
              params={{ id: shift.id }}
              c="inherit"
              underline="always"
            >
              {shift.title}
            </TextLink>
            {` · ${shift.role} · ${format.date(shift.callTime)}`}
          </>
        )
      }
      actions={timesheet && <TimesheetStatus timesheet={timesheet} />}
    >
      <TimesheetDecision talentId={talentId} shiftId={shiftId} />
    </RouteDrawer>
  );
}
