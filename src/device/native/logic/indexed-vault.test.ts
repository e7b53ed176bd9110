import { expect, it } from 'vitest';
import { SLOTS } from '../../slots';
import { indexedVault } from './indexed-vault';

const PROMPT = { title: 'Unlock', cancel: 'Use password' };
const pair = (letter, length = 47) => ({
  accessToken: letter.repeat(length),
  refreshToken: letter.toUpperCase().repeat(length),
});
const tokens = letter => ({ first: pair(letter, 100) });
const BOTH = { first: pair('a'), second: pair('b') };

/** A keychain that deletes before it adds, on a phone that dies after `stepsLeft` writes. */
function createPhone() {
  const phone = {
    items: new Map(),
    index: new Map(),
    stepsLeft: Infinity,
    prompts: 0,
    refusal: null,
  };
  const step = async act => {
    if (phone.stepsLeft-- <= 0) {
      throw new Error('Killed');
    }
    act();
  };
  const secrets = {
    async write(slot, secret, gated) {
      await step(() => phone.items.delete(slot));
      await step(() => phone.items.set(slot, { secret, gated }));
    },
    async read(slot) {
      const item = phone.items.get(slot);
      phone.prompts += item?.gated ? 1 : 0;
      return phone.refusal
        ? Promise.reject(phone.refusal)
        : (item?.secret ?? null);
    },
    erase: slot => step(() => phone.items.delete(slot)),
  };
  const vault = indexedVault(secrets, {
    getItem: async key => phone.index.get(key) ?? null,
    setItem: (key, value) => step(() => phone.index.set(key, value)),
    removeItem: key => step(() => phone.index.delete(key)),
  });
  return { phone, vault };
}

it('prompts to open gated tokens, never to save them, and leaves no ungated copy', async () => {
  const { phone, vault } = createPhone();
  await vault.save(tokens('a'), { gated: false });
  await vault.save(tokens('a'), { gated: true });
  expect([...phone.items.values()]).toMatchObject([{ gated: true }]);
  await vault.save(tokens('b'), { gated: true });
  expect(phone.prompts).toBe(0);

  expect(await vault.open(['first'], PROMPT)).toEqual({
    outcome: 'opened',
    tokens: tokens('b'),
  });
  expect(phone.prompts).toBe(1);
});

it.each([
  [0, 'a'],
  [1, 'a'],
  [2, 'a'],
  [3, 'a'],
  [4, 'b'],
])(
  'still holds a session when killed %i steps into a save',
  async (steps, survivor) => {
    const { phone, vault } = createPhone();
    await vault.save(tokens('a'), { gated: false });
    phone.stepsLeft = steps;
    await expect(vault.save(tokens('b'), { gated: false })).rejects.toThrow(
      'Killed',
    );
    phone.stepsLeft = Infinity;
    expect(await vault.open(['first'], PROMPT)).toMatchObject({
      tokens: tokens(survivor),
    });
  },
);

it('ends empty when a sign-out overtakes a save', async () => {
  const { phone, vault } = createPhone();
  await Promise.all([
    vault.save(tokens('a'), { gated: false }),
    vault.clear('first'),
  ]);
  expect(phone.items.size).toBe(0);
});

it('erases, without a prompt, what an earlier install left', async () => {
  const { phone, vault } = createPhone();
  await vault.save(tokens('a'), { gated: true });
  phone.index.clear();
  expect(await vault.open(['first'], PROMPT)).toEqual({
    outcome: 'opened',
    tokens: {},
  });
  expect([phone.items.size, phone.prompts]).toEqual([0, 0]);
});

it('keeps the tokens through a cancelled prompt', async () => {
  const { phone, vault } = createPhone();
  await vault.save(tokens('a'), { gated: true });
  phone.refusal = { code: 'E_AUTH_CANCELED' };
  expect(await vault.open(['first'], PROMPT)).toEqual({ outcome: 'cancelled' });
  phone.refusal = null;
  expect(await vault.open(['first'], PROMPT)).toMatchObject({
    tokens: tokens('a'),
  });
});

it('refuses tokens that overflow an RSA block, and keeps the old ones', async () => {
  const { vault } = createPhone();
  await vault.save(tokens('a'), { gated: true });
  await expect(vault.save(tokens('bb'), { gated: true })).rejects.toThrow(
    'too long',
  );
  expect(await vault.open(['first'], PROMPT)).toMatchObject({
    tokens: tokens('a'),
  });
});

it('opens what release 1.0.0 stored', async () => {
  const { phone, vault } = createPhone();
  phone.index.set('live-slot', 'app.callmark.session.v1.b');
  phone.items.set('app.callmark.session.v1.b', { secret: '["a","A"]' });
  expect((await vault.open(SLOTS, PROMPT)).tokens).toEqual({
    first: pair('a', 1),
  });
});

it('opens two agencies with one prompt, and clears one alone', async () => {
  const { phone, vault } = createPhone();
  await vault.save(BOTH, { gated: true });
  expect((await vault.open(SLOTS, PROMPT)).tokens).toEqual(BOTH);
  expect(phone.prompts).toBe(1);

  await vault.clear('first');
  expect((await vault.open(SLOTS, PROMPT)).tokens).toEqual({
    second: BOTH.second,
  });
});

it("replaces one agency's tokens without reading or losing the other's", async () => {
  const { phone, vault } = createPhone();
  await vault.save(BOTH, { gated: true });
  await vault.save({ first: pair('c') }, { gated: true });
  await vault.save({ first: pair('d') }, { gated: true });
  expect(phone.prompts).toBe(0);
  expect((await vault.open(SLOTS, PROMPT)).tokens).toEqual({
    ...BOTH,
    first: pair('d'),
  });
});

it('has nothing once a change of enrolment has destroyed the item', async () => {
  const { phone, vault } = createPhone();
  await vault.save(BOTH, { gated: true });
  phone.refusal = { code: 'E_AUTH_INVALIDATED' };
  expect(await vault.open(SLOTS, PROMPT)).toEqual({
    outcome: 'opened',
    tokens: {},
  });
});
