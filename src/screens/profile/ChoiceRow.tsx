import { useState } from 'react';
import { ListRow } from '../../components/list-items/ListRow';
import { type Choice, ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import type { Glyph } from '../../components/text/Icon';

interface ChoiceRowProps<Value> {
  title: string;
  icon: Glyph;
  choices: readonly Choice<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
}

export function ChoiceRow<Value>({
  icon,
  ...sheet
}: ChoiceRowProps<Value>): React.JSX.Element {
  const [open, setOpen] = useState(false);
  const chosen = sheet.choices.find(({ value }) => value === sheet.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheet.title}
        detail={chosen?.label}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
