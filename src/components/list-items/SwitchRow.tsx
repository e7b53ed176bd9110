import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import type { Glyph } from '../text/Icon';
import { ListRow } from './ListRow';

const THUMB = 20;

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader alike. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): React.JSX.Element {
  const { colors } = useTheme();
  const reduced = useReducedMotion();
  const toValue = value ? THUMB : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    const slide = Animated.timing(translateX, {
      toValue,
      duration: reduced ? 0 : 150,
      useNativeDriver: false,
    });
    slide.start();
    return () => slide.stop();
  }, [translateX, toValue, reduced]);

  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row}>
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.accentFill : colors.line },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: value ? colors.onAccent : colors.muted,
                transform: [{ translateX }],
              },
            ]}
          />
        </View>
      </ListRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 2 * (THUMB + space.xs),
    padding: space.xs,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill },
});
