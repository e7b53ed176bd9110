import { isDeepStrictEqual } from 'node:util';
import {
  type Application,
  changesBetween,
  hasEnded,
  needsAcceptance,
  type NotificationDetails,
  type Shift,
} from '@callmark/contract';
import { updateRows } from '../../platform/db/insert-rows';
import { addNotice, type LockedRoster } from '../applications/locked-roster';
import { applications } from '../applications/tables';
import { termsOf } from '../shifts/terms';
import type { Revision } from './edit-limits';

/** An active application, and the edit to its shift. */
interface Affected extends Revision {
  application: Application;
}

type Part = Extract<
  NotificationDetails,
  { kind: 'shift_updated' }
>['parts'][number];

/** What booked people are told of, though it is not among the terms. */
const PARTS: [Part, (shift: Shift) => unknown][] = [
  ['title', shift => shift.title],
  ['brief', shift => shift.brief],
  ['contact', shift => [shift.contactName, shift.contactPhone]],
  ['group', shift => shift.whatsappLink],
  ['forms', shift => new Set(shift.formIds)],
];

/** An edit that goes back to what the person agreed to leaves them nothing to accept. */
function withAgreedTerms(affected: Affected): Affected {
  const { application, before, after } = affected;
  const agreed = application.agreedTerms ?? termsOf(before);
  const edits = needsAcceptance(agreed, after)
    ? { agreedTerms: agreed, confirmedAt: null }
    : { agreedTerms: null };
  return { ...affected, application: { ...application, ...edits } };
}

/** Stores what each person had agreed to, where their shift now differs, and clears those confirmations. */
export async function keepAgreedTerms(
  { tx }: LockedRoster,
  affected: readonly Affected[],
): Promise<Affected[]> {
  const kept = affected.map(withAgreedTerms);
  const rows = kept
    .map(({ application }) => application)
    .filter((each, at) => !isDeepStrictEqual(each, affected[at]?.application))
    .map(({ id, agreedTerms, confirmedAt }) => ({
      id,
      agreedTerms,
      confirmedAt,
    }));
  if (rows.length > 0) {
    await tx.execute(updateRows(applications, rows));
  }
  return kept;
}

/** New terms reach applicants too, unless the shift was over and still is. */
export function tellOfEdit(
  roster: LockedRoster,
  { application, before, after }: Affected,
): void {
  const booked = application.status === 'booked';
  const over = [before, after].every(shift => hasEnded(shift, roster.now));
  if (changesBetween(before, after).length > 0 && (booked || !over)) {
    addNotice(roster, application, {
      kind: 'shift_changed',
      shift: termsOf(after),
      before: termsOf(before),
      currency: roster.caller.agency.currency,
    });
  }
  const parts = PARTS.filter(
    ([, valueOf]) => !isDeepStrictEqual(valueOf(before), valueOf(after)),
  ).map(([part]) => part);
  if (booked && parts.length > 0) {
    addNotice(roster, application, {
      kind: 'shift_updated',
      shift: termsOf(after),
      parts,
    });
  }
}
