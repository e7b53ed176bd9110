import { agencyEndpoints, endpoints, HOUR_MS } from '@callmark/contract';
import { describe, expect } from 'vitest';
import type { TestTalent } from '../../../server/test/actors';
import {
  addExpense,
  cutOff,
  EXPENSE,
  it,
  losingReply,
  refusal,
} from '../../../test/app-fixtures';
import { JPEG } from '../../../test/memory-device';
import { expireSessions } from '../../../test/session-shortcuts';
import {
  selectDelivery,
  selectOutbox,
  selectOutboxEntry,
  selectOutboxStatus,
} from '../../redux/selectors/outbox';
import {
  selectShownDocumentsById,
  selectShownExpensesById,
} from '../../redux/selectors/pending';
import { selectDocuments, selectExpenses } from '../../redux/selectors/records';
import { selectSessionStatus } from '../../redux/selectors/session';

const expensesOf = async (talent: TestTalent) =>
  (await talent.call(endpoints.listExpenses)).items;

describe('saving', () => {
  it('shows a waiting claim as its record, under the id that it keeps', async ({
    app,
  }) => {
    await app.setOnline(false);
    const id = await addExpense(app, { amount: ' £12,5 ' });
    const record = {
      id,
      amount: '12.50',
      currency: 'GBP',
      status: 'submitted',
    };
    expect(app.select(selectShownExpensesById)[id]).toMatchObject({
      ...record,
      entry: { id },
    });

    await app.setOnline(true);
    expect(app.select(selectShownExpensesById)[id]).toMatchObject(record);
    expect(app.select(selectShownExpensesById)[id]).not.toHaveProperty('entry');
  });

  it('refuses at once what the server would refuse as invalid', async ({
    app,
  }) => {
    await expect(addExpense(app, { amount: '0' })).rejects.toMatchObject({
      refusal: { fields: { amount: 'Enter an amount above 0.' } },
    });
  });

  it('delivers a PDF document', async ({ app }) => {
    const picked = await app.device.pickers.pdf();
    await app.setOnline(false);
    const id = await app.outbox.addDocument({
      type: 'id',
      file: await app.device.files.keep(picked.file),
    });
    const record = { status: 'pending', mimeType: 'application/pdf' };
    expect(app.select(selectShownDocumentsById)[id]).toMatchObject(record);

    await app.setOnline(true);
    expect(app.select(selectDocuments)).toMatchObject([{ id, ...record }]);
  });
});

describe('retries', () => {
  it.for([
    ['answers with an error', () => refusal('unavailable')],
    ['is cut off', cutOff],
  ] as const)(
    'tries four times when the upload %s, then offers a tap',
    async ([, fail], { app, talent }) => {
      const mend = app.intercept('POST /media', fail);
      const id = await addExpense(app);
      for (const [tries, waitMs] of [
        [1, 750],
        [2, 1500],
        [3, 3000],
        [4, 5000],
      ]) {
        await app.pass(waitMs - 1);
        expect(app.count('POST /media')).toBe(tries);
        await app.pass(1);
      }
      expect(app.select(selectOutboxStatus, id)).toBe('failed');
      expect(app.phone.keptFiles.size).toBe(1);

      mend();
      app.outbox.retry(id);
      await app.idle();
      expect(await expensesOf(talent)).toMatchObject([{ id }]);
    },
  );

  it.for(['reconnect', 'launch'])(
    'tries a failed upload again at the next %s',
    async (occasion, { app, talent }) => {
      const mend = app.intercept('POST /media', cutOff);
      await addExpense(app);
      await app.pass(10_000);
      mend();
      await (occasion === 'launch' ? app.relaunch() : app.setOnline(false));
      await app.setOnline(true);
      expect(await expensesOf(talent)).toHaveLength(1);
    },
  );

  it('uses no try while nothing can be reached', async ({ app }) => {
    app.intercept('*', cutOff);
    const id = await addExpense(app);
    await app.pass(HOUR_MS);
    expect(app.select(selectDelivery, id)).toMatchObject({
      status: 'waiting',
      failures: 0,
    });
  });

  it('sends the file again when the server has lost it', async ({
    app,
    talent,
  }) => {
    const mend = app.intercept('POST /expenses', () =>
      refusal('unknown_media'),
    );
    await addExpense(app);
    mend();
    await app.pass(1000);
    expect(app.count('POST /media')).toBe(2);
    expect(await expensesOf(talent)).toHaveLength(1);
  });

  it.for(['POST /media', 'POST /expenses'])(
    "keeps the entry when %s gets somebody else's JSON",
    async (name, { app, talent }) => {
      const mend = app.intercept(name, () => ({
        status: 200,
        data: '{"captive":true}',
      }));
      await addExpense(app);
      mend();
      await app.relaunch();
      expect(await expensesOf(talent)).toHaveLength(1);
      expect(app.phone.crashes).toEqual([]);
    },
  );

  it('lets go of a failed entry once a sync brings its record', async ({
    app,
  }) => {
    app.intercept('POST /expenses', losingReply);
    await addExpense(app);
    await app.pass(10_000);
    await app.sync.refresh();
    await app.idle();
    expect(app.select(selectOutbox)).toEqual([]);
    expect(app.select(selectExpenses)).toHaveLength(1);
  });
});

describe('refusals', () => {
  it('keeps what was typed, its file and the reason, for mending', async ({
    app,
    talent,
  }) => {
    const id = await addExpense(app, { date: '2199-01-01' });
    await app.relaunch();
    const { entry } = app.select(selectShownExpensesById)[id];
    expect(entry).toMatchObject({
      date: '2199-01-01',
      refusal: { fields: { date: 'The date cannot be in the future.' } },
    });
    expect(app.count('POST /expenses')).toBe(1);

    await app.outbox.addExpense({ ...EXPENSE, receipt: entry.receipt }, id);
    await app.idle();
    expect(await expensesOf(talent)).toMatchObject([
      { id, date: EXPENSE.date },
    ]);
    expect(app.select(selectOutbox)).toEqual([]);
  });

  it('asks for a receipt when only the server had it, and has lost it', async ({
    app,
  }) => {
    const id = await app.outbox.addExpense({ ...EXPENSE, receipt: 'gone.jpg' });
    await app.idle();
    expect(app.select(selectOutboxStatus, id)).toBe('refused');
  });

  it('hands a form back when a text question has become a photo', async ({
    app,
    agency,
    talent,
  }) => {
    const fields = (type: 'text' | 'photo') => [
      { key: 'stock', label: 'Stock', type },
      { key: 'stand', label: 'Stand', type: 'photo' as const },
    ];
    const form = await agency.call(agencyEndpoints.createForm, {
      body: { name: 'Report', fields: fields('text') },
    });
    const { shift } = await agency.addBooking(talent, { formIds: [form.id] });
    await agency.call(agencyEndpoints.editForm, {
      params: { id: form.id },
      body: { fields: fields('photo') },
    });
    const id = await app.outbox.submitForm({
      formId: form.id,
      shiftId: shift.id,
      answers: { stock: 'Two boxes', stand: await app.photo() },
    });
    await app.idle();
    expect(app.select(selectOutboxStatus, id)).toBe('refused');
  });

  it('keeps every answer of a form that was edited while it waited', async ({
    app,
    agency,
    talent,
  }) => {
    const form = await agency.call(agencyEndpoints.createForm, {
      body: {
        name: 'Report',
        fields: [
          { key: 'stock', label: 'Stock', type: 'text' },
          { key: 'stand', label: 'Stand', type: 'photo' },
        ],
      },
    });
    const { shift } = await agency.addBooking(talent, { formIds: [form.id] });
    await app.sync.refresh();
    await app.setOnline(false);
    await app.outbox.submitForm({
      formId: form.id,
      shiftId: shift.id,
      answers: { stock: 'Two boxes', stand: await app.photo() },
    });
    await agency.call(agencyEndpoints.editForm, {
      params: { id: form.id },
      body: {
        name: 'New report',
        fields: [
          { key: 'stand', label: 'Stand', type: 'text' },
          { key: 'sales', label: 'Sales', type: 'number', required: true },
        ],
      },
    });
    await app.setOnline(true);

    expect(
      (await talent.call(endpoints.listFormResponses)).items,
    ).toMatchObject([
      {
        formName: 'Report',
        fields: form.fields,
        answers: { stock: 'Two boxes', stand: expect.any(String) },
      },
    ]);
  });

  it('asks for the file again when the phone has lost it', async ({ app }) => {
    await app.setOnline(false);
    const id = await addExpense(app);
    app.phone.keptFiles.clear();
    await app.setOnline(true);
    expect(app.select(selectOutboxEntry, id)?.refusal?.code).toBe(
      'unknown_media',
    );
  });
});

describe('what the outbox outlives', () => {
  it('an expired session', async ({ app, server, talent }) => {
    await expireSessions(server, talent.id);
    const id = await addExpense(app);
    expect(app.select(selectSessionStatus)).toBe('signed_out');

    await app.relaunch();
    await app.signIn(talent);
    expect(app.select(selectExpenses)).toMatchObject([{ id }]);
  });

  it('a cache that cannot be read', async ({ app }) => {
    await app.setOnline(false);
    const id = await addExpense(app);
    await app.relaunch(() => app.phone.storage.set('cache', '{"version'));
    await app.setOnline(true);
    expect(app.select(selectExpenses)).toMatchObject([{ id }]);
  });

  it.for(['{"version":2,"item":{}}', '{"vers'])(
    'an entry like %s, which is left alone with its files',
    async (text, { app, talent }) => {
      const key = `outbox/${talent.id}/unknown`;
      const { name } = await app.photo();
      await app.relaunch(() => app.phone.storage.set(key, text));
      await addExpense(app);

      expect(await expensesOf(talent)).toHaveLength(1);
      expect(app.phone.storage.get(key)).toBe(text);
      expect([...app.phone.keptFiles.keys()]).toEqual([name]);
    },
  );

  it('an update: an entry stored as version 1 is still sent', async ({
    app,
    talent,
  }) => {
    const id = app.device.newId();
    const item = {
      kind: 'expense',
      id,
      createdAt: '2024-03-01T18:00:00.000Z',
      mediaKeys: {},
      refusal: null,
      shiftId: null,
      category: 'meals',
      amount: '8.00',
      currency: 'EUR',
      date: '2024-03-01',
      note: 'Lunch',
      receipt: { name: 'a.jpg', mimeType: 'image/jpeg', size: JPEG.length },
    };
    await app.relaunch(() => {
      app.phone.keptFiles.set('a.jpg', JPEG);
      app.phone.storage.set(
        `outbox/${talent.id}/${id}`,
        JSON.stringify({ version: 1, item }),
      );
    });
    expect(await expensesOf(talent)).toMatchObject([{ id, note: 'Lunch' }]);
  });
});
