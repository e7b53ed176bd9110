import { isDeepStrictEqual } from 'node:util';
import {
  type Application,
  needsAcceptance,
  newsOfEdit,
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

export function tellOfEdit(
  roster: LockedRoster,
  { application, before, after }: Affected,
): void {
  const { changes, parts } = newsOfEdit(application, before, after, roster.now);
  if (changes.length > 0) {
    addNotice(roster, application, {
      kind: 'shift_changed',
      shift: termsOf(after),
      before: termsOf(before),
      currency: roster.caller.agency.currency,
    });
  }
  if (parts.length > 0) {
    addNotice(roster, application, {
      kind: 'shift_updated',
      shift: termsOf(after),
      parts,
    });
  }
}
