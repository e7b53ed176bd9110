import {
  CURRENCY_CODES,
  groupBy,
  type ImportField,
  type ImportKind,
  memoize,
  readPosition,
} from '@callmark/contract';
import { isDate, lacksYear } from '../cells/days';
import { folded, line } from '../cells/text';
import { SYNONYMS } from './synonyms';

export interface Meaning {
  field: string;
  /** The lowest is read. 0 is the field's own name. */
  rank: number;
}

/** A note in brackets that does not change what a column holds, as "(emergency)" or "(client)" would. */
const HARMLESS_NOTE = new RegExp(
  String.raw`[([] ?(?:in |en )?(?:\p{Sc}(?: ?/ ?h\w*)?|${CURRENCY_CODES.join('|')}|s|min\w*|h|hrs?|hours|horas|24 ?h\w*|[dmyah]+(?:[-/.:][dmyah]+)+|optional|required|opcional|obligatorio) ?[)\]]`,
  'giu',
);
/** Without its sign, `€/hora` would be the heading of a time. */
const MONEY_PER = /^\p{Sc}(?= ?(?:\/|p[eo]r |p\/?h))/iu;
const EXPIRY =
  /\b(?:(?:fecha )?(?:de )?(?:caducidad|vencimiento)(?: del?(?: la)?)?|caduca|v[aá]lid[oa] hasta|(?:expiry|expiration|exp|renewal)(?: date)?|expires(?: on)?|valid (?:until|to|till))\b\.?/i;

const SUITS: Partial<Record<ImportField, (cell: string) => boolean>> = {
  date: cell => isDate(cell) || lacksYear(cell) || /^\d{5}$/.test(cell),
  times: cell => /^(de )?\d.{0,10}([-–—]| (to|till?|a) ) ?\w/i.test(cell),
  spots: cell => /^\d+([.,]0+)?$/.test(cell),
  mapLink: cell => readPosition(cell).fault !== 'not_a_position',
};

export function plainHeading(heading: string): string {
  const words = heading
    .replace(HARMLESS_NOTE, '')
    .replace(MONEY_PER, 'rate ')
    .replace(/(?<=\p{Ll})(?=\p{Lu})|_/gu, ' ');
  return folded(words)
    .replace(/\b(?:number|numero|num|nr)\b|#|\bn\.?°/g, 'no')
    .replace(/[^\p{L}\d]/gu, '');
}

const meaningsIn = memoize((kind: ImportKind) =>
  groupBy(
    Object.entries<string>(SYNONYMS[kind]).flatMap(([field, synonyms]) =>
      [field, ...synonyms.split(',')].map((heading, rank) => ({
        field: field as ImportField,
        rank,
        heading: plainHeading(heading),
        isDoubtful: heading.endsWith('?'),
      })),
    ),
    ({ heading }) => heading,
  ),
);

export function isKnownHeading(kind: ImportKind, heading: string): boolean {
  return meaningsIn(kind).has(plainHeading(heading));
}

export function meaningOf(
  kind: ImportKind,
  heading: string,
  samples: readonly string[],
): Meaning | undefined {
  const meanings = meaningsIn(kind).get(plainHeading(heading)) ?? [];
  return (
    meanings.find(
      ({ field, isDoubtful }) =>
        isDoubtful && samples.some(cell => SUITS[field]?.(cell)),
    ) ?? meanings.find(({ isDoubtful }) => !isDoubtful)
  );
}

/** "SIA licence", from "SIA licence expiry". */
export function expiringThing(heading: string): string | undefined {
  const name = line(heading.replace(EXPIRY, ''))
    .replace(/\( ?\)|^[\s:–-]+|[\s:–-]+$/g, '')
    .trim();
  return EXPIRY.test(heading) && name
    ? name.charAt(0).toUpperCase() + name.slice(1)
    : undefined;
}
