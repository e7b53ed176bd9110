import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Stack } from '../layout/Stack';
import { type Glyph, Icon } from '../text/Icon';
import { LeadingIcon } from '../text/LeadingIcon';
import { Text } from '../text/Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
}

export interface ChoiceListProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** The choices in a sheet, which closes as one is chosen. */
export function ChoiceList<Value>({
  title,
  choices,
  value,
  onChoose,
  onClose,
}: ChoiceListProps<Value>): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={title}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            style={[
              styles.choice,
              chosen && { backgroundColor: colors.accentTint },
            ]}
            onPress={() => {
              onClose();
              onChoose(choice.value);
            }}
          >
            {choice.icon && (
              <LeadingIcon
                glyph={choice.icon}
                color={chosen ? 'accent' : 'muted'}
              />
            )}
            <Stack grow>
              <Text variant={chosen ? 'strong' : 'body'}>{choice.label}</Text>
              {choice.detail ? (
                <Text variant="detail" color="muted">
                  {choice.detail}
                </Text>
              ) : null}
            </Stack>
            {chosen && <Icon glyph={Check} color="accent" />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
});
