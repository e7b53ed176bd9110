import type { InvitationCode, NewTalent } from '@callmark/contract';
import { batchesOf } from '../../../platform/db/batches';
import type { Database } from '../../../platform/db/database';
import { Refusal } from '../../../platform/refusal';
import { editPeople, reinvitePeople } from '../../membership/access';
import { addPeople } from '../../membership/invitations';
import { codesOf } from '../../membership/waiting-invitations';
import { recordChecks } from '../../qualifications/checks';
import { createQualification } from '../../qualifications/qualifications';
import { lockPeople } from '../../talent/lock';
import { talent } from '../../talent/tables';
import { type Entry, type Run, WRITE_BATCH } from '../job';
import { noteGrowth } from '../statistics';
import type { Details } from './details';
import type { Expiries, ExpiryColumn } from './expiries';

export interface PlannedPerson extends Entry {
  id: string;
  /** What to write: for someone new, all their details. */
  changes: Details;
  expiries: Expiries;
  isRehired: boolean;
}

async function saveBatch(
  tx: Database,
  { caller, options, delivery: usual }: Run,
  batch: readonly PlannedPerson[],
  columns: readonly ExpiryColumn[],
): Promise<InvitationCode[]> {
  const delivery = options.inviteLater ? 'later' : usual;
  const edits = batch.filter(
    ({ outcome, changes }) =>
      outcome === 'updated' && Object.keys(changes).length > 0,
  );
  await editPeople(tx, caller, edits, usual);

  const fresh = batch
    .filter(({ outcome }) => outcome === 'added')
    .map(({ id, changes }) => ({ id, lastName: '', ...changes }) as NewTalent);
  const codes = await addPeople(tx, caller.agency.id, fresh, delivery).catch(
    error => {
      // A colleague has taken an email or a payroll reference since the file was checked.
      throw error instanceof Refusal ? new Refusal('changed') : error;
    },
  );
  const rehired = batch.filter(each => each.isRehired).map(({ id }) => id);
  codes.push(...codesOf(await reinvitePeople(tx, caller, rehired, delivery)));

  await recordChecks(
    tx,
    caller,
    batch.flatMap(({ id: talentId, expiries }) =>
      columns.flatMap(({ field, id: qualificationId }) => {
        const expiresOn = expiries[field];
        return expiresOn === undefined
          ? []
          : [{ talentId, qualificationId, expiresOn }];
      }),
    ),
  );
  return codes;
}

/** Answers with the codes that the agency must hand on: none when they are mailed. */
export async function savePeople(
  tx: Database,
  run: Run,
  people: readonly PlannedPerson[],
  columns: readonly ExpiryColumn[],
): Promise<InvitationCode[]> {
  const { caller } = run;
  const updated = people.filter(({ outcome }) => outcome === 'updated');
  const due = people.filter(
    ({ outcome }) => outcome === 'added' || outcome === 'updated',
  );
  for (const { id, name } of columns.filter(({ isNew }) => isNew)) {
    await createQualification(tx, caller, {
      id,
      name,
      requiredOfEveryone: false,
    });
  }
  await lockPeople(
    tx,
    caller.agency.id,
    updated.map(({ id }) => id),
  );

  const codes: InvitationCode[] = [];
  let done = 0;
  for (const batch of batchesOf(due, WRITE_BATCH)) {
    codes.push(...(await saveBatch(tx, run, batch, columns)));
    done += batch.length;
    run.onProgress?.({ stage: 'saving', done, total: due.length });
  }
  await noteGrowth(tx, talent, due.length - updated.length);
  return codes;
}
