import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceListProps } from './ChoiceList';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  above?: ReactNode;
  below?: ReactNode;
}

export function ChoiceSheet<Value>({
  above,
  below,
  ...list
}: ChoiceSheetProps<Value>): React.JSX.Element {
  return (
    <Sheet title={list.title} onClose={list.onClose}>
      {above}
      <ChoiceList {...list} />
      {below}
    </Sheet>
  );
}
