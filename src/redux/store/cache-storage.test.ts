import { expect, it } from 'vitest';
import { createMemoryDevice } from '../../../test/memory-device';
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
  Array.from({ length: count }, (_, id) => ({ id, text }));

it.for(['a', '場', '🎪'])(
  'keeps 5,000 records of %s in values that Android can read',
  async letter => {
    const { open, values } = disk();
    const text = letter.repeat(1001);
    const state = {
      shifts: records(2000, text),
      attendance: records(2000, text),
      expenses: records(1000, text),
    };
    await open().setItem('cache', state);

    const sizes = [...values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_LIMIT_BYTES);
    expect(await open().getItem('cache')).toEqual(state);
  },
);

it('holds the old state or the new, whichever write fails', async () => {
  const before = { asOf: '1', shifts: records(700, 'a'.repeat(1000)) };
  const after = { asOf: '2', shifts: records(700, 'b'.repeat(1000)) };
  for (const writes of [0, 1, 2, 3]) {
    const phone = disk();
    const storage = phone.open();
    await storage.setItem('cache', before);
    phone.writesLeft = writes;
    await storage.setItem('cache', after);
    expect(await phone.open().getItem('cache')).toEqual(
      writes < 3 ? before : after,
    );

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
