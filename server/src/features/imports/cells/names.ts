import { line } from './text';

const TITLE = /^(?:mrs?|ms|miss|mx|dra?|sra?|srta)\.? (?=\S+ \S)/i;
const SUFFIX = /^(?:jr|sr|jnr|snr|ii|iii|iv)\.?$/i;
const JOINS_NEXT =
  /^(?:de|del|della|la|las|los|da|das|dos|du|van|von|den|der|ter|bin|binti|y)$/i;
const CAPITALS_FIRST = /^((?:\p{Lu}[\p{Lu}'’-]{2,} )+)(?=\p{Lu}\p{Ll})/u;
const LAST_NAME_FIRST = /(?:apellidos?|surname|last).*(?:nombre|fore|first)/i;

export interface Name {
  firstName: string;
  lastName: string;
  /** It has more than two parts, and nothing says where the last name begins. */
  isGuess?: boolean;
}

/** Its words, of which `de la Cruz` and `Mensah, Jr.` are one each. */
function partsOf(name: string): string[] {
  const parts: string[] = [];
  let previous = '';
  for (const word of name.split(' ')) {
    const joins = JOINS_NEXT.test(previous) || (previous && SUFFIX.test(word));
    parts.push(joins ? `${parts.pop()} ${word}` : word);
    previous = word;
  }
  return parts;
}

/**
 * `Marsh, Oliver` and `MARSH Oliver` have the last name first, as any name does under
 * such a heading. Unmarked, a last name has up to two parts, which suits `Ruiz Peña`.
 */
export function splitName(cell: string, heading = ''): Name {
  const text = line(cell).replace(TITLE, '').replace(/ ?,$/, '');
  const marked = text.includes(',')
    ? text
    : text.replace(CAPITALS_FIRST, '$1,');
  const [before = '', after = '', ...more] = marked.split(/ ?, ?/);
  if (after && !SUFFIX.test(after)) {
    return { firstName: after, lastName: [before, ...more].join(' ').trim() };
  }

  if (LAST_NAME_FIRST.test(heading)) {
    const parts = partsOf(text);
    const at = Math.min(2, parts.length - 1);
    return {
      firstName: parts.slice(at).join(' '),
      lastName: parts.slice(0, at).join(' '),
      isGuess: parts.length > 2,
    };
  }
  // Van and Della are first names too.
  const [first = '', ...words] = text.split(' ');
  const rest = partsOf(words.join(' '));
  return {
    firstName: [first, ...rest.slice(0, -2)].join(' '),
    lastName: rest.slice(-2).join(' '),
    isGuess: rest.length > 1,
  };
}

/** `Ana Ruiz <ana@example.com>`, or the first of a contact export's several. */
export function emailIn(cell: string): string {
  const [first = ''] = cell.split(':::');
  const address = /<([^<>]+)>\s*$/.exec(first)?.[1] ?? first;
  return address.trim().replace(/^mailto:|[;,]$/gi, '');
}
