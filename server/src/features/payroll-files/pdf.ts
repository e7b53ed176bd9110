import type { ContentColumns, TDocumentDefinitions } from 'pdfmake/interfaces';
import { Piscina } from 'piscina';
import { Refusal } from '../../platform/refusal';

export type PdfDefinition = TDocumentDefinitions & {
  footer: ContentColumns & { columns: string[] };
};

const MAX_WAITING = 100;

/** Laying out pages would hold up check-ins, so one thread does it. It starts when first needed, and ends when idle. */
const pool = new Piscina<PdfDefinition, Uint8Array>({
  filename: new URL('./pdf-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

export async function drawPdf(definition: PdfDefinition): Promise<Buffer> {
  if (pool.queueSize >= MAX_WAITING) {
    throw new Refusal('unavailable', { retryAfterS: 5 });
  }
  return Buffer.from(await pool.run(definition));
}
