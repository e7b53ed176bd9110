import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useTheme } from '../../themes/theme';
import { Mark } from './Mark';

/** Whether to lock is decided on returning. Without this, the last screen would show until it is. */
export function BackgroundCover(): React.JSX.Element | null {
  const { colors } = useTheme();
  const { lifecycle } = useDevice();
  const [away, setAway] = useState(false);
  useEffect(
    () => lifecycle.onChange(phase => setAway(phase === 'background')),
    [lifecycle],
  );
  return away ? (
    <View
      testID="cover"
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.page },
      ]}
    >
      <Mark size={112} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
