import {
  kindOfLine,
  type LineKind,
  type Payment,
  type PaymentLine,
} from '@callmark/contract';

const KINDS: LineKind[] = ['shift', 'correction', 'expense', 'other'];

export interface LineItem extends PaymentLine {
  id: string;
  kind: LineKind;
  /** A shift may take several lines, such as basic pay and overtime. This is its last. */
  closing: boolean;
}

/** By kind, and within a kind in the agency's order. */
export function lineItemsOf({ lines }: Payment): LineItem[] {
  const lastLines = new Map(lines.map(line => [line.shiftId, line]));
  const items = lines.map((line, position) => ({
    ...line,
    id: String(position),
    kind: kindOfLine(line),
    closing: lastLines.get(line.shiftId) === line,
  }));
  return KINDS.flatMap(kind => items.filter(item => item.kind === kind));
}
