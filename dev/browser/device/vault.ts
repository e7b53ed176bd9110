import { SLOTS } from '../../../src/device/slots';
import type { Prompt, Vault, VaultOutcome } from '../../../src/device/vault';
import { ask } from '../system/ask';
import { changeWorld, readWorld } from '../world';

const KEYS = { first: 'vault', second: 'secondVault' } as const;

async function scan(prompt: Prompt): Promise<VaultOutcome> {
  const { biometry } = readWorld();
  if (!biometry) {
    return 'empty';
  }
  return ask<VaultOutcome>({
    name: 'Biometric prompt',
    title: prompt.title,
    glyph: biometry,
    answers: [
      ['opened', 'Pass'],
      ['failed', 'Fail'],
      ['locked_out', 'Lock out'],
      ['cancelled', prompt.cancel],
    ],
  });
}

export const vault: Vault = {
  biometry: async () => readWorld().biometry,
  async save(tokens, { gated }) {
    for (const slot of SLOTS.filter(each => tokens[each])) {
      changeWorld({ [KEYS[slot]]: { tokens: tokens[slot], gated } });
    }
  },
  async open(slots, prompt) {
    const gated = slots.filter(slot => readWorld()[KEYS[slot]]?.gated);
    const outcome = gated.length > 0 ? await scan(prompt) : 'opened';
    if (outcome === 'empty') {
      // Removing the enrolment destroys what it guarded.
      await Promise.all(gated.map(vault.clear));
    } else if (outcome !== 'opened') {
      return { outcome };
    }
    const stored = slots.map(slot => [slot, readWorld()[KEYS[slot]]?.tokens]);
    return { outcome: 'opened', tokens: Object.fromEntries(stored) };
  },
  clear: async slot => changeWorld({ [KEYS[slot]]: null }),
};
