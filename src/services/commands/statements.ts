import { endpoints, type Payment } from '@callmark/contract';
import type { FileContents } from '../../device/files';
import { fromDataUri } from '../../utils/data-uri';
import type { Context } from '../context';

/** A payment's PDF statement. It is fetched each time, so it shows the payment as it now stands. */
export interface Statements {
  /** False when no app on the phone can show a PDF. */
  open: (payment: Payment) => Promise<boolean>;
  /** False when the person cancels saving. */
  save: (payment: Payment) => Promise<boolean>;
}

export function createStatements({ api, device }: Context): Statements {
  async function download({ id, periodEnd }: Payment): Promise<FileContents> {
    const dataUri = String(
      await api.call(endpoints.getStatement, { params: { id } }),
    );
    return {
      // A period can have several payments.
      name: `callmark-${periodEnd}-${id.slice(0, 8)}.pdf`,
      mimeType: 'application/pdf',
      base64: fromDataUri(dataUri).base64,
    };
  }

  return {
    open: async payment => device.files.open(await download(payment)),
    save: async payment => device.files.save(await download(payment)),
  };
}
