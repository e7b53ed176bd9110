import {
  kindOfLine,
  type LineKind,
  type Payment,
  type PaymentLine,
} from '@callmark/contract';

const KINDS: LineKind[] = ['shift', 'correction', 'expense', 'other'];

/** One row of a payment: a line, or all the lines of one shift. */
export interface LineItem {
  id: string;
  kind: LineKind;
  lines: [PaymentLine, ...PaymentLine[]];
}

/** By kind, and within a kind in the agency's order. */
export function lineItemsOf({ lines }: Payment): LineItem[] {
  const items = new Map<string, LineItem>();
  lines.forEach((line, position) => {
    const kind = kindOfLine(line);
    const id = `${kind} ${line.shiftId ?? position}`;
    const item = items.get(id);
    if (item) {
      item.lines.push(line);
    } else {
      items.set(id, { id, kind, lines: [line] });
    }
  });
  return KINDS.flatMap(kind =>
    [...items.values()].filter(item => item.kind === kind),
  );
}
