import { sql } from 'drizzle-orm';
import { databaseHistory as history } from './tables';

/** How far the database had got at some moment. */
export interface Position {
  run: string;
  beat: number;
  /** Bytes of write-ahead log on disk, which include every commit that could be seen. */
  wal: number;
  text: string;
}

export interface CurrentPosition extends Position {
  secret: string;
}

export const IS_AS_WRITTEN = sql`${history}.xmin = ${history.writtenBy}::xid`;

/** Null if a dump has been loaded under this connection. It reads one row, and writes nothing. */
export const CURRENT_POSITION = sql<string | null>`(
  select concat(${history.secret}, ' ', ${history.run}, '-', ${history.beat}, '-', pg_current_wal_flush_lsn() - '0/0')
  from ${history} where ${IS_AS_WRITTEN})`;

export function parsePosition(text: string): Position | null {
  const [, run, beat, wal] =
    /^([\da-f]{8})-(\d{1,14})-(\d{1,16})$/.exec(text) ?? [];
  return run ? { run, beat: Number(beat), wal: Number(wal), text } : null;
}

export function parseCurrentPosition(
  value: string | null,
): CurrentPosition | null {
  const [secret = '', text = ''] = value?.split(' ') ?? [];
  const position = parsePosition(text);
  return position && { ...position, secret };
}
