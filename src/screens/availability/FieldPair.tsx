import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';

interface FieldPairProps {
  children: ReactNode;
}

/** Two fields side by side, or one above the other where their values would not fit. */
export function FieldPair({ children }: FieldPairProps): React.JSX.Element {
  return (
    <Row wrap top gap="md">
      {Children.map(children, field => (
        <View style={styles.half}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
