import { agencyEndpoints, endpoints, wordRefusal } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes, unique } from '../../../server/test/actors';
import {
  addExpense,
  cutOff,
  it,
  losingReply,
  refusal,
} from '../../../test/app-fixtures';
import { expireAccessTokens } from '../../../test/session-shortcuts';
import {
  selectDrafts,
  selectOutbox,
  selectUnsentCount,
} from '../../redux/selectors/outbox';
import {
  selectAgencySlug,
  selectThemeChoice,
} from '../../redux/selectors/preferences';
import {
  selectApplications,
  selectExpenses,
} from '../../redux/selectors/records';
import {
  selectAgency,
  selectProfile,
  selectSessionStatus,
} from '../../redux/selectors/session';

describe('signing in', () => {
  it('opens the account, names it to crash reports, and survives a restart', async ({
    app,
    talent,
    agency,
  }) => {
    await app.relaunch(() => (app.phone.crashUser = null));
    expect(app.select(selectSessionStatus)).toBe('signed_in');
    expect(app.select(selectAgency)?.id).toBe(agency.id);
    expect(app.phone.crashUser).toBe(talent.id);
    expect([...app.phone.storage.values()].join()).not.toContain(
      app.phone.vault?.tokens.refreshToken,
    );
  });

  it('passes on the refusal of a wrong password', async ({
    newApp,
    talent,
  }) => {
    await expect(
      newApp.session.signIn({ ...talent.login, password: 'wrong' }),
    ).rejects.toMatchObject({
      refusal: { code: 'bad_credentials' },
    });
    expect(newApp.requests).toEqual(['POST /auth/login']);
  });

  it('lets someone with two agencies choose', async ({
    newApp,
    server,
    talent,
  }) => {
    const { email, password } = talent.login;
    const other = await server.addAgency();
    await other.addTalent({ email }, password);
    const error = await newApp.session
      .signIn(talent.login)
      .catch(cause => cause);
    expect(error.refusal.agencies).toHaveLength(2);

    await newApp.session.signIn({ email, password, agency: other.slug });
    expect(newApp.select(selectAgency)?.id).toBe(other.id);
  });

  it("says that a leaver's account is closed", async ({
    newApp,
    agency,
    talent,
  }) => {
    await agency.call(agencyEndpoints.deactivateTalent, {
      params: { id: talent.id },
    });
    await newApp.signIn(talent);
    expect(newApp.select(selectSessionStatus)).toBe('closed');

    await newApp.session.signOut();
    expect(newApp.select(selectSessionStatus)).toBe('signed_out');
  });

  it.for(['ana@peña.example', 'r&d@example.test'])(
    'accepts the invitation of %s, who has one name, though the first reply is lost',
    async (address, { newApp, agency }) => {
      const email = unique() + address;
      const { inviteCode: code } = await agency.call(
        agencyEndpoints.addTalent,
        {
          body: { firstName: 'Ada', email },
        },
      );
      const join = () =>
        newApp.session.setPassword({
          email,
          code,
          password: 'three lanterns lit',
        });
      const mend = newApp.intercept('POST /auth/password', losingReply);
      await expect(join()).rejects.toThrow('could not be reached');
      mend();
      await join();
      expect(newApp.select(selectProfile)).toMatchObject({
        email,
        lastName: '',
        status: 'active',
      });
    },
  );

  it('sends someone to their agency for a code when the server has no mail', async ({
    newApp,
    talent,
  }) => {
    await expect(
      newApp.session.requestCode(talent.login.email),
    ).rejects.toThrow(wordRefusal('no_mail', 'en').reason);
  });

  it("swaps the sheet's code for a session, and remembers the short name", async ({
    newApp,
    talent,
  }) => {
    newApp.phone.sso = {
      outcome: 'authorized',
      code: 'code',
      codeVerifier: 'verifier',
    };
    newApp.intercept('POST /auth/sso/token', (_, { data }) =>
      data === '{"code":"code","code_verifier":"verifier"}'
        ? { status: 200, data: JSON.stringify(talent.session) }
        : refusal('sso_failed'),
    );
    await newApp.session.signInWithSso(' Northlight ');
    expect(newApp.select(selectSessionStatus)).toBe('signed_in');

    await newApp.session.signOut();
    await newApp.relaunch();
    expect(newApp.select(selectAgencySlug)).toBe('northlight');
  });

  it('changes nothing when the sheet is closed, and explains an unknown short name', async ({
    newApp,
  }) => {
    await newApp.session.signInWithSso('northlight');
    newApp.phone.sso = { outcome: 'unknown_agency' };
    await expect(newApp.session.signInWithSso('nope')).rejects.toThrow(
      wordRefusal('sso_not_set_up', 'en').reason,
    );
    expect(newApp.select(selectSessionStatus)).toBe('signed_out');
    expect(newApp.select(selectAgencySlug)).toBe('');
  });

  it('ignores tokens that outlived an uninstall', async ({ app }) => {
    await app.relaunch(() => app.phone.storage.clear());
    expect(app.select(selectSessionStatus)).toBe('signed_out');
    expect(app.phone.vault).toBeNull();
  });

  it('destroys nothing when storage cannot be read at one launch', async ({
    app,
  }) => {
    app.preferences.setTheme('light');
    await app.setOnline(false);
    await addExpense(app);
    const mend = app.breakStorage('getItem', '');
    await app.relaunch();
    await app.relaunch(mend);

    expect(app.select(selectSessionStatus)).toBe('signed_in');
    expect(app.select(selectThemeChoice)).toBe('light');
    expect(app.select(selectUnsentCount)).toBe(1);
    expect(app.phone.keptFiles.size).toBe(1);
  });
});

describe('signing out', () => {
  it('leaves nothing of the person on the phone', async ({
    app,
    agency,
    talent,
  }) => {
    await agency.addBooking(talent, {
      callTime: inMinutes(5000),
      endTime: inMinutes(5300),
      brief: 'x'.repeat(5000),
    });
    await app.relaunch();
    expect(app.phone.reminders).toHaveLength(2);
    await app.session.signOut();

    expect([...app.phone.storage].join()).not.toMatch(
      new RegExp(`${talent.id}|${agency.id}`),
    );
    expect(app.phone).toMatchObject({
      vault: null,
      crashUser: null,
      reminders: [],
    });
  });

  it.for([true, false])(
    'ends the session on the server once it can, after a relaunch too (online: %s)',
    async (online, { app, server }) => {
      const { refreshToken } = app.phone.vault.tokens;
      await app.setOnline(online);
      await app.session.signOut();
      await app.relaunch();
      await app.setOnline(true);
      expect(app.phone.backgroundTokens.size).toBe(0);
      await expect(
        server.guest.call(endpoints.refresh, { body: { refreshToken } }),
      ).rejects.toMatchObject({ status: 401 });
    },
  );

  it("keeps one person's cache, drafts and unsent work from the next", async ({
    app,
    agency,
    talent,
    shift,
  }) => {
    const colleague = await agency.addTalent();
    const mend = app.intercept('POST /media', cutOff);
    const id = await addExpense(app);
    await app.drafts.save({
      formId: 'report',
      shiftId: shift.id,
      answers: { sold: '3' },
    });
    await app.session.signOut();
    mend();
    await app.signIn(colleague);
    await app.pass(10_000);
    await app.relaunch();

    expect(app.select(selectOutbox)).toEqual([]);
    expect(app.select(selectDrafts)).toEqual({});
    expect(app.select(selectApplications)).toEqual([]);
    expect(app.count('POST /media')).toBe(1);

    await app.session.signOut();
    await app.signIn(talent);
    expect(app.select(selectExpenses)).toMatchObject([{ id }]);
    expect(Object.keys(app.select(selectDrafts))).toHaveLength(1);
  });

  it.for(['GET /sync', 'POST /auth/refresh', 'POST /media', 'POST /expenses'])(
    'drops a reply to %s that arrives once the next person is in',
    async (name, { app, agency, server, talent }) => {
      const colleague = await agency.addTalent();
      await expireAccessTokens(server, talent.id);
      const release = app.holdReply(name);
      await addExpense(app);
      void app.sync.refresh();
      await app.idle();
      await app.session.signOut();
      await app.signIn(colleague);
      const { vault } = app.phone;
      await release();

      expect(JSON.stringify(app.store.getState())).not.toContain(talent.id);
      expect(app.phone.vault).toBe(vault);
      expect((await colleague.call(endpoints.listExpenses)).items).toEqual([]);
    },
  );
});
