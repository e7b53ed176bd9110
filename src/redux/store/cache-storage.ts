import type { Storage } from 'redux-persist';
import * as z from 'zod';
import type { KeyValueStorage } from '../../device/storage';
import { coalesce } from '../../utils/concurrency';
import { type Part, partsOf } from './cache-parts';

const INDEX_KEY = 'cache';
const PIECE_PREFIX = 'cache/';
/** At three bytes a character, still under the 2 MB that Android can read back. */
const PIECE_LENGTH = 500_000;

const INLINE_LENGTH = 2000;

const pieceKeys = z.array(z.string());
const indexSchema = z.object({
  /** For each field of the state: its JSON, or the keys of each of its parts. Release 1.0.0 stored a field as one part. */
  fields: z.record(
    z.string(),
    z.union([
      z.string(),
      z.array(pieceKeys),
      pieceKeys.transform(keys => [keys]),
    ]),
  ),
});

type State = Record<string, unknown>;

/** A short value's JSON is in the index itself. */
type Field = string | Part[];
type Fields = Record<string, Field>;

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

function isObject(value: unknown): value is State {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function partsIn(field: Field | undefined): Part[] {
  return Array.isArray(field) ? field : [];
}

function indexOf(fields: Fields): string {
  const entries = Object.entries(fields).map(([name, field]) => [
    name,
    Array.isArray(field) ? field.map(part => part.keys) : field,
  ]);
  return JSON.stringify({ fields: Object.fromEntries(entries) });
}

/**
 * Stores a state of any size, all or nothing. Changed parts go to new keys,
 * and one last write of the index makes them current together, so the sync
 * mark always agrees with the records.
 */
export function createCacheStorage(storage: KeyValueStorage): CacheStorage {
  let stored: { state: State; fields: Fields } = { state: {}, fields: {} };
  let wanted = stored.state;

  async function readField(
    listed: string | string[][],
  ): Promise<{ value: unknown; field: Field }> {
    if (!Array.isArray(listed)) {
      return { value: JSON.parse(listed), field: listed };
    }
    const parts = await Promise.all(
      listed.map(async keys => {
        const pieces = await Promise.all(keys.map(key => storage.getItem(key)));
        const json = z.array(z.string()).parse(pieces).join('');
        const value: State = JSON.parse(json);
        const ids = Object.keys(value);
        return { value, part: { ids, keys, length: json.length } };
      }),
    );
    const [first = {}, ...rest] = parts.map(({ value }) => value);
    return {
      value: rest.length > 0 ? Object.assign(first, ...rest) : first,
      field: parts.map(({ part }) => part),
    };
  }

  async function read(): Promise<State> {
    const text = await storage.getItem(INDEX_KEY);
    const index = indexSchema.parse(JSON.parse(text ?? ''));
    const state: State = {};
    const fields: Fields = {};
    await Promise.all(
      Object.entries(index.fields).map(async ([name, listed]) => {
        const { value, field } = await readField(listed);
        state[name] = value;
        fields[name] = field;
      }),
    );
    stored = { state, fields };
    wanted = state;
    return state;
  }

  async function writeField(
    name: string,
    value: unknown,
    newKey: () => string,
  ): Promise<Field> {
    const before = stored.state[name];
    const planned = isObject(value)
      ? partsOf(value, {
          list: isObject(before) ? before : {},
          parts: partsIn(stored.fields[name]),
        })
      : [{ ids: [], json: JSON.stringify(value) }];
    const isWhole = (ids: string[]): boolean =>
      !isObject(value) || ids.length === Object.keys(value).length;

    const parts: Part[] = [];
    for (const part of planned) {
      if ('keys' in part) {
        parts.push(part);
        continue;
      }
      const { ids, json } = part;
      if (parts.length === 0 && json.length <= INLINE_LENGTH && isWhole(ids)) {
        return json;
      }
      const keys: string[] = [];
      for (const piece of cut(json)) {
        const key = newKey();
        await storage.setItem(key, piece);
        keys.push(key);
      }
      parts.push({ ids, keys, length: json.length });
    }
    return parts;
  }

  const remove = (keys: string[]): Promise<unknown> =>
    Promise.allSettled(keys.map(key => storage.removeItem(key)));

  const write = coalesce(async () => {
    const state = wanted;
    if (state === stored.state) {
      return;
    }
    const oldKeys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(PIECE_PREFIX),
    );
    const lastSerial = Math.max(
      0,
      ...oldKeys.map(key => Number(key.slice(PIECE_PREFIX.length))),
    );
    const newKeys: string[] = [];
    function newKey(): string {
      const key = `${PIECE_PREFIX}${lastSerial + newKeys.length + 1}`;
      newKeys.push(key);
      return key;
    }

    const fields: Fields = {};
    try {
      for (const [name, value] of Object.entries(state)) {
        const unchanged = value === stored.state[name] && stored.fields[name];
        fields[name] = unchanged || (await writeField(name, value, newKey));
      }
      await storage.setItem(INDEX_KEY, indexOf(fields));
    } catch (error) {
      // On a nearly full phone, these would take the room that a check-in needs.
      await remove(newKeys);
      throw error;
    }
    stored = { state, fields };

    const inUse = new Set(
      Object.values(fields)
        .flatMap(partsIn)
        .flatMap(part => part.keys),
    );
    await remove(oldKeys.filter(key => !inUse.has(key)));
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
