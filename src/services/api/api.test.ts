import { MINUTE_MS, wordRefusal } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { cutOff, it, losingReply, refusal } from '../../../test/app-fixtures';
import {
  expireAccessTokens,
  expireSessions,
} from '../../../test/session-shortcuts';
import {
  selectIsOnline,
  selectIsSyncing,
} from '../../redux/selectors/connection';
import {
  selectAvailability,
  selectShifts,
} from '../../redux/selectors/records';
import {
  selectEndedSession,
  selectSessionStatus,
} from '../../redux/selectors/session';
import { UnreachableError } from './errors';

const SLOT = { weekday: 1, start: '09:00', end: '17:00' };

describe('tokens', () => {
  it('shares one refresh between parallel calls', async ({
    app,
    server,
    talent,
  }) => {
    const before = app.phone.vault?.tokens;
    await expireAccessTokens(server, talent.id);
    await Promise.all(
      [1, 2, 3].map(weekday => app.availability.addSlot({ ...SLOT, weekday })),
    );

    expect(app.count('POST /auth/refresh')).toBe(1);
    expect(app.select(selectAvailability)).toHaveLength(3);
    expect(app.phone.vault?.tokens).not.toEqual(before);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async ({
    app,
    server,
    talent,
  }) => {
    await expireAccessTokens(server, talent.id);
    const release = app.holdReply('POST /availability');
    const slow = app.availability.addSlot(SLOT);
    await app.sync.refresh();
    await release();

    await expect(slow).resolves.toMatchObject(SLOT);
    expect(app.count('POST /auth/refresh')).toBe(1);
  });

  it('goes to sign-in, saying why, when the refresh is refused', async ({
    app,
    server,
    talent,
  }) => {
    await expireSessions(server, talent.id);
    await app.sync.refresh();
    await app.idle();

    expect(app.select(selectSessionStatus)).toBe('signed_out');
    expect(app.select(selectEndedSession)?.cause).toBe('expired');
    expect(app.phone.vault).toBeNull();
  });

  it('keeps the saved session good for as long as new tokens cannot be saved', async ({
    app,
    server,
    talent,
  }) => {
    app.device.vault.save = () => Promise.reject(new Error('Keystore busy'));
    for (const weekday of [1, 2, 3]) {
      await expireAccessTokens(server, talent.id);
      await app.availability.addSlot({ ...SLOT, weekday });
    }
    await app.relaunch();

    expect(app.select(selectSessionStatus)).toBe('signed_in');
    expect(app.select(selectAvailability)).toHaveLength(3);
  });

  it('is only offline when the reply to a refresh is lost', async ({
    app,
    server,
    talent,
  }) => {
    await expireAccessTokens(server, talent.id);
    const mend = app.intercept('POST /auth/refresh', losingReply);
    await app.sync.refresh();
    expect(app.select(selectSessionStatus)).toBe('signed_in');
    expect(app.select(selectIsOnline)).toBe(false);

    mend();
    await expect(app.availability.addSlot(SLOT)).resolves.toMatchObject(SLOT);
  });

  it.for([
    ['the server is in trouble', refusal('unavailable')],
    ['a portal answers 401', { status: 401, data: '<html>Log in</html>' }],
  ] as const)(
    'keeps the session when %s during a refresh',
    async ([, reply], { app, server, talent }) => {
      await expireAccessTokens(server, talent.id);
      app.intercept('POST /auth/refresh', () => reply);
      await app.sync.refresh();
      expect(app.select(selectSessionStatus)).toBe('signed_in');
    },
  );
});

it('sends its version with every request', async ({ newApp, talent }) => {
  const versions = new Set();
  newApp.intercept('*', (pass, { headers }) => {
    versions.add(headers.get('Callmark-Version'));
    return pass();
  });
  await newApp.signIn(talent);
  expect(versions).toEqual(new Set(['1.0.0']));
});

describe('answers', () => {
  it("has refusals worded in the app's language", async ({ app }) => {
    app.preferences.setLanguage('es');
    await app.availability.addSlot(SLOT);
    await expect(app.availability.addSlot(SLOT)).rejects.toMatchObject({
      status: 409,
      refusal: { reason: wordRefusal('slot_overlap', 'es').reason },
    });
  });

  it.for([
    { status: 200, data: '<html>Welcome to Venue Wi-Fi</html>' },
    { status: 200, data: '' },
    { status: 302, data: '' },
    { status: 502, data: 'Bad Gateway' },
    { status: 504, data: '{"message":"Timed out"}' },
  ])('counts $status $data as unreachable', async (reply, { app }) => {
    const slot = await app.availability.addSlot(SLOT);
    app.intercept('*', () => reply);

    await expect(app.availability.editSlot(slot.id, {})).rejects.toThrow(
      UnreachableError,
    );
    await expect(app.availability.deleteSlot(slot.id)).rejects.toThrow(
      UnreachableError,
    );
    expect(app.select(selectIsOnline)).toBe(false);
    expect(app.select(selectAvailability)).toEqual([slot]);
  });

  it('gives up on silence after 15 seconds', async ({ app }) => {
    app.intercept(
      'GET /sync',
      (_, { signal }) =>
        new Promise((_resolve, reject) =>
          signal?.addEventListener?.('abort', reject),
        ),
    );
    void app.sync.refresh();

    await app.pass(14_999);
    expect(app.select(selectIsSyncing)).toBe(true);
    await app.pass(1);
    expect(app.select(selectIsSyncing)).toBe(false);
    expect(app.select(selectIsOnline)).toBe(false);
  });
});

describe('Wi-Fi that reaches nothing', () => {
  it('recovers with no tap, having asked less and less often', async ({
    app,
    agency,
  }) => {
    const mend = app.intercept('*', cutOff);
    await app.sync.refresh();
    const shift = await agency.addShift();
    await app.pass(MINUTE_MS);
    expect(app.count('GET /health')).toBe(8);

    mend();
    await app.pass(15_000);
    expect(app.select(selectIsOnline)).toBe(true);
    expect(app.select(selectShifts)).toMatchObject([{ id: shift.id }]);
  });

  it('backs off too when only the probe gets through', async ({ app }) => {
    app.intercept('GET /sync', cutOff);
    await app.sync.refresh();
    await app.pass(MINUTE_MS);
    expect(app.count('GET /health')).toBe(7);
  });
});
