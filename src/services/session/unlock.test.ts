import { endpoints, HOUR_MS, MINUTE_MS } from '@callmark/contract';
import { expect } from 'vitest';
import { checkIn, it } from '../../../test/app-fixtures';
import type { RunningApp } from '../../../test/running-app';
import { expireAccessTokens } from '../../../test/session-shortcuts';
import { selectOutbox } from '../../redux/selectors/outbox';
import { selectAttendance } from '../../redux/selectors/records';
import {
  selectSessionStatus,
  selectUnlockEnabled,
  selectUnlockNeedsPassword,
  selectUnlockOffered,
} from '../../redux/selectors/session';

async function enable(app: RunningApp) {
  app.phone.biometry = 'face';
  await app.unlock.setEnabled(true);
}

async function launchLocked(app: RunningApp) {
  await enable(app);
  await app.relaunch();
}

it.for([
  ['face', true],
  [null, false],
] as const)(
  'after sign-in with biometry %s, the offer is %s',
  async ([biometry, offered], { newApp, talent }) => {
    newApp.phone.biometry = biometry;
    await newApp.signIn(talent);
    expect(newApp.select(selectUnlockOffered)).toBe(offered);

    newApp.unlock.declineOffer();
    expect(newApp.select(selectUnlockOffered)).toBe(false);
    expect(newApp.select(selectUnlockEnabled)).toBe(false);
  },
);

it('locks on launch, and unlocks with no network', async ({ app }) => {
  await app.setOnline(false);
  await launchLocked(app);
  expect(app.select(selectSessionStatus)).toBe('locked');

  expect(await app.unlock.prompt()).toBe('unlocked');
  expect(app.select(selectSessionStatus)).toBe('signed_in');
});

it('holds a check-in made offline through a locked launch, and sends it once unlocked', async ({
  app,
  server,
  talent,
  shift,
}) => {
  await app.setOnline(false);
  await launchLocked(app);
  await app.unlock.prompt();
  await checkIn(app, shift);
  await app.relaunch(() => expireAccessTokens(server, talent.id));
  await app.setOnline(true);
  expect(app.select(selectOutbox)).toHaveLength(1);

  await app.unlock.prompt();
  await app.idle();
  expect(app.select(selectOutbox)).toEqual([]);
  expect(app.select(selectAttendance)).toMatchObject([{ shiftId: shift.id }]);
});

it.for([
  ['cancelled', ['use_password']],
  ['locked_out', ['use_password']],
  ['failed', ['try_again', 'try_again', 'use_password']],
] as const)(
  'falls back to the password when %s, and still offers the prompt',
  async ([answer, outcomes], { app }) => {
    await launchLocked(app);
    app.phone.promptAnswer = answer;
    for (const outcome of outcomes) {
      expect(app.select(selectUnlockNeedsPassword)).toBe(false);
      expect(await app.unlock.prompt()).toBe(outcome);
    }
    expect(app.select(selectUnlockNeedsPassword)).toBe(true);
    expect(app.select(selectSessionStatus)).toBe('locked');

    app.phone.promptAnswer = 'pass';
    expect(await app.unlock.prompt()).toBe('unlocked');
  },
);

it('stays on after the password is used instead', async ({ app, talent }) => {
  await launchLocked(app);
  await app.signIn(talent);
  expect(app.select(selectSessionStatus)).toBe('signed_in');
  expect(app.select(selectUnlockOffered)).toBe(false);
  expect(app.phone.vault?.gated).toBe(true);
});

it('ends the session that the password replaces, whose tokens it could not read', async ({
  app,
  server,
  talent,
}) => {
  await enable(app);
  await app.idle();
  const { refreshToken } = app.phone.vault.tokens;
  await app.relaunch();
  await app.signIn(talent);
  await expect(
    server.guest.call(endpoints.refresh, { body: { refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
  expect(app.phone.prompts).toBe(0);
});

it('stays on through a lockout that hides the enrolment', async ({
  app,
  talent,
}) => {
  await launchLocked(app);
  app.phone.biometry = null;
  await app.signIn(talent);
  await app.relaunch();
  expect(app.select(selectSessionStatus)).toBe('locked');
  expect(app.phone.vault.gated).toBe(true);
});

it('goes off once the enrolment has gone, and is offered when one returns', async ({
  app,
  talent,
}) => {
  await launchLocked(app);
  app.phone.biometry = null;
  const { save } = app.device.vault;
  app.device.vault.save = (tokens, options) =>
    options.gated
      ? Promise.reject(new Error('None enrolled'))
      : save(tokens, options);
  await app.signIn(talent);
  expect(app.select(selectUnlockEnabled)).toBe(false);
  expect(app.select(selectUnlockOffered)).toBe(false);
  expect(app.phone.vault.gated).toBe(false);

  app.phone.biometry = 'face';
  app.phone.moveTo('foreground');
  await app.idle();
  expect(app.select(selectUnlockOffered)).toBe(true);
});

it("gives somebody else who signs in at the lock nothing of the owner's", async ({
  app,
  agency,
  talent,
  shift,
}) => {
  await app.setOnline(false);
  await checkIn(app, shift);
  await launchLocked(app);
  await app.setOnline(true);
  await app.signIn(await agency.addTalent());

  expect(JSON.stringify(app.store.getState())).not.toContain(talent.id);
  expect(app.select(selectOutbox)).toEqual([]);
  expect(app.select(selectUnlockEnabled)).toBe(false);
});

it.for([
  [5 * MINUTE_MS - 1, 'signed_in'],
  [5 * MINUTE_MS, 'locked'],
  [-HOUR_MS, 'locked'],
] as const)(
  'after %i ms in the background, is %s',
  async ([awayMs, status], { app }) => {
    await enable(app);
    app.phone.moveTo('background');
    app.clock.jump(awayMs);
    app.phone.moveTo('foreground');
    expect(app.select(selectSessionStatus)).toBe(status);
  },
);

it('never locks once it is switched off', async ({ app }) => {
  await enable(app);
  await app.unlock.setEnabled(false);
  await app.relaunch();
  app.phone.moveTo('background');
  app.clock.jump(HOUR_MS);
  app.phone.moveTo('foreground');
  expect(app.select(selectSessionStatus)).toBe('signed_in');
  expect(app.phone.prompts).toBe(0);
});

it('rotates tokens without a prompt, and keeps them gated', async ({
  app,
  server,
  talent,
}) => {
  await enable(app);
  await expireAccessTokens(server, talent.id);
  await app.sync.refresh();
  expect(app.count('POST /auth/refresh')).toBe(1);
  expect(app.phone).toMatchObject({ prompts: 0, vault: { gated: true } });
});

it('still locks without an enrolment, and asks for a sign-in when the tokens went with it', async ({
  app,
}) => {
  await enable(app);
  await app.relaunch(() =>
    Object.assign(app.phone, { biometry: null, vault: null }),
  );
  expect(app.select(selectSessionStatus)).toBe('locked');

  expect(await app.unlock.prompt()).toBe('use_password');
  expect(app.select(selectSessionStatus)).toBe('signed_out');
});

it('ends the session on the server too when the enrolment changes while the app is open', async ({
  app,
  server,
}) => {
  await enable(app);
  const { refreshToken } = app.phone.vault.tokens;
  app.phone.vault = null;
  await app.unlock.prompt();
  await app.idle();
  await expect(
    server.guest.call(endpoints.refresh, { body: { refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
});

it('stays off, in the vault too, when the choice cannot be saved', async ({
  app,
}) => {
  app.breakStorage('setItem', 'session');
  await expect(enable(app)).rejects.toThrow('Disk full');
  expect(app.select(selectUnlockEnabled)).toBe(false);
  expect(app.phone.vault?.gated).toBe(false);
});
