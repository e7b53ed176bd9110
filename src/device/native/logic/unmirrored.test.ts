import { expect, it } from 'vitest';
import { unmirrored } from './unmirrored';

it.each([
  [true, 'flipped', ['photo', 'decoded']],
  [false, 'decoded', ['photo']],
])(
  'takes a photo (mirrored: %s) as %s, and frees the rest',
  async (isMirrored, name, rest) => {
    const freed = [];
    const native = (called, members = {}) => ({
      name: called,
      dispose: () => freed.push(called),
      ...members,
    });
    const photo = native('photo', {
      isMirrored,
      toImageAsync: async () =>
        native('decoded', {
          mirrorHorizontallyAsync: async () => native('flipped'),
        }),
    });
    expect(await unmirrored(photo)).toMatchObject({ name });
    expect(freed).toEqual(rest);
  },
);
