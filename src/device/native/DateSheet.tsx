import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TARGET, typography } from '../../themes/metrics';
import { PALETTES } from '../../themes/palettes';
import type { DatePickerProps } from '../date-picker';
import { lifecycle } from './lifecycle';
import { pickedValue, pickerSetup } from './logic/picker-dates';

/** iOS has a picker but no dialog for it, so this sheet holds it. */
export function DateSheet(props: DatePickerProps): React.JSX.Element {
  const { mode, labels, locale, dark, onPick, onDismiss } = props;
  const setup = pickerSetup(props);
  const [chosen, setChosen] = useState(setup.value);
  const { bottom } = useSafeAreaInsets();
  const scheme = dark ? 'dark' : 'light';
  const colors = PALETTES[scheme];

  // It must be gone before the lock closes a sheet beneath it: iOS would leave that one over the app.
  useEffect(() => lifecycle.onChange(onDismiss), [onDismiss]);

  const action = (label: string, onPress: () => void): React.JSX.Element => (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text style={[typography.strong, { color: colors.accent }]}>{label}</Text>
    </Pressable>
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable
        accessible={false}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          { backgroundColor: colors.raised, paddingBottom: bottom + space.sm },
        ]}
      >
        <View style={styles.bar}>
          {action(labels.cancel, onDismiss)}
          <Text
            role="heading"
            numberOfLines={2}
            style={[styles.title, { color: colors.text }]}
          >
            {labels.title}
          </Text>
          {action(labels.confirm, () => onPick(pickedValue(mode, chosen)))}
        </View>
        <DateTimePicker
          {...setup}
          value={chosen}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_, date) => setChosen(date)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  title: { ...typography.heading, flex: 1, textAlign: 'center' },
  action: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  pressed: { opacity: 0.5 },
  picker: { alignSelf: 'center' },
});
