import { FileFault } from '../faults';
import { readCsv } from './csv';
import type { Table } from './table';
import { readWorkbook } from './workbook';

const ZIP = '504b0304';
const COMPOUND_FILE = 'd0cf11e0';

/** Goes by the content, since pasted rows have no name and a file's may be wrong. */
export async function readFile(
  bytes: Buffer,
  encoding?: string,
): Promise<Table[]> {
  switch (bytes.toString('hex', 0, 4)) {
    case ZIP:
      return readWorkbook(bytes);
    case COMPOUND_FILE:
      throw new FileFault('old_workbook');
    default:
      return readCsv(bytes, encoding);
  }
}
