import Check from 'lucide-react-native/icons/check';
import { Chip } from '../buttons/Chip';
import { Row } from '../layout/Row';
import type { Choice } from '../sheets/ChoiceSheet';
import { Field, type Labelling } from './Field';

interface ChipsFieldProps<Value> extends Labelling {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
export function ChipsField<Value>({
  choices,
  value,
  onChange,
  ...labelling
}: ChipsFieldProps<Value>): React.JSX.Element {
  return (
    <Field {...labelling}>
      <Row wrap role="radiogroup" aria-label={labelling.label}>
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            icon={choice.value === value ? Check : choice.icon}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
