import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { type Glyph, Icon } from '../text/Icon';
import { LeadingIcon } from '../text/LeadingIcon';
import { Text } from '../text/Text';
import { Field, type Labelling } from './Field';
import { FieldBox } from './FieldBox';

interface PickerFieldProps extends Labelling {
  /** The chosen value, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: Glyph;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is picked elsewhere, not typed. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...labelling
}: PickerFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { label, error } = labelling;
  const shown = text ?? placeholder ?? t('common.choose');
  const clear = text ? onClear : undefined;
  return (
    <Field {...labelling}>
      <FieldBox faulty={Boolean(error)}>
        <Tappable
          aria-label={`${label}: ${shown}`}
          style={styles.value}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          {icon && <LeadingIcon glyph={icon} />}
          <Text color={text ? 'text' : 'muted'} style={styles.text}>
            {shown}
          </Text>
          {!clear && <Icon glyph={ChevronDown} size={18} />}
        </Tappable>
        {clear && (
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clear', { label })}
            onPress={clear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Not `flex: 1`, with which a phone leaves the value out of the field's natural width.
  text: { flexGrow: 1 },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
});
