import { useNavigate, useSearch } from '@tanstack/react-router';
import { useCallback, useMemo } from 'react';
import * as z from 'zod';

type Lenient<Shape extends Record<string, z.ZodType>> = z.ZodObject<{
  [Name in keyof Shape]: z.ZodOptional<z.ZodCatch<z.ZodOptional<Shape[Name]>>>;
}>;

/** The router reads `?search=123` as a number. */
export const textFilter = z.coerce.string<string>();

/**
 * What a page keeps in its address, for the route's `validateSearch` and for `useFilters`.
 * Each may be left out, and a value that does not parse counts as left out.
 */
export function defineFilters<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
): Lenient<Shape> {
  return z.object(
    Object.fromEntries(
      Object.entries(shape).map(([name, schema]) => [
        name,
        schema.optional().catch(undefined).optional(),
      ]),
    ),
  ) as Lenient<Shape>;
}

/** The filters in the address, and a function that changes some of them. An empty value removes one. */
export function useFilters<Filters extends object>(
  schema: z.ZodType<Filters>,
): [
  Filters,
  (changes: { [Name in keyof Filters]?: Filters[Name] | null }) => void,
] {
  const search = useSearch({ strict: false });
  const navigate = useNavigate();
  const change = useCallback(
    (changes: object) =>
      navigate({
        to: '.',
        replace: true,
        resetScroll: false,
        search: (current: object) =>
          Object.fromEntries(
            Object.entries({ ...current, ...changes }).filter(
              ([, value]) => (value ?? '') !== '',
            ),
          ),
      }),
    [navigate],
  );
  return [useMemo(() => schema.parse(search), [schema, search]), change];
}

function folded(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Whether each typed word is in one of the texts, whatever the case and accents. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const text = folded(texts.join(' '));
  return folded(search)
    .split(/\s+/)
    .every(word => text.includes(word));
}
