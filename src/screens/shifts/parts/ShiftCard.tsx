import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Card } from '../../../components/layout/Card';
import { space } from '../../../themes/metrics';

interface ShiftCardProps {
  shiftId: string;
  /** A tap on these opens the shift. */
  children: ReactNode;
  /** Buttons, which cannot lie inside another. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ShiftCard({
  shiftId,
  children,
  actions,
  style,
}: ShiftCardProps): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <Card style={[styles.card, style]}>
      <Tappable
        style={styles.face}
        onPress={() => navigation.navigate('Shift', { id: shiftId })}
      >
        {children}
      </Tappable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  face: { gap: space.sm, margin: -space.lg, padding: space.lg },
});
