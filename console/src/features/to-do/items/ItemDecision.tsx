import type { ToDo } from '@callmark/contract';
import { Text } from '@mantine/core';
import { DocumentReview } from '../../../components/reviews/DocumentReview';
import { ExpenseReview } from '../../../components/reviews/ExpenseReview';
import { ShiftLine } from '../../../components/reviews/ShiftLine';
import { TimeOffReview } from '../../../components/reviews/TimeOffReview';
import { TimesheetDecision } from '../../../components/timesheets/TimesheetDecision';
import { fullName } from '../../../lib/format';
import { Applicant } from './Applicant';
import { DeletionRequest } from './DeletionRequest';
import { DropOut } from './DropOut';
import { FailingBooking } from './FailingBooking';
import { UnfilledShift } from './UnfilledShift';

/** An item's evidence, over the buttons that decide it. */
export function ItemDecision({ item }: { item: ToDo }): React.JSX.Element {
  if (item.kind === 'unfilled_shift') {
    return <UnfilledShift {...item} />;
  }
  const name = fullName(item.person);
  switch (item.kind) {
    case 'drop_out':
      return <DropOut {...item} />;
    case 'failing_booking':
      return <FailingBooking {...item} />;
    case 'application':
      return <Applicant {...item} />;
    case 'hours_query':
    case 'held_timesheet':
      return (
        <>
          <Text size="sm">
            <ShiftLine shift={item.shift} />
          </Text>
          <TimesheetDecision
            talentId={item.person.id}
            shiftId={item.shift.id}
          />
        </>
      );
    case 'expense':
      return (
        <ExpenseReview
          expense={item.expense}
          similar={item.similar}
          name={name}
          shift={item.shift && <ShiftLine shift={item.shift} />}
        />
      );
    case 'document':
      return <DocumentReview document={item.document} name={name} />;
    case 'time_off':
      return (
        <TimeOffReview
          timeOff={item.timeOff}
          booked={item.booked}
          name={name}
        />
      );
    case 'deletion_request':
      return <DeletionRequest {...item} />;
  }
}
