import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Chip } from '../buttons/Chip';
import { Row } from '../layout/Row';
import type { Choice } from '../sheets/ChoiceList';
import { Field, type Labelling } from './Field';

interface ChipsFieldProps<Value> extends Labelling {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Two to a line, sharing it. */
  paired?: boolean;
}

/** One of a few choices, all in view. */
export function ChipsField<Value>({
  choices,
  value,
  onChange,
  paired,
  ...labelling
}: ChipsFieldProps<Value>): React.JSX.Element {
  const isCompact = useIsCompact();
  return (
    <Field {...labelling}>
      <Row wrap role="radiogroup" aria-label={labelling.label}>
        {choices.map(choice => (
          <View
            key={String(choice.value)}
            style={[
              styles.slot,
              paired && styles.half,
              paired && !isCompact && styles.even,
            ]}
          >
            <Chip
              role="radio"
              label={choice.label}
              icon={choice.value === value ? Check : choice.icon}
              selected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  slot: { maxWidth: '100%' },
  half: { flexGrow: 1, minWidth: '48%' },
  even: { flexBasis: '48%' },
});
