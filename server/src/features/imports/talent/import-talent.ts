import { randomUUID } from 'node:crypto';
import { mapInSlices } from '../../../platform/slices';
import { changesTo, valuesBefore } from '../changes';
import { calendarOf } from '../date-order';
import { loadDirectory } from '../directory';
import { type Importer, isTrial, outcomeOf, type Run } from '../job';
import { hasField, readRows, reportMissing } from '../rows';
import { changesOf } from './details';
import {
  type Expiries,
  type ExpiryColumn,
  expiryColumnsOf,
  loadExpiries,
} from './expiries';
import { type Match, matchPeople, NAME } from './match-people';
import { expiry, talentReaders, type TalentValues } from './readers';
import { type PlannedPerson, savePeople } from './save-people';

function plan(
  run: Run,
  { source, values, details, stored }: Match,
  columns: readonly ExpiryColumn[],
  checked: Expiries = {},
): PlannedPerson {
  const { update, rehire } = run.options;
  const changes = stored
    ? changesOf(stored, details, values)
    : changesTo({}, details);
  const expiries: Expiries = changesTo(
    checked,
    Object.fromEntries(columns.map(({ field }) => [field, values[field]])),
  );
  const hasLeft = stored?.status === 'deactivated' && !values.status;
  if (hasLeft && !rehire) {
    run.findings.warn({ code: 'deactivated' }, source);
  }
  if (values.fullName?.isGuess && changes.lastName && !values.lastName) {
    run.findings.warn({ code: 'name_divided' }, source);
  }

  const isRehired = hasLeft && rehire;
  const isApplied = !stored || update || isRehired;
  const shown = {
    ...changes,
    ...expiries,
    ...(isRehired && { status: 'invited' }),
  };
  const { id = randomUUID(), ...profile } = stored ?? {};
  return {
    id,
    place: source,
    outcome: isRehired ? 'updated' : outcomeOf(run, Boolean(stored), shown),
    describe: () => ({ ...profile, ...shown }),
    before: stored ? valuesBefore({ ...stored, ...checked }, shown) : {},
    changes: isApplied ? changes : {},
    expiries: isApplied ? expiries : {},
    isRehired,
  };
}

export const importTalent: Importer = async run => {
  if (!run.options.update || !hasField(run, 'email', 'payrollRef')) {
    reportMissing(run, NAME);
    reportMissing(run, ['email']);
  }
  const calendar = await calendarOf(run);
  const columns = expiryColumnsOf(run);
  const rows = await readRows<TalentValues>(run, {
    ...talentReaders(run, calendar),
    ...Object.fromEntries(
      columns.map(({ field }) => [
        field,
        (cell: string) => expiry(cell, calendar),
      ]),
    ),
  });

  return async tx => {
    const directory = await loadDirectory(tx, run.caller.agency.id);
    const checked = await loadExpiries(tx, run, columns);
    const entries = await mapInSlices(
      await matchPeople(run, directory, rows),
      match => plan(run, match, columns, checked.get(match.stored?.id ?? '')),
    );
    const used = columns.filter(({ field }) =>
      entries.some(({ expiries }) => field in expiries),
    );
    const joining = entries.filter(
      each => each.outcome === 'added' || each.isRehired,
    );
    return {
      entries,
      invited: run.options.inviteLater ? 0 : joining.length,
      invitations: isTrial(run) ? [] : await savePeople(tx, run, entries, used),
      newQualifications: used
        .filter(({ isNew }) => isNew)
        .map(({ name }) => name),
    };
  };
};
