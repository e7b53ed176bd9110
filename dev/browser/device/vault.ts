import type { Vault, VaultReading } from '../../../src/device/vault';
import { ask } from '../system/ask';
import { changeWorld, readWorld } from '../world';

async function scan(prompt: {
  title: string;
  cancel: string;
}): Promise<VaultReading['outcome']> {
  const { biometry } = readWorld();
  if (!biometry) {
    // Removing the enrolment destroys what it guarded.
    changeWorld({ vault: null });
    return 'empty';
  }
  return ask<VaultReading['outcome']>({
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
  save: async (tokens, { gated }) => changeWorld({ vault: { tokens, gated } }),
  async open(prompt) {
    const stored = readWorld().vault;
    if (!stored) {
      return { outcome: 'empty' };
    }
    const outcome = stored.gated ? await scan(prompt) : 'opened';
    return outcome === 'opened'
      ? { outcome, tokens: stored.tokens }
      : { outcome };
  },
  clear: async () => changeWorld({ vault: null }),
};
