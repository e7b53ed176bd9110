import type { Payment, PaymentLine } from '@callmark/contract';

const KINDS = ['shifts', 'corrections', 'claims', 'other'] as const;

export interface LineItem extends PaymentLine {
  id: string;
  kind: (typeof KINDS)[number];
  /** A shift may take several lines, such as basic pay and overtime. This is its last. */
  closing: boolean;
}

function kindOf(line: PaymentLine): LineItem['kind'] {
  if (line.shiftId) {
    return line.correction ? 'corrections' : 'shifts';
  }
  return line.expenseId ? 'claims' : 'other';
}

/** By kind, and within a kind in the agency's order. */
export function lineItemsOf({ lines }: Payment): LineItem[] {
  const lastLines = new Map(lines.map(line => [line.shiftId, line]));
  const items = lines.map((line, position) => ({
    ...line,
    id: String(position),
    kind: kindOf(line),
    closing: lastLines.get(line.shiftId) === line,
  }));
  return KINDS.flatMap(kind => items.filter(item => item.kind === kind));
}
