import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { useColorStyles } from '../../themes/color-styles';
import { Tappable } from '../buttons/Tappable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it may then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  style,
}: CardProps): React.JSX.Element {
  const { fills } = useColorStyles();
  const look = [styles.card, fills.card, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
});
