import { dayOf, isActive, type Shift, toIso } from '@callmark/contract';
import { jpeg } from '../../server/test/actors';
import type { KeptFile } from '../../src/device/files';
import { selectShownAttendanceByShift } from '../../src/redux/selectors/attendance';
import { selectOutbox } from '../../src/redux/selectors/outbox';
import { selectShownResponsesByForm } from '../../src/redux/selectors/pending';
import {
  selectApplications,
  selectExpenses,
  selectNotificationsById,
  selectShiftsById,
} from '../../src/redux/selectors/records';
import { selectUnlockEnabled } from '../../src/redux/selectors/session';
import { formKey, type OutboxKind } from '../../src/redux/types/outbox';
import type { Services } from '../../src/services/services';
import type { MemoryPhone } from '../memory-device';
import type { Scenario } from './scenario';
import type { World } from './world';

export const MAX_STEPS = 20;
/** The server refuses an expense of this date. */
export const FUTURE_DAY = '2199-01-01';

/** The server may encode a photo afresh, so each is known by its width. */
export const widthOf = (serial: number) => 8 + serial;
const PHOTOS = Promise.all(
  Array.from({ length: MAX_STEPS }, (_, serial) => jpeg(widthOf(serial), 8)),
);

/** Something that the person asked the app to save, and what they were told. */
export interface Act {
  kind: OutboxKind;
  serial: number;
  /** Written into the record's free text, to find it by something other than its id. */
  tag: string;
  /** When it was handed to the outbox. */
  at?: string;
  /** The entry's id, once the app has said that it is saved. */
  savedAs?: string;
  /** The id of an entry that was shown as refused, which this replaces. */
  mends?: string;
  deletion?: 'asked' | 'done';
}

/** What the person would say that they did. */
export interface Memory {
  acts: Act[];
  /** The open shift, as it was shown each time that they applied or accepted. */
  agreed: Shift[];
}

/** What the person can do, going only by what the app shows them. */
export function possibleActions(
  { clock, dice, tell }: World,
  { shift, openShift, form }: Scenario,
  {
    phone,
    services,
    acts,
    agreed,
  }: Memory & { phone: MemoryPhone; services: Services },
) {
  const { outbox, store } = services;
  const state = store.getState();
  const shiftId = shift.id;
  const which = { formId: form.id, shiftId };
  const fix = { lat: 51.5, lng: -0.12, accuracyM: 10, mocked: false };
  const attendance = selectShownAttendanceByShift(state)[shiftId];
  const [firstExpense] = selectExpenses(state)
    .filter(each => each.status === 'submitted')
    .sort((a, b) => a.note.localeCompare(b.note));

  async function save(
    kind: OutboxKind,
    enqueue: (tag: string, file: KeptFile) => Promise<string>,
    mends?: string,
  ) {
    const act: Act = {
      kind,
      mends,
      serial: acts.length,
      tag: `act ${acts.length}`,
    };
    acts.push(act);
    const photo = phone.temporaryFile((await PHOTOS)[act.serial]);
    const file = await services.device.files.keep(photo);
    if (kind === 'form') {
      await services.drafts.save({ ...which, answers: { photo: file } });
    }
    act.at = toIso(clock.now());
    act.savedAs = await enqueue(act.tag, file);
    const where = phone.storageFull ? ' on a full phone' : '';
    tell(`${act.tag}, a ${kind}, is saved as ${act.savedAs}${where}`);
  }

  const addExpense = (date: string, mends?: string) =>
    save(
      'expense',
      (note, receipt) =>
        outbox.addExpense(
          { category: 'travel', amount: '12.50', date, note, receipt },
          mends,
        ),
      mends,
    );
  const today = dayOf(shift.updatedAt, 'Europe/London');

  const work = {
    clock: () => {
      if (!attendance) {
        return save('check_in', (note, photo) =>
          outbox.checkIn({ shiftId, fix, note, photo }),
        );
      }
      return (
        !attendance.checkOutAt &&
        save('check_out', (note, photo) =>
          outbox.checkOut({ shiftId, fix, note, photo }),
        )
      );
    },
    fillForm() {
      const shown = selectShownResponsesByForm(state)[formKey(which)];
      return (
        (!shown || shown.entry?.refusal) &&
        save(
          'form',
          (tag, photo) =>
            outbox.submitForm({ ...which, answers: { tag, photo } }),
          shown?.id,
        )
      );
    },
    addExpense() {
      const refused = selectOutbox(state).find(
        each => each.kind === 'expense' && each.refusal,
      );
      return addExpense(dice.chance(0.15) ? FUTURE_DAY : today, refused?.id);
    },
    addDocument: () =>
      save('document', (label, file) =>
        outbox.addDocument({ type: 'id', label, file }),
      ),
    async applyOrAnswer() {
      const shown = selectShiftsById(state)[openShift.id];
      const application = selectApplications(state).find(
        each => each.shiftId === openShift.id && isActive(each),
      );
      if (application && !application.agreedTerms) {
        await services.bookings.withdraw(application.id);
      } else if (shown) {
        agreed.push(shown);
        await (application
          ? services.bookings.accept(application.id, shown)
          : services.bookings.apply(shown));
      }
    },
  };

  const errands = {
    editExpense: () =>
      firstExpense &&
      services.expenses.edit(firstExpense.id, {
        amount: `${1 + dice.below(99)}`,
      }),
    async deleteExpense() {
      const act = acts.find(each => each.tag === firstExpense?.note);
      if (act && firstExpense) {
        act.deletion ??= 'asked';
        await services.expenses.delete(firstExpense.id);
        act.deletion = 'done';
      }
    },
    toggleLock: () => services.unlock.setEnabled(!selectUnlockEnabled(state)),
    readInbox: () =>
      services.inbox.markRead(Object.keys(selectNotificationsById(state))),
    pullToRefresh: services.sync.refresh,
    tapRetry: outbox.retryAll,
    signOut: services.session.signOut,
  };

  return { work, errands };
}
