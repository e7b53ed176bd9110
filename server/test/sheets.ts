import { stringify } from 'csv-stringify/sync';
import { shiftFields } from './actors';

export const sheetOf = (rows: object[]) =>
  Buffer.from(stringify(rows, { header: true }));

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
