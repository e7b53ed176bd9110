import { expect, it } from 'vitest';
import { createMemoryDevice } from '../../../test/memory-device';
import { createDice } from '../../../test/simulation/dice';
import { createCacheStorage } from './cache-storage';

const ANDROID_LIMIT_BYTES = 2_000_000;

/** Stores UTF-8, as SQLite does, and can be made to fail after so many writes. */
function disk() {
  const { device, phone } = createMemoryDevice();
  const state = { writesLeft: Infinity, written: 0, values: phone.storage };
  const open = () =>
    createCacheStorage({
      ...device.storage,
      async setItem(key, value) {
        if (state.writesLeft-- <= 0) {
          throw new Error('Disk full');
        }
        state.written += value.length;
        phone.storage.set(key, Buffer.from(value).toString());
      },
    });
  return Object.assign(state, { open });
}

const records = (count: number, text: string) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, id) => [`id-${id}`, { id, text }]),
  );

it.for(['a', '場', '🎪'])(
  'keeps 5,000 records of %s in values that Android can read',
  async letter => {
    const { open, values } = disk();
    const text = letter.repeat(1001);
    const state = {
      shifts: records(2000, text),
      attendance: records(2000, text),
      expenses: records(999, text),
      formResponses: records(1, text.repeat(900)),
      unsentReads: Object.keys(records(900, '')),
      offers: {},
    };
    await open().setItem('cache', state);

    const sizes = [...values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_LIMIT_BYTES);
    expect(await open().getItem('cache')).toEqual(state);
  },
);

it('holds the old state or the new, whichever write fails', async () => {
  const before = { asOf: '1', shifts: records(70, 'a'.repeat(1000)) };
  const after = { asOf: '2', shifts: records(70, 'b'.repeat(1000)) };
  for (const writes of [0, 1, 2, 3]) {
    const phone = disk();
    const storage = phone.open();
    await storage.setItem('cache', before);
    phone.writesLeft = writes;
    await storage.setItem('cache', after);
    expect(await phone.open().getItem('cache')).toEqual(
      writes < 3 ? before : after,
    );
    expect(phone.values.size).toBe(3);

    phone.writesLeft = Infinity;
    expect(await storage.catchUp()).toBe(true);
    expect(await phone.open().getItem('cache')).toEqual(after);
    expect(phone.values.size).toBe(3);
  }
});

it('writes only what changed, also after a restart', async () => {
  const phone = disk();
  await phone
    .open()
    .setItem('cache', { asOf: '1', shifts: records(2000, 'a') });
  const storage = phone.open();
  const state = await storage.getItem('cache');
  phone.written = 0;
  await storage.setItem('cache', { ...state, asOf: '2' });
  expect(phone.written).toBeLessThan(100);
});

it('gives nothing, not even the mark, when a piece is missing', async () => {
  const { open, values } = disk();
  await open().setItem('cache', { asOf: '1', shifts: records(2000, 'a') });
  values.delete('cache/1');
  expect(await open().getItem('cache')).toBeNull();
});

it('writes under 200 kB for one change among 16,000 records, also after a restart', async () => {
  const phone = disk();
  await phone
    .open()
    .setItem('cache', { shifts: records(16_000, 'a'.repeat(900)) });
  const storage = phone.open();
  let { shifts } = await storage.getItem('cache');
  for (const change of [
    all => ({ ...all, 'id-8000': { text: 'moved' } }),
    all => ({ ...all, added: { text: 'new' } }),
    ({ 'id-3': _gone, ...rest }) => rest,
  ]) {
    shifts = change(shifts);
    phone.written = 0;
    await storage.setItem('cache', { shifts });
    expect(phone.written).toBeLessThan(200_000);
  }
  expect(JSON.stringify(await phone.open().getItem('cache'))).toBe(
    JSON.stringify({ shifts }),
  );
});

it('keeps the records with their mark, in order and in few pieces, through edits, failures and restarts', async () => {
  const dice = createDice(1);
  const phone = disk();
  let storage = phone.open();
  let state = { asOf: 0, shifts: records(100, 'a'.repeat(3000)) };
  await storage.setItem('cache', state);
  let saved = state;

  for (let asOf = 1; asOf <= 150; asOf++) {
    const shifts = { ...state.shifts };
    const text = 'b'.repeat(dice.below(6000));
    delete shifts[dice.pick(Object.keys(shifts))];
    shifts[dice.pick(Object.keys(shifts))] = { id: asOf, text };
    shifts[`new-${asOf}`] = { id: asOf, text };
    state = { asOf, shifts };
    phone.writesLeft = dice.chance(0.3) ? dice.below(4) : Infinity;
    saved = (await storage.setItem('cache', state)) ? state : saved;

    if (dice.chance(0.3)) {
      storage = phone.open();
      state = await storage.getItem('cache');
      expect(JSON.stringify(state)).toBe(JSON.stringify(saved));
    }
    expect(phone.values.size).toBeLessThan(20);
  }
});
