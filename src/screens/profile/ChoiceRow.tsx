import type { Choice } from '../../components/sheets/ChoiceList';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import type { Glyph } from '../../components/text/Icon';
import { SheetRow } from './SheetRow';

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
  const chosen = sheet.choices.find(({ value }) => value === sheet.value);
  return (
    <SheetRow
      icon={icon}
      title={sheet.title}
      detail={chosen?.label}
      renderSheet={close => <ChoiceSheet {...sheet} onClose={close} />}
    />
  );
}
