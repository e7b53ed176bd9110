import assert from 'node:assert/strict';
import { MINUTE_MS } from '@callmark/contract';
import { selectOutbox } from '../../src/redux/selectors/outbox';
import { selectUnlockEnabled } from '../../src/redux/selectors/session';
import { OWNER } from './scenario';
import type { Stage } from './stage';

/** Longer than an outage and a sync's backoff together. */
const QUIET_PERIOD_MS = 2 * MINUTE_MS;
const LONGEST_BACKOFF_MS = 5 * MINUTE_MS;
/** What the system allows a background run. */
const RUN_MS = 30_000;

const waitingIn = (stage: Stage) =>
  selectOutbox(stage.state()).filter(entry => !entry.refusal);

function assertNothingWaits(stage: Stage, when: string) {
  assert.deepEqual(waitingIn(stage), [], `entries still wait ${when}`);
}

/** Unless the session has ended, background runs alone must send the work and announce new news once. */
export async function endInPocket(stage: Stage) {
  const { phone, scenario } = stage;
  async function run() {
    stage.runInBackground({ closed: true });
    await stage.pass(RUN_MS);
    return phone.shownNotifications.splice(0);
  }

  phone.setOnline(false);
  await stage.pass(QUIET_PERIOD_MS);
  stage.app().kill('before the signal returns');
  phone.setOnline(true);
  await run();
  const token = phone.backgroundTokens.get(scenario.owner.id);
  if (
    !stage.isOwners() ||
    (stage.status() === 'locked' &&
      !(await scenario.takesBackgroundToken(token)))
  ) {
    return;
  }
  assertNothingWaits(stage, 'after a background run');

  await scenario.offerNewShift();
  assert.deepEqual(
    (await run()).map(({ shiftId }) => shiftId === null),
    [selectUnlockEnabled(stage.state())],
    'an offer was not announced, or was named behind the lock',
  );
  assert.deepEqual(await run(), [], 'news was announced twice');
}

/** The app is left on the screen. The person only signs in or unlocks, and only if it asks. */
export async function endOnScreen(stage: Stage) {
  if (stage.phone.inBackground) {
    stage.phone.moveTo('foreground');
  }
  await stage.pass(QUIET_PERIOD_MS);
  if (waitingIn(stage).length > 0) {
    await stage.pass(LONGEST_BACKOFF_MS);
  }
  // Unlocking may show that the session has expired.
  for (let times = 0; times < 2; times++) {
    if (!stage.isOwners()) {
      stage.signIn(OWNER);
    } else if (stage.status() === 'locked') {
      void stage.app().services.unlock.prompt();
    }
    await stage.pass(20_000);
  }
  assertNothingWaits(stage, 'with the app open');
}
