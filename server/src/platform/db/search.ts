import {
  and,
  type Placeholder,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import {
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

// These match a text that has been through the SQL function `searchable`, which drops case, accents and apostrophes.

/** Finds the rows whose text holds any three letters in a row, or a word that begins with one or two. */
export function searchIndex(
  name: string,
  text: ExtraConfigColumn,
): IndexBuilder {
  return index(`${name}_by_search`).using('gin', text.op('gin_trgm_ops'));
}

/** For a `like` pattern, so that `%` and `_` stand for themselves. */
function escaped(word: SQL): SQL {
  return sql`regexp_replace(${word}, '[%_\\\\]', '\\\\\\&', 'g')`;
}

function patternsOf(search: string | Placeholder): SQL {
  return sql`select '%' || ${escaped(sql`word`)} || '%'
    from regexp_split_to_table(searchable(${search}), '[\\s\\u00a0,]+') word`;
}

/** Whether the text holds every word of the search. No index answers it. */
export function hasWords(text: SQLWrapper, search: string | Placeholder): SQL {
  return sql`${text} like all (array(${patternsOf(search)}))`;
}

/** A quick test that every match passes, and which a `searchIndex` can answer. */
export function hasLongestWord(
  text: SQLWrapper,
  search: string | Placeholder,
): SQL {
  return sql`${text} like (${patternsOf(search)} order by length(word) desc limit 1)`;
}

/** `hasWords` for a prepared statement, by way of a `searchIndex`. */
export function hasIndexedWords(text: SQLWrapper, search: Placeholder): SQL {
  return sql`${hasLongestWord(text, search)} and ${hasWords(text, search)}`;
}

export function wordsOf(search: string): string[] {
  return search
    .normalize()
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** In scripts that are written without spaces, two signs are a whole name. */
const ONLY_A_BEGINNING = /^[\p{Script=Latin}\d]{1,2}$/u;

/** Whether the text holds each word, by way of a `searchIndex`. One of one or two letters must begin a word. */
export function matchesWords(
  text: SQLWrapper,
  words: string[],
): SQL | undefined {
  return and(
    ...words.map(word => {
      const start = sql`${escaped(sql`searchable(${word})`)} || '%'`;
      return ONLY_A_BEGINNING.test(word)
        ? sql`(${text} like ${start} or ${text} like '% ' || ${start})`
        : sql`${text} like '%' || ${start}`;
    }),
  );
}
