import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import type { Palette } from '../../themes/palettes';

interface FactProps {
  icon: Glyph;
  color?: keyof Palette;
  children: string;
}

/** One short line, after an icon. */
export function Fact({
  icon,
  color = 'muted',
  children,
}: FactProps): React.JSX.Element {
  return (
    <Row top>
      <View style={styles.icon}>
        <Icon glyph={icon} size={16} color={color} />
      </View>
      <Text variant="detail" color={color}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 2 },
});
