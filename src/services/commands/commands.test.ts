import { rm } from 'node:fs/promises';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect } from 'vitest';
import { inMinutes, jpeg } from '../../../server/test/actors';
import { pdf } from '../../../server/test/files';
import {
  addExpense,
  cutOff,
  EXPENSE,
  it,
  losingReply,
} from '../../../test/app-fixtures';
import { selectShownExpensesById } from '../../redux/selectors/pending';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  selectApplications,
  selectApplicationsById,
  selectExpenses,
  selectExpensesById,
  selectHoursQueries,
  selectShifts,
  selectTimeOff,
} from '../../redux/selectors/records';
import {
  selectProfile,
  selectSessionStatus,
} from '../../redux/selectors/session';
import { RefusalError, UnreachableError } from '../api/errors';

const DAYS = { startDate: '2199-05-01', endDate: '2199-05-03' };

describe('bookings', () => {
  it('applies afresh after withdrawing, though the first reply was lost', async ({
    app,
    agency,
  }) => {
    const shift = await agency.addShift();
    const mend = app.intercept('POST /applications', losingReply);
    await expect(app.bookings.apply(shift)).rejects.toThrow(UnreachableError);
    mend();
    await app.sync.refresh();
    await app.bookings.withdraw(app.select(selectApplications)[0].id);

    const { id } = await app.bookings.apply(shift);
    expect(app.select(selectApplicationsById)[id].status).toBe('applied');
  });

  it('catches up after a refusal, which means that the cache was stale', async ({
    app,
    agency,
  }) => {
    const shift = await agency.addShift();
    await app.sync.refresh();
    await agency.call(agencyEndpoints.cancelShift, {
      params: { id: shift.id },
    });
    await expect(app.bookings.apply(shift)).rejects.toThrow(
      'This shift has been cancelled.',
    );
    await app.idle();
    expect(
      app.select(selectShifts).filter(each => each.status === 'open'),
    ).toEqual([]);
  });

  it('confirms a booking, then drops it and sees the spot freed', async ({
    app,
    agency,
    talent,
  }) => {
    const { application, shift } = await agency.addBooking(talent, {
      callTime: inMinutes(2000),
      endTime: inMinutes(2300),
      spots: 1,
    });
    await app.bookings.confirm(application.id, shift);
    expect(app.select(selectApplications)).toMatchObject([
      { confirmedAt: expect.any(String) },
    ]);

    await app.bookings.release(application.id, { reason: 'Exam' });
    await app.idle();
    expect(app.select(selectApplications)).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(app.select(selectShifts)).toMatchObject([
      { status: 'open', filled: 0 },
    ]);
  });

  it('queries hours', async ({ app, agency, talent }) => {
    const { shift } = await agency.addBooking(talent, {
      callTime: '2024-03-01T10:00:00Z',
      endTime: '2024-03-01T15:00:00Z',
    });
    await app.bookings.queryHours({
      shiftId: shift.id,
      startAt: shift.callTime,
      endAt: shift.endTime,
      breakMin: 30,
    });
    expect(app.select(selectHoursQueries)).toMatchObject([
      { hours: '4.50', status: 'open' },
    ]);
  });
});

describe('time off', () => {
  it('makes one request when the person tries again after a lost reply', async ({
    app,
    talent,
  }) => {
    const mend = app.intercept('POST /time-off', losingReply);
    await expect(app.availability.requestTimeOff(DAYS)).rejects.toThrow(
      UnreachableError,
    );
    mend();
    await app.pass(1000);
    await app.availability.requestTimeOff(DAYS);
    expect((await talent.call(endpoints.listTimeOff)).items).toHaveLength(1);
  });

  it('counts deleting what is already gone as done', async ({
    app,
    talent,
  }) => {
    const { id } = await app.availability.requestTimeOff(DAYS);
    await talent.call(endpoints.deleteTimeOff, { params: { id } });
    await app.availability.deleteTimeOff(id);
    expect(app.select(selectTimeOff)).toEqual([]);
  });
});

describe('expenses', () => {
  it('replaces a receipt, retrying its upload', async ({ app }) => {
    const id = await addExpense(app);
    const before = app.select(selectExpensesById)[id];
    const mend = app.intercept('POST /media', cutOff);
    await app.outbox.addExpense(
      { ...EXPENSE, amount: '9', receipt: await app.photo(await jpeg()) },
      id,
    );
    await app.pass(1000);
    mend();
    await app.pass(2000);

    expect(app.select(selectExpensesById)[id].receiptKey).not.toBe(
      before.receiptKey,
    );
    expect(app.select(selectExpenses)).toMatchObject([{ amount: '9.00' }]);
    expect(app.phone.keptFiles.size).toBe(0);
  });

  it('does not make a deleted claim again from an entry left on disk', async ({
    app,
  }) => {
    const mend = app.breakStorage('removeItem', 'outbox');
    const id = await addExpense(app);
    mend();
    await app.expenses.delete(id);
    await app.relaunch();
    expect(app.select(selectShownExpensesById)).toEqual({});
  });
});

describe('the account', () => {
  it('changes the password and stays signed in', async ({
    app,
    server,
    talent,
  }) => {
    const { email, password: current } = talent.login;
    const password = 'three lanterns lit';
    await expect(
      app.account.changePassword({ current: 'wrong', password }),
    ).rejects.toThrow(RefusalError);
    await app.account.changePassword({ current, password });
    await app.sync.refresh();

    expect(app.select(selectSessionStatus)).toBe('signed_in');
    await expect(
      server.guest.call(endpoints.login, { body: { email, password } }),
    ).resolves.toHaveProperty('accessToken');
  });

  it('asks for deletion', async ({ app }) => {
    await app.account.requestDeletion();
    expect(app.select(selectProfile)?.deletionRequestedAt).toEqual(
      expect.any(String),
    );
  });

  it("saves the person's records and files, and names any that the server has lost", async ({
    app,
    server,
    agency,
    talent,
  }) => {
    const licence = await talent.upload(pdf());
    const photo = await talent.upload();
    const lost = await talent.upload();
    await (await agency.addTalent()).upload();
    await rm(`${server.shared.MEDIA_DIR}/${talent.id}/${lost.key}`);

    expect(await app.account.exportData()).toBe(true);
    const [{ name, base64 }] = app.phone.savedFiles;
    const saved = unzipSync(Buffer.from(base64, 'base64'));
    expect(name).toMatch(/^callmark-\d{4}-\d\d-\d\d\.zip$/);
    expect(Object.keys(saved)).toEqual([
      'records.json',
      `files/${licence.key}`,
      `files/${photo.key}`,
      'missing-files.txt',
    ]);
    expect(JSON.parse(strFromU8(saved['records.json'])).profile.id).toBe(
      talent.id,
    );
    expect([...saved[`files/${licence.key}`]]).toEqual([...pdf()]);
    expect(strFromU8(saved['missing-files.txt'])).toBe(lost.key);
  });

  it('saves no part of an export that the signal cut short', async ({
    app,
    talent,
  }) => {
    const { key } = await talent.upload();
    app.intercept(`GET /media/${key}`, cutOff);

    await expect(app.account.exportData()).rejects.toThrow(UnreachableError);
    expect(app.phone.savedFiles).toEqual([]);
  });

  it('counts the files of an export, and fetches and saves no more once it is given up', async ({
    app,
    talent,
  }) => {
    const keys: string[] = [];
    while (keys.length < 3) {
      keys.push((await talent.upload()).key);
    }
    const controller = new AbortController();
    const heard: string[] = [];
    const saved = await app.account.exportData({
      signal: controller.signal,
      onProgress({ done, total }) {
        heard.push(`${done} of ${total}`);
        if (done === 1) {
          controller.abort();
        }
      },
    });

    expect([saved, app.phone.savedFiles]).toEqual([false, []]);
    expect(heard).toEqual(['0 of 3', '1 of 3']);
    expect(keys.map(key => app.count(`GET /media/${key}`))).toEqual([1, 1, 0]);
  });

  it('makes a calendar feed', async ({ app, shift }) => {
    const feed = await fetch(await app.account.createCalendarFeed());
    expect(await feed.text()).toContain(shift.title);
  });

  it("follows the phone's language until the person chooses, and sends only a choice", async ({
    app,
  }) => {
    app.phone.languages = ['fr-FR', 'es-MX', 'en-US'];
    await app.relaunch();
    expect(app.select(selectLanguage)).toBe('es');
    expect(app.count('PATCH /me')).toBe(0);

    await app.setOnline(false);
    app.preferences.setLanguage('en');
    await app.relaunch(() => app.setOnline(true));
    expect(app.count('PATCH /me')).toBe(1);
    expect(app.select(selectProfile)?.languageChosen).toBe(true);
    expect(app.select(selectLanguage)).toBe('en');
  });

  it("gives each person their own language, and not the last one's", async ({
    app,
    agency,
  }) => {
    const languages = () => [
      app.select(selectLanguage),
      app.select(selectProfile)?.language,
    ];
    app.preferences.setLanguage('es');
    await app.idle();
    await app.session.signOut();
    await app.signIn(await agency.addTalent());
    expect(languages()).toEqual(['en', 'en']);

    await app.session.signOut();
    const spanish = await agency.addTalent({ language: 'es' });
    await app.signIn(spanish);
    expect(languages()).toEqual(['es', 'es']);

    await app.session.signOut();
    app.preferences.setLanguage('en');
    await app.signIn(spanish);
    expect(languages()).toEqual(['en', 'en']);
  });

  it('keeps a language picked before sign-in through a restart', async ({
    app,
    talent,
  }) => {
    await app.session.signOut();
    app.preferences.setLanguage('es');
    await app.relaunch();
    await app.relaunch();
    expect(app.select(selectLanguage)).toBe('es');

    await app.signIn(talent);
    expect(app.select(selectProfile)?.language).toBe('es');
  });

  it('saves the old phone number again after the reply to a new one was lost', async ({
    app,
    talent,
  }) => {
    const opened = { phone: '07700 900001' };
    await app.account.editProfile(opened);
    const mend = app.intercept('PATCH /me', losingReply);
    await expect(
      app.account.saveDetails(opened, { phone: '07700 900002' }),
    ).rejects.toThrow(UnreachableError);
    mend();
    await app.account.saveDetails(opened, opened);
    expect(await talent.call(endpoints.getProfile)).toMatchObject(opened);
  });
});
