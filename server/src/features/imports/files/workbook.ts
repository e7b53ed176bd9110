import { LIMITS } from '@callmark/contract';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { mapInSlices } from '../../../platform/slices';
import { FileFault, type Remark } from '../faults';
import { letterOf } from './letters';
import { type SheetRow, type Table, TOP_ROWS } from './table';

const THREADS = 2;
const MAX_HEAP_MB = 768;
const MAX_UNZIPPED_BYTES = 128 * 2 ** 20;
const MAX_CELLS = 2_000_000;
const MAX_READ_MS = 60_000;
const LAST_ROW = 2 ** 20;

interface Reply {
  sheets?: { name: string; hidden?: boolean; chunks: string[] }[];
  fault?: Remark['code'];
}

/** A few kilobytes of workbook can ask for gigabytes and minutes, so it is read in a thread that can be ended. */
const pool = new Piscina<object, Reply>({
  filename: new URL('./workbook-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREADS,
  // A thread keeps the memory that a workbook took until it ends.
  idleTimeout: 0,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});
/** So that the time limit starts when the reading does. */
const whenFree = pLimit(THREADS);

async function readInThread(bytes: Uint8Array): Promise<Reply> {
  const task = {
    bytes,
    range: `A1:${letterOf(LIMITS.importColumns - 1)}${LAST_ROW}`,
    maxBytes: MAX_UNZIPPED_BYTES,
    maxCells: MAX_CELLS,
    maxColumns: LIMITS.importColumns,
    maxCharacters: LIMITS.importBytes,
    maxRows: LIMITS.importRows + TOP_ROWS,
  };
  try {
    return await pool.run(task, { signal: AbortSignal.timeout(MAX_READ_MS) });
  } catch (error) {
    const { code, name } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'AbortError') {
      return { fault: 'workbook_too_large' };
    }
    throw error;
  }
}

function rowsIn(chunk = '[]'): SheetRow[] {
  return JSON.parse(chunk);
}

/** Each cell comes as text, with dates and times in ISO 8601. */
export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  const { sheets = [], fault } = await whenFree(readInThread, bytes);
  if (fault) {
    throw new FileFault(fault);
  }
  return sheets.map(({ name, hidden, chunks }) => ({
    name,
    hidden,
    top: rowsIn(chunks[0]).slice(0, TOP_ROWS),
    rowsBelow: async header => ({
      rows: (await mapInSlices(chunks, chunk => rowsIn(chunk)))
        .flat()
        .filter(({ row }) => row > header.row),
    }),
  }));
}
