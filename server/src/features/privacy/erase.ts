import type { agencyEndpoints, ListName, ReplyOf } from '@callmark/contract';
import { eq, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { dropJobsOf, queue, type Task } from '../../platform/jobs/queue';
import { tombstones } from '../../platform/lists/tables';
import {
  deleteExpiredRateLimits,
  LIMIT_WINDOW_MS,
} from '../accounts/rate-limits';
import { applications } from '../applications/tables';
import { attendance, refusedAttendance } from '../attendance/tables';
import { audit } from '../audit/audit';
import { auditEntries } from '../audit/tables';
import { availability } from '../availability/tables';
import { documents } from '../documents/tables';
import { expenses } from '../expenses/tables';
import { formResponses } from '../forms/tables';
import { hoursQueries } from '../hours-queries/tables';
import { removeFilesOf } from '../media/removal';
import { deactivate } from '../membership/access';
import { notifications } from '../notifications/tables';
import { offers } from '../offers/tables';
import { lockPayroll } from '../payments/add-payments';
import { paymentLines, payments } from '../payments/tables';
import { qualificationChecks } from '../qualifications/tables';
import { updateProfile } from '../talent/profiles';
import { timeOff } from '../time-off/tables';
import { settlementOf } from './settlement';

/** The table of each list whose rows an erasure deletes, or null where they stay. */
const ERASED_LISTS = {
  shifts: null,
  forms: null,
  payments: null,
  qualifications: null,
  payRules: null,
  timesheets: null,
  adjustments: null,
  offers,
  qualificationChecks,
  applications,
  attendance,
  availability,
  documents,
  expenses,
  formResponses,
  hoursQueries,
  notifications,
  timeOff,
} satisfies Record<ListName, PgTable | null>;

const ERASED_TABLES = [
  ...Object.values(ERASED_LISTS).filter(table => table !== null),
  refusedAttendance,
];

/** The row stays, so that payments have an owner. */
const NAMELESS = {
  status: 'erased',
  firstName: '',
  lastName: '',
  email: '',
  phone: '',
  dateOfBirth: null,
  addressLine: '',
  postcode: '',
  bankLast4: '',
  language: 'en',
  passwordHash: null,
  deletionRequestedAt: null,
} as const;

const ERASED = 'talent.erased';
const NOBODY = '00000000-0000-0000-0000-000000000000';

async function deleteRecords(tx: Database, talentId: string): Promise<void> {
  for (const table of ERASED_TABLES) {
    await tx.delete(table).where(eq(table.talentId, talentId));
  }
  // The agency's console still needs each bare id, to delete its own copy.
  await tx
    .update(tombstones)
    .set({ talentId: NOBODY })
    .where(eq(tombstones.talentId, talentId));
}

async function blankFreeText(tx: Database, talentId: string): Promise<void> {
  const theirs = await tx
    .update(payments)
    .set({ updatedAt: NOW })
    .where(eq(payments.talentId, talentId))
    .returning({ id: payments.id });
  await tx
    .update(paymentLines)
    .set({ description: '' })
    .where(
      inArray(
        paymentLines.paymentId,
        theirs.map(({ id }) => id),
      ),
    );
  await tx
    .update(auditEntries)
    .set({ changes: {} })
    .where(eq(auditEntries.talentId, talentId));
}

/** Asking again changes nothing, and gets the same answer. */
export function erase(
  { db, settings }: Context,
  caller: AgencyCaller,
  talentId: string,
): Promise<ReplyOf<typeof agencyEndpoints.eraseTalent>> {
  return db.transaction(async tx => {
    await lockPayroll(tx, caller.agency);
    const before = await deactivate(tx, caller, talentId);
    if (before.status === 'erased') {
      return {
        ...before,
        settlement: await settlementOf(tx, caller.agency, talentId),
      };
    }
    const settlement = await settlementOf(tx, caller.agency, talentId);
    const profile = await updateProfile(tx, talentId, NAMELESS);
    await deleteRecords(tx, talentId);
    await blankFreeText(tx, talentId);
    await audit(tx, caller, [
      {
        action: ERASED,
        recordId: talentId,
        talentId,
        before,
        after: { status: profile.status, settlement },
      },
    ]);
    await dropJobsOf(tx, talentId);
    await queue(tx, finishErasure, [
      { personId: talentId, payload: { talentId }, delayMs: LIMIT_WINDOW_MS },
    ]);
    await removeFilesOf(tx, settings.MEDIA_DIR, talentId);
    return { ...profile, settlement };
  });
}

/**
 * Removes what a request under way wrote after the erasure, and the counts of
 * wrong passwords. Those run out first, since they guard other agencies' accounts too.
 */
export const finishErasure: Task<{ talentId: string }> = {
  name: 'finish_erasure',
  run: ({ db, settings }, { talentId }) =>
    db.transaction(async tx => {
      await deleteRecords(tx, talentId);
      await deleteExpiredRateLimits(tx);
      await removeFilesOf(tx, settings.MEDIA_DIR, talentId);
    }),
};
