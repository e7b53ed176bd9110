import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Whether a text that has been through `searchable` holds every word of the search, in which `%` and `_` stand for themselves. */
export function hasWords(text: SQLWrapper, search: string | Placeholder): SQL {
  return sql`${text} like all (array(
    select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%'
    from regexp_split_to_table(searchable(${search}), '[\\s\\u00a0,]+') word))`;
}
