import type * as z from 'zod';
import { CellFault } from '../faults';
import { isCode } from '../wording/word-remark';

const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** Any run of white space but a single space, which most cells hold and need not be copied for. */
const SPACING = /\s{2,}|[^\S ]/g;

export function clean(cell = ''): string {
  return cell.replace(INVISIBLE, '').normalize().trim();
}

export function line(cell: string): string {
  return cell.replace(SPACING, ' ');
}

/** For comparing names whatever their case, accents, spacing and apostrophes. */
export function folded(text: string): string {
  return line(text)
    .normalize('NFKD')
    .replace(/[\p{M}'‘’]/gu, '')
    .toLowerCase();
}

/** Commas divide a list only where nothing stronger does. */
export function listOf(cell: string): string[] {
  return cell
    .split(/[;|\n]|:::/.test(cell) ? /[;|\n]|:::/ : /,| \/ /)
    .map(item => line(item).trim())
    .filter(Boolean);
}

/** The value as the API would take it, by the contract's own schema. */
export function checked<Value>(
  schema: z.ZodType<Value>,
  given: unknown,
): NonNullable<Value> {
  const { data, error } = schema.safeParse(given);
  const [issue] = error?.issues ?? [];
  if (!issue) {
    return data as NonNullable<Value>;
  }
  if (isCode(issue.message)) {
    throw new CellFault(issue.message);
  }
  if (issue.code === 'too_big') {
    throw new CellFault('at_most', { limit: Number(issue.maximum) });
  }
  throw issue.code === 'too_small'
    ? new CellFault('at_least', { limit: Number(issue.minimum) })
    : new CellFault('invalid');
}
