import { line } from './text';

const TITLE = /^(?:mrs?|ms|miss|mx|dra?|sra?|srta)\.? (?=\S+ \S)/i;
const SUFFIX = /^(?:jr|sr|jnr|snr|ii|iii|iv)\.?$/i;

/** `Marsh, Oliver` has its last name first. Otherwise every word after the first is the last name, which suits `de la Cruz` and `Ruiz Peña`. */
export function splitName(cell: string): {
  firstName: string;
  lastName: string;
} {
  const text = line(cell).replace(TITLE, '');
  const [before = '', after = '', ...more] = text.split(/ ?, ?/);
  if (after && !SUFFIX.test(after)) {
    return { firstName: after, lastName: [before, ...more].join(' ').trim() };
  }
  const [firstName = '', ...rest] = text.replace(/ ?,$/, '').split(' ');
  return { firstName, lastName: rest.join(' ') };
}

/** `Ana Ruiz <ana@example.com>`, or the first of a contact export's several. */
export function emailIn(cell: string): string {
  const [first = ''] = cell.split(':::');
  const address = /<([^<>]+)>\s*$/.exec(first)?.[1] ?? first;
  return address.trim().replace(/^mailto:|[;,]$/gi, '');
}
