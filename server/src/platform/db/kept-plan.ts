const FEW = 20;

/**
 * A statement's name, for `prepare`. For a few rows, planning a large query takes far longer than
 * running it, so PostgreSQL keeps it under this name. For many it gets none, and is planned afresh.
 */
export function nameIfFew(name: string, count: number): string {
  return count <= FEW ? name : '';
}
