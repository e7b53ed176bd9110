import assert from 'node:assert/strict';
import {
  type Cause,
  endpoints,
  isActive,
  LIST_NAMES,
  needsAcceptance,
  type SyncAnswer,
} from '@callmark/contract';
import sharp from 'sharp';
import { selectOutbox } from '../../src/redux/selectors/outbox';
import type { RootState } from '../../src/redux/store/store';
import { filesOf, type OutboxEntry } from '../../src/redux/types/outbox';
import { type MemoryPhone, NoRoomError } from '../memory-device';
import { type Act, FUTURE_DAY, type Memory, widthOf } from './person';
import type { Scenario } from './scenario';
import { InjectedFault, type World } from './world';

interface Trace {
  tag: unknown;
  key: unknown;
  at?: string | null;
}

/** Each act that the server holds, known by its tag. */
function tracesIn(server: SyncAnswer): Trace[] {
  return [
    ...server.attendance.items.flatMap(each => [
      { tag: each.checkInNote, key: each.checkInPhotoKey, at: each.checkInAt },
      {
        tag: each.checkOutNote,
        key: each.checkOutPhotoKey,
        at: each.checkOutAt,
      },
    ]),
    ...server.formResponses.items.map(({ answers }) => ({
      tag: answers.tag,
      key: answers.photo,
    })),
    ...server.expenses.items.map(each => ({
      tag: each.note,
      key: each.receiptKey,
    })),
    ...server.documents.items.map(each => ({
      tag: each.label,
      key: each.fileKey,
    })),
  ];
}

/** The agency's actions that can lead to each refusal. */
const REASONS: Partial<Record<Cause, RegExp>> = {
  outside_window: /moveShiftAway/,
  not_booked: /cancelShift/,
  not_checked_in: /moveShiftAway|cancelShift/,
  form_not_on_shift: /dropForm/,
};

/** No fault of the network, the database or the phone may end in a refusal. */
function isRightlyRefused(entry: OutboxEntry, story: string[]) {
  return entry.kind === 'expense'
    ? entry.date === FUTURE_DAY
    : story.some(line => REASONS[entry.refusal!.cause]?.test(line));
}

const widthIn = async (bytes?: Uint8Array | ArrayBuffer) =>
  bytes && (await sharp(bytes).metadata()).width;

/** Throws unless every promise that the app made was kept. Counts how each one ended. */
export async function checkInvariants(
  { story }: World,
  scenario: Scenario,
  {
    acts,
    agreed,
    phone,
    state,
  }: Memory & { phone: MemoryPhone; state: RootState },
) {
  const witness = scenario.witness();
  const fresh = await witness.call(endpoints.sync);
  const traces = tracesIn(fresh);
  const tracesOf = (act: Act) => traces.filter(each => each.tag === act.tag);
  const left = selectOutbox(state);
  const tally = { delivered: 0, refused: 0 };

  /** Whether the entry or record with this id carries this act. */
  const holds = (id: string | undefined, act: Act) =>
    [...left, ...fresh.expenses.items, ...fresh.formResponses.items].some(
      each => each.id === id && JSON.stringify(each).includes(`"${act.tag}"`),
    );

  /** A check-in, a check-out and a form count once, and the first wins. */
  const isRepeat = (act: Act) =>
    !['expense', 'document'].includes(act.kind) &&
    acts
      .filter(first => first.kind === act.kind && first.at! <= act.at!)
      .some(first => tracesOf(first).length > 0 || holds(act.savedAs, first));

  /** With an empty cache or after a refusal the person may act again, and the server took that instead. */
  function isOvertaken(act: Act, { refusal }: OutboxEntry) {
    const taken = acts.filter(other => tracesOf(other).length > 0);
    return refusal?.cause === 'check_out_too_early'
      ? taken.some(other => other.kind === 'check_in' && other.at! >= act.at!)
      : refusal?.cause.startsWith('already_') &&
          taken.some(other => other.kind === act.kind);
  }

  const isAccountedFor = (act: Act) =>
    act.deletion ||
    isRepeat(act) ||
    acts.slice(act.serial + 1).some(later => later.mends === act.savedAs);

  for (const act of acts) {
    const [trace, ...copies] = tracesOf(act);
    assert.equal(
      copies.length,
      0,
      `${act.tag} is on the server more than once`,
    );
    const entry = left.find(each => holds(each.id, act));
    if (trace) {
      const file = await witness.send(endpoints.getMedia, {
        params: { key: trace.key },
      });
      assert.notEqual(act.deletion, 'done', `${act.tag} outlived its deletion`);
      assert.equal(trace.at ?? act.at, act.at, `${act.tag} lost its time`);
      assert.equal(
        await widthIn(await file.arrayBuffer()),
        widthOf(act.serial),
        `${act.tag} has another's file`,
      );
      tally.delivered += 1;
    } else if (entry) {
      const [file] = filesOf(entry).map(({ name }) =>
        phone.keptFiles.get(name),
      );
      assert.equal(
        await widthIn(file),
        widthOf(act.serial),
        `${act.tag} was refused and lost its file`,
      );
      assert(
        isOvertaken(act, entry) || isRightlyRefused(entry, story),
        `${act.tag} was refused without reason: ${entry.refusal?.cause}`,
      );
      tally.refused += 1;
    } else {
      assert(!act.savedAs || isAccountedFor(act), `${act.tag} was lost`);
    }
  }

  const offered = fresh.shifts.items.find(
    ({ id }) => id === scenario.openShift.id,
  )!;
  for (const application of fresh.applications.items.filter(isActive)) {
    assert(
      application.shiftId !== offered.id ||
        agreed.some(
          shown => !needsAcceptance(shown, application.agreedTerms ?? offered),
        ),
      'held to terms that the phone never showed',
    );
  }

  for (const name of LIST_NAMES) {
    const records = fresh[name].items.map(each => [each.id, each]);
    assert.deepEqual(
      { [name]: state.cache[name] },
      { [name]: Object.fromEntries(records) },
    );
  }
  assert.deepEqual(state.cache.profile, fresh.profile);
  assert.deepEqual(state.cache.agency, fresh.agency);

  const theirs = await (
    await scenario.colleagueWitness()
  )?.call(endpoints.sync);
  assert.deepEqual(theirs ? tracesIn(theirs) : [], [], 'sent as the colleague');
  assert.deepEqual(
    phone.crashes.filter(
      error =>
        !(error instanceof InjectedFault || error instanceof NoRoomError),
    ),
    [],
  );
  return tally;
}
