import { useParams } from '@tanstack/react-router';
import { fullName } from '../../lib/format';
import { RouteDrawer } from '../overlays/RouteDrawer';
import { ShiftLine } from '../reviews/ShiftLine';
import { useEvidence } from './evidence';
import { useT } from './locale';
import { TimesheetDecision } from './TimesheetDecision';
import { TimesheetStatus } from './TimesheetStatus';

/** The component of any child route whose path has `$shiftId` and `$talentId`. */
export function TimesheetDrawer(): React.JSX.Element {
  const t = useT();
  const { talentId = '', shiftId = '' } = useParams({ strict: false });
  const { person, shift, timesheet } =
    useEvidence(talentId, shiftId).data ?? {};
  return (
    <RouteDrawer
      size="wide"
      title={person ? fullName(person) : t('common.pages.timesheets')}
      subtitle={shift && <ShiftLine shift={shift} />}
      actions={timesheet && <TimesheetStatus timesheet={timesheet} />}
    >
      <TimesheetDecision talentId={talentId} shiftId={shiftId} />
    </RouteDrawer>
  );
}
