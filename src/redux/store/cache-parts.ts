import type { ById } from '../types/cache';

/** A changed record costs one part, so this bounds both the write and the pause for making its JSON. */
const PART_LENGTH = 50_000;

/** Some of a list's records, stored as one JSON object. */
export interface Part {
  ids: string[];
  /** Of its JSON. */
  length: number;
  /** Where the pieces of its JSON are stored. */
  keys: string[];
}

type UnwrittenPart = Pick<Part, 'ids'> & { json: string };

function* pack(list: ById<unknown>, all: string[]): Generator<UnwrittenPart> {
  let members: string[] = [];
  let length = 0;
  for (const [place, id] of all.entries()) {
    const member = `${JSON.stringify(id)}:${JSON.stringify(list[id] ?? null)}`;
    members.push(member);
    length += member.length;
    if (length >= PART_LENGTH || place === all.length - 1) {
      const ids = all.slice(place + 1 - members.length, place + 1);
      yield { ids, json: `{${members.join()}}` };
      members = [];
      length = 0;
    }
  }
}

/** The parts of a list, in order: those of `before` that still hold, and the JSON of the rest. */
export function* partsOf(
  list: ById<unknown>,
  before: { list: ById<unknown>; parts: Part[] },
): Generator<Part | UnwrittenPart> {
  // A short list was stored in the index, and has no parts.
  const placed = before.parts.length > 0 ? before.list : {};
  const added = Object.keys(list).filter(id => !Object.hasOwn(placed, id));
  const changed = [
    ...before.parts.map(({ ids }) =>
      ids.some(id => list[id] !== before.list[id]),
    ),
    added.length > 0,
  ];

  let loose: string[][] = [];
  for (const [place, part] of before.parts.entries()) {
    // A small part joins a neighbour that is written anyway, so that small parts do not pile up.
    const joins =
      part.length < PART_LENGTH / 2 &&
      (changed[place - 1] || changed[place + 1]);
    if (changed[place] || joins) {
      loose.push(part.ids.filter(id => id in list));
    } else {
      yield* pack(list, loose.flat());
      loose = [];
      yield part;
    }
  }
  yield* pack(list, [...loose, added].flat());
}
