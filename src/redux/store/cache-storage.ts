import type { Storage } from 'redux-persist';
import * as z from 'zod';
import type { KeyValueStorage } from '../../device/storage';
import { coalesce } from '../../utils/concurrency';

const INDEX_KEY = 'cache';
const PIECE_PREFIX = 'cache/';
/** At three bytes a character, still under the 2 MB that Android can read back. */
const PIECE_LENGTH = 500_000;

const indexSchema = z.object({
  /** For each field of the state: its JSON, or the keys of that JSON's pieces. */
  fields: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});
type Fields = z.infer<typeof indexSchema>['fields'];
const INLINE_LENGTH = 2000;

type State = Record<string, unknown>;

interface CacheStorage extends Storage {
  /** Writes whatever an earlier failure left unwritten. False when it fails too. */
  catchUp: () => Promise<boolean>;
}

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const last = start + PIECE_LENGTH - 1;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    const end = last + ((text.codePointAt(last) ?? 0) > 0xffff ? 2 : 1);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/**
 * Stores a state of any size, all or nothing. Changed fields go to new keys,
 * and one last write of the index makes them current together, so the sync
 * mark is never ahead of the records.
 */
export function createCacheStorage(storage: KeyValueStorage): CacheStorage {
  let stored: { state: State; fields: Fields } = { state: {}, fields: {} };
  let wanted = stored.state;

  async function readField(field: Fields[string]): Promise<unknown> {
    const pieces = Array.isArray(field)
      ? await Promise.all(field.map(key => storage.getItem(key)))
      : [field];
    return JSON.parse(z.array(z.string()).parse(pieces).join(''));
  }

  async function read(): Promise<State> {
    const index = await storage.getItem(INDEX_KEY);
    const { fields } = indexSchema.parse(JSON.parse(index ?? ''));
    const state: State = Object.fromEntries(
      await Promise.all(
        Object.entries(fields).map(async ([name, field]) => [
          name,
          await readField(field),
        ]),
      ),
    );
    stored = { state, fields };
    wanted = state;
    return state;
  }

  const write = coalesce(async () => {
    const state = wanted;
    if (state === stored.state) {
      return;
    }
    const oldKeys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(PIECE_PREFIX),
    );
    let serial = Math.max(
      0,
      ...oldKeys.map(key => Number(key.slice(PIECE_PREFIX.length))),
    );

    async function writeField(value: unknown): Promise<Fields[string]> {
      const json = JSON.stringify(value);
      if (json.length <= INLINE_LENGTH) {
        return json;
      }
      const keys: string[] = [];
      for (const piece of cut(json)) {
        const key = `${PIECE_PREFIX}${++serial}`;
        await storage.setItem(key, piece);
        keys.push(key);
      }
      return keys;
    }

    const fields: Fields = {};
    for (const [name, value] of Object.entries(state)) {
      const unchanged = value === stored.state[name] && stored.fields[name];
      fields[name] = unchanged || (await writeField(value));
    }
    await storage.setItem(INDEX_KEY, JSON.stringify({ fields }));
    stored = { state, fields };

    const inUse = new Set(Object.values(fields).flat());
    await Promise.allSettled(
      oldKeys
        .filter(key => !inUse.has(key))
        .map(key => storage.removeItem(key)),
    );
  });

  const catchUp = (): Promise<boolean> =>
    write().then(
      () => true,
      () => false,
    );

  function save(state: State): Promise<boolean> {
    // redux-persist goes on changing the object that it hands over.
    wanted = { ...state };
    return catchUp();
  }

  return {
    // A cache that cannot be read is fetched again.
    getItem: () => read().catch(() => null),
    setItem: (_key: string, state: State) => save(state),
    removeItem: () => save({}),
    catchUp,
  };
}
