import { agencyEndpoints } from '@callmark/contract';
import { JOBS } from '../../../dev/sample/jobs';
import { inMinutes } from '../../../server/test/actors';
import {
  checkIn,
  fill,
  launchSignedIn,
  open,
  press,
  relaunch,
  see,
  set,
  type Step,
  type Tour,
} from '../steps';

const WEEK_MIN = 7 * 24 * 60;

const startingIn = (minutes: number) => ({
  callTime: inMinutes(minutes),
  endTime: inMinutes(minutes + 300),
});

const moveShift =
  (minutes: number): Step =>
  ({ agency, ids }) =>
    agency.call(agencyEndpoints.editShift, {
      params: { id: ids.shift },
      body: startingIn(minutes),
    });

const closeAccount: Step = ({ agency, talent }) =>
  agency.call(agencyEndpoints.deactivateTalent, { params: { id: talent.id } });

const claimFare = [
  open('ExpenseForm'),
  fill('expenses.fields.amount', '8.40'),
  press('common.file.camera'),
  ({ page, t }) =>
    page
      .getByRole('button', { name: t('common.file.remove', { label: '' }) })
      .waitFor(),
  press('common.save'),
] satisfies Step[];

/** A check-in with all that can go wrong, and then work that is refused or left unsent. */
export const atTheDoor: Tour = {
  async prepare({ agency, talent }) {
    const { shift } = await agency.addBooking(talent, {
      ...JOBS.privateView.terms,
      ...startingIn(20),
    });
    return { shift: shift.id };
  },
  scenes: {
    'position-vague': [
      set({ position: 'vague' }),
      launchSignedIn,
      checkIn,
      see('attendance.flags.accuracy'),
    ],
    'position-simulated': [
      set({ position: 'mocked' }),
      press('attendance.relocate'),
      see('attendance.flags.mock_location'),
    ],
    'position-not-found': [
      set({ position: 'no_fix' }),
      press('attendance.relocate'),
      see('attendance.position.no_fix.title'),
    ],
    'photo-taken': [
      set({ position: 'at_venue' }),
      press('common.tryAgain'),
      see('attendance.relocate'),
      press('attendance.photo.take'),
      see('attendance.photo.retake'),
    ],
    'phone-full': [
      set({ signal: 'offline', storageFull: true }),
      press('attendance.in.title'),
      see('attendance.notSaved'),
    ],
    'check-in-refused': [
      set({ storageFull: false }),
      press('attendance.in.title'),
      see('outbox.waiting'),
      moveShift(WEEK_MIN),
      set({ signal: 'online' }),
      see('attendance.refused.check_in'),
      relaunch,
      open('Shift', { id: 'shift' }),
    ],
    'shifts-need-attention': [open('Shifts'), see('outbox.pill.stuck_one')],
    'outbox-refused': [open('Outbox')],
    dismiss: [press('outbox.dismiss')],
    'checked-in': [
      press('common.delete'),
      see('outbox.empty'),
      moveShift(20),
      open('Shifts'),
      see('shifts.stages.due'),
      relaunch,
      checkIn,
      press('attendance.in.withPhoto'),
      see('attendance.receipt.received'),
    ],
    'checked-in-already': [
      open('Clock', { shiftId: 'shift', direction: 'in' }),
    ],
    'check-out-photo': [
      open('Clock', { shiftId: 'shift', direction: 'out' }),
      press('attendance.photo.add'),
      see('attendance.out.withPhoto'),
    ],
    'expenses-refused': [
      ...claimFare,
      see('expenses.statuses.submitted'),
      ...claimFare,
      press('expenses.lookalike.confirm'),
      see('outbox.refused'),
    ],
    'expense-refused': [
      ({ page }) =>
        page
          .getByRole('button', { name: /8[.,]40/ })
          .first()
          .click(),
      see('expenses.related.original'),
    ],
    'closed-with-unsent': [closeAccount, see('auth.closed.keep')],
  },
};
