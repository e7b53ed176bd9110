import {
  agencyEndpoints,
  type ImportKind,
  type ImportOptions,
} from '@callmark/contract';
import { stringify } from 'csv-stringify/sync';
import { writeXlsx } from 'hucre/xlsx';
import { fileForm, shiftFields, type TestAgency } from './actors';

export const sheetOf = (rows: object[]) =>
  Buffer.from(stringify(rows, { header: true }));

type Worksheet = Parameters<typeof writeXlsx>[0]['sheets'][number];

export const workbookOf = async (...sheets: Partial<Worksheet>[]) =>
  Buffer.from(
    await writeXlsx({
      sheets: sheets.map(sheet => ({ name: 'Sheet1', ...sheet })),
    }),
  );

export function sheetForm(
  file: Buffer | string,
  options: Partial<ImportOptions> = {},
) {
  const form = fileForm(Buffer.from(file), 'application/octet-stream');
  form.append('options', JSON.stringify(options));
  return form;
}

export const importFile = (
  agency: Pick<TestAgency, 'call'>,
  kind: ImportKind,
  ...upload: Parameters<typeof sheetForm>
) =>
  agency.call(
    kind === 'talent'
      ? agencyEndpoints.importTalent
      : agencyEndpoints.importShifts,
    {
      body: sheetForm(...upload),
    },
  );

export const peopleRows = (length: number) =>
  Array.from({ length }, (_, index) => ({
    firstName: 'Maya',
    lastName: `Okafor ${index}`,
    email: `maya${index}@example.test`,
  }));

export const shiftRows = (length: number, fields: object = {}) =>
  Array.from({ length }, (_, index) =>
    shiftFields({ title: `Gala ${index}`, ...fields }),
  );
